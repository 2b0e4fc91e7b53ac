import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listCardEntries} from '../../../core/card/presentation';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen, ScrollContent} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {useDevice} from '../../context/RuntimeContext';
import {usePhoto} from '../../hooks/usePhoto';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectCard} from '../../redux/selectors/cardSelectors';
import {CardFace} from './CardFace';
import {useCardTranslator} from './useCardTranslator';
import {useCardVisibility} from './useCardVisibility';

const ENTRY_ICONS = {email: 'mail', phone: 'call', link: 'link'} as const;

export function CardPreviewScreen({navigation}: ScreenProps<'CardPreview'>): ReactElement {
  const {t} = useTranslation();
  const translateCardText = useCardTranslator();
  const device = useDevice();
  const {fields, photoUrl} = useAppSelector(selectCard);
  const imageUri = usePhoto(photoUrl);
  const {status, publicUrl} = useCardVisibility();

  function openPage(url: string): void {
    device.openUrl(url).catch(() => showToast({text: t('card.openFailed'), tone: 'error'}));
  }

  return (
    <Screen>
      <StackHeader title={t('card.preview')}>
        <IconButton
          icon="create-outline"
          label={t('card.edit')}
          onPress={() => navigation.navigate('CardEdit')}
        />
      </StackHeader>
      <ScrollContent>
        {status === 'private' && (
          <Notice icon="lock-closed" tone="primary" text={t('card.previewPrivate')} />
        )}
        <CardFace fields={fields} imageUri={imageUri} />
        {fields.bio !== '' && (
          <Card>
            <AppText>{fields.bio}</AppText>
          </Card>
        )}
        <RowGroup>
          {listCardEntries(fields).map(({kind, text}, index) => (
            <ListRow
              key={index}
              icon={ENTRY_ICONS[kind]}
              title={text}
              subtitle={translateCardText(`entryKinds.${kind}`)}
            />
          ))}
        </RowGroup>
        {publicUrl && (
          <Button
            variant="tinted"
            icon="open-outline"
            label={t('card.openPage')}
            onPress={() => openPage(publicUrl)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
