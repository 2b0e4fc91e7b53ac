import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {SIZES} from '../../../core/design/tokens';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Layout';
import {BottomBar} from '../../components/Screen';
import type {EventProps} from './withEvent';

/** Below this width, in points of unscaled text, two labels do not fit side by side. */
const MIN_TWO_LABEL_WIDTH = 370;

export function EventBottomBar({event}: EventProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const cardProps = {
    icon: 'qr-code',
    label: t('eventMode.myCard'),
    onPress: () => navigation.navigate('CardQrCode'),
  } as const;

  return (
    <BottomBar>
      <Row gap={10}>
        <Column isFlexible>
          <Button
            icon="person-add"
            label={t('eventMode.encounter.title')}
            onPress={() => navigation.navigate('Encounter', {eventId: event.id})}
          />
        </Column>
        {width / fontScale < MIN_TWO_LABEL_WIDTH ? (
          <IconButton size={SIZES.button} {...cardProps} />
        ) : (
          <Button variant="tinted" {...cardProps} />
        )}
      </Row>
    </BottomBar>
  );
}
