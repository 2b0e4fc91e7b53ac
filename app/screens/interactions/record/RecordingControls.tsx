import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {applyOpacity, RADII, SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {showToast} from '../../../components/Toast';
import {Touchable} from '../../../components/Touchable';
import {useConfirm} from '../../../context/ConfirmContext';
import {useSession} from '../../../context/SessionContext';
import {useTheme} from '../../../context/ThemeContext';
import {useAppSelector} from '../../../redux/hooks';
import {selectRecordingStatus} from '../../../redux/slices/recordingSlice';

const STOP_BUTTON_SIZE = 84;

function Captioned({caption, children}: PropsWithChildren<{caption: string}>): ReactElement {
  return (
    <Column gap={SPACING.small} style={styles.control}>
      <View style={styles.buttonArea}>{children}</View>
      <AppText aria-hidden variant="caption" color="secondary" isCentered>
        {caption}
      </AppText>
    </Column>
  );
}

function PulseRing(): ReactElement {
  const {colors} = useTheme();
  const scale = useSharedValue(1.08);
  const pulseStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  useEffect(() => scale.set(withRepeat(withTiming(1.2, {duration: 900}), -1, true)), [scale]);
  return (
    <Animated.View
      style={[
        styles.stopButton,
        styles.ring,
        {backgroundColor: applyOpacity(colors.dangerFill, 0.22)},
        pulseStyle,
      ]}
    />
  );
}

export function RecordingControls(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {device, recorder} = useSession();
  const requestConfirmation = useConfirm();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.card;
  const status = useAppSelector(selectRecordingStatus);
  const isSuspended = status === 'paused' || status === 'interrupted';
  const isBusy = status !== 'recording' && !isSuspended;
  const pauseLabel = t(isSuspended ? 'recording.resume' : 'recording.pause');

  async function discardRecording(): Promise<void> {
    if (
      await requestConfirmation({
        ...t('recording.confirmDiscard', {returnObjects: true}),
        isDestructive: true,
      })
    ) {
      await recorder.discard();
    }
  }

  function stopRecording(): void {
    device.playHaptic('impact');
    recorder.stop();
  }

  function togglePause(): void {
    device.playHaptic('selection');
    (isSuspended ? recorder.resume() : recorder.pause()).catch(() =>
      showToast({text: t('recording.blockers.microphone.message'), tone: 'error'}),
    );
  }

  return (
    <Row gap={SPACING.screen} style={[styles.controls, {paddingBottom}]}>
      <Captioned caption={t('common.discard')}>
        <IconButton
          icon="trash-outline"
          label={t('common.discard')}
          size={56}
          disabled={isBusy}
          onPress={discardRecording}
        />
      </Captioned>
      <Captioned caption={t('recording.stop')}>
        {status === 'recording' && <PulseRing />}
        <Touchable
          aria-label={t('recording.stop')}
          disabled={isBusy}
          onPress={stopRecording}
          style={[styles.stopButton, {backgroundColor: colors.dangerFill}]}>
          <Icon name="stop" size={32} color="onFill" />
        </Touchable>
      </Captioned>
      <Captioned caption={pauseLabel}>
        <IconButton
          icon={isSuspended ? 'mic' : 'pause'}
          label={pauseLabel}
          size={56}
          isFilled={isSuspended}
          disabled={isBusy}
          onPress={togglePause}
        />
      </Captioned>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {justifyContent: 'center', alignItems: 'flex-start', paddingTop: SPACING.gap},
  control: {width: 88},
  buttonArea: {height: STOP_BUTTON_SIZE + 6, alignItems: 'center', justifyContent: 'center'},
  stopButton: {
    width: STOP_BUTTON_SIZE,
    height: STOP_BUTTON_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {position: 'absolute'},
});
