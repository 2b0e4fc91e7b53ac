import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import {StackHeader} from '../../components/Header';
import {Screen, ScrollContent} from '../../components/Screen';
import {usePhoto} from '../../hooks/usePhoto';
import {useAppSelector} from '../../redux/hooks';
import {selectCard} from '../../redux/selectors/cardSelectors';
import {CardFace} from './CardFace';
import {CardQrCode} from './CardQrCode';

export function CardQrCodeScreen(): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const card = useAppSelector(selectCard);
  const imageUri = usePhoto(card.photoUrl);
  return (
    <Screen>
      <StackHeader backKind="close" title={t('card.title')} />
      <ScrollContent contentContainerStyle={styles.content}>
        <CardFace fields={card.fields} imageUri={imageUri} style={styles.content}>
          <CardQrCode size={Math.min(width, height) - 2 * (SPACING.screen + SPACING.card)} />
        </CardFace>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, justifyContent: 'center'}});
