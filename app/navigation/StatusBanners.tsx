import {useNavigation} from '@react-navigation/native';
import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {type ColorName, RADII, SIZES, SPACING} from '../../core/design/tokens';
import {formatOffset} from '../../core/time/durations';
import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {Row, Spacer} from '../components/Layout';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../context/ThemeContext';
import {useAppSelector} from '../redux/hooks';
import {selectRejectedWrites} from '../redux/selectors/recordSelectors';
import {selectIsOnline} from '../redux/slices/environmentSlice';
import {selectRecordingElapsedMs, selectRecordingStatus} from '../redux/slices/recordingSlice';
import {joinLabels} from '../utils/joinLabels';

interface BannerButtonProps {
  icon: IconName;
  label: string;
  background: ColorName;
  foreground: ColorName;
  onPress: () => void;
}

function BannerButton({
  icon,
  label,
  background,
  foreground,
  onPress,
}: BannerButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.button, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
      <Spacer />
      <Icon name="chevron-forward" size={18} color={foreground} />
    </Touchable>
  );
}

function RecordingBanner(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectRecordingStatus);
  const elapsedTime = useAppSelector(state => formatOffset(selectRecordingElapsedMs(state)));
  return (
    <BannerButton
      icon="mic"
      label={joinLabels(t(`recording.statuses.${status}`), elapsedTime)}
      background="dangerFill"
      foreground="onFill"
      onPress={() => navigation.navigate('Record')}
    />
  );
}

/** Shows the offline state, rejected writes and a running recording above every screen. */
export function StatusBanners({
  routeName,
  children,
}: PropsWithChildren<{routeName: string}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useAppSelector(selectIsOnline);
  const rejectedCount = useAppSelector(state => selectRejectedWrites(state).length);
  const hasRecordingBanner =
    useAppSelector(selectRecordingStatus) !== 'idle' && routeName !== 'Record';
  const hasBanner = !isOnline || rejectedCount > 0 || hasRecordingBanner;
  const screenInsets = useMemo(
    () => (hasBanner ? {...insets, top: 0} : insets),
    [hasBanner, insets],
  );

  return (
    <View style={styles.root}>
      {hasBanner && (
        <View style={[styles.banners, {paddingTop: insets.top + SPACING.tiny}]}>
          {!isOnline && (
            <Row role="status" gap={6} style={styles.offline}>
              <Icon name="cloud-offline" size={15} color="warning" />
              <AppText variant="badge" color="warning">
                {t('sync.offline')}
              </AppText>
            </Row>
          )}
          {rejectedCount > 0 && (
            <BannerButton
              icon="warning"
              label={t('sync.rejectedCount', {count: rejectedCount})}
              background="card"
              foreground="error"
              onPress={() => navigation.navigate('RejectedWrites')}
            />
          )}
          {hasRecordingBanner && <RecordingBanner />}
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
  banners: {paddingHorizontal: SPACING.screen, paddingBottom: SPACING.tiny, gap: 6},
  offline: {justifyContent: 'center'},
  button: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
});
