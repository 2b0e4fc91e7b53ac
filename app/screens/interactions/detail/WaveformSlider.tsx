import clamp from 'lodash/clamp';
import range from 'lodash/range';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';
import {applyOpacity, RADII, SIZES} from '../../../../core/design/tokens';
import {formatOffset, SECOND_MS} from '../../../../core/time/durations';
import {useTheme} from '../../../context/ThemeContext';

const BAR_PITCH = 6;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 30;
const ACCESSIBILITY_STEP_MS = 15 * SECOND_MS;

interface WaveformSliderProps {
  peaks: number[];
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

export function WaveformSlider({
  peaks,
  positionMs,
  durationMs,
  onSeek,
}: WaveformSliderProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const leftPageX = useRef(0);
  const barCount = Math.floor(width / BAR_PITCH);
  const playedBarCount = barCount * (dragFraction ?? positionMs / Math.max(durationMs, 1));

  function getFraction({nativeEvent}: GestureResponderEvent): number {
    return clamp((nativeEvent.pageX - leftPageX.current) / width, 0, 1);
  }

  function startDrag(event: GestureResponderEvent): void {
    leftPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragFraction(getFraction(event));
  }

  function endDrag(event: GestureResponderEvent): void {
    setDragFraction(null);
    onSeek(Math.round(getFraction(event) * durationMs));
  }

  function stepPosition({nativeEvent}: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clamp(positionMs + direction * ACCESSIBILITY_STEP_MS, 0, durationMs));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={durationMs}
      aria-valuenow={Math.round(positionMs)}
      aria-valuetext={formatOffset(positionMs)}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={stepPosition}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={event => setDragFraction(getFraction(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={() => setDragFraction(null)}
      style={styles.slider}>
      {range(barCount).map(index => {
        const peak = peaks[Math.floor((index / barCount) * peaks.length)] ?? 0;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * peak) / 100);
        const backgroundColor =
          index < playedBarCount ? colors.primary : applyOpacity(colors.secondary, 0.35);
        return <View key={index} style={[styles.bar, {height, backgroundColor}]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    flex: 1,
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {width: 3, borderRadius: RADII.pill, pointerEvents: 'none'},
});
