import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, type Tone} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({label, fraction, tone = 'primary'}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percentage = Math.round(100 * clamp(fraction, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, {backgroundColor: colors.divider}]}>
      <View style={[styles.bar, {width: `${percentage}%`, backgroundColor: colors[tone]}]} />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: RADII.pill}});
