import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {applyOpacity, PALETTES, RADII, SPACING} from '../../../core/design/tokens';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {useSession} from '../../context/SessionContext';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {useAppSelector} from '../../redux/hooks';
import {selectCard} from '../../redux/selectors/cardSelectors';
import {selectIsOnline} from '../../redux/slices/environmentSlice';
import {useCardVisibility} from './useCardVisibility';

/** Scanners need dark modules on a light ground, in both themes. */
const {bar: MODULE_COLOR, onFill: GROUND_COLOR} = PALETTES.dark;

/** The rest of the tile is the quiet zone, about four modules wide. */
const CODE_FRACTION = 0.83;

/** Asks the server for a slug while a public card has none. */
function useSlugRequest(): {error: Error | undefined; reload: () => void} {
  const {api, writeQueue} = useSession();
  const isOnline = useAppSelector(selectIsOnline);
  const card = useAppSelector(selectCard);
  const shouldRequest = isOnline && card.public && card.slug === null;
  return useAsyncValue(
    useCallback(async () => {
      if (shouldRequest) {
        await writeQueue.waitUntilSent();
        await api.request('POST', '/card/slug');
      }
    }, [api, writeQueue, shouldRequest]),
  );
}

function PublishPrompt({size}: {size: number}): ReactElement {
  const {t} = useTranslation();
  const {status, statusText, setPublic} = useCardVisibility();
  const isOnline = useAppSelector(selectIsOnline);
  const {error, reload} = useSlugRequest();
  const isPrivate = status === 'private';
  const pendingText = error ? t('card.publishFailed') : statusText;
  return (
    <Column style={[styles.tile, styles.prompt, {width: size, minHeight: size}]}>
      {isPrivate || !isOnline || error ? (
        <Icon name={isPrivate ? 'lock-closed' : 'cloud-offline'} size={32} color="onFill" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={GROUND_COLOR} />
      )}
      <AppText variant="strong" color="onFill" isCentered>
        {isPrivate ? t('card.isPrivate') : pendingText}
      </AppText>
      {isPrivate && (
        <Button
          isSmall
          variant="inverse"
          label={t('card.publish')}
          onPress={() => setPublic(true)}
        />
      )}
      {error && <Button isSmall variant="inverse" label={t('common.retry')} onPress={reload} />}
    </Column>
  );
}

function QrTile({url, size}: {url: string; size: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('card.qrCode')}
      style={[styles.tile, {width: size, height: size}]}>
      <QRCode
        value={url}
        size={Math.round(size * CODE_FRACTION)}
        ecl="L"
        color={MODULE_COLOR}
        backgroundColor={GROUND_COLOR}
      />
    </View>
  );
}

/** The card's QR code, or a prompt in its place until the server has confirmed that it is public. */
export function CardQrCode({size, onPress}: {size: number; onPress?: () => void}): ReactElement {
  const {t} = useTranslation();
  const {publicUrl} = useCardVisibility();
  const tile = publicUrl ? <QrTile url={publicUrl} size={size} /> : <PublishPrompt size={size} />;
  return (
    <Column style={styles.container}>
      {publicUrl && onPress ? (
        <Touchable aria-label={t('card.enlarge')} onPress={onPress}>
          {tile}
        </Touchable>
      ) : (
        tile
      )}
      <AppText variant="caption" color="onFill" isCentered>
        {t(publicUrl ? 'card.scanHint' : 'card.coveredHint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center'},
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: GROUND_COLOR,
  },
  prompt: {padding: SPACING.card, backgroundColor: applyOpacity(MODULE_COLOR, 0.45)},
});
