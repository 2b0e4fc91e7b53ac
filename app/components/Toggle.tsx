import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {applyOpacity, RADII} from '../../core/design/tokens';
import {useDevice} from '../context/RuntimeContext';
import {useTheme} from '../context/ThemeContext';
import {Touchable} from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function Toggle({label, isOn, onChange, disabled}: ToggleProps): ReactElement {
  const {colors} = useTheme();
  const device = useDevice();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? 20 : 0, {duration: 150})}],
  }));

  function handlePress(): void {
    device.playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      hitSlop={8}
      onPress={handlePress}
      style={[
        styles.track,
        {backgroundColor: isOn ? colors.fill : applyOpacity(colors.secondary, 0.45)},
      ]}>
      <Animated.View style={[styles.thumb, {backgroundColor: colors.onFill}, thumbStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {width: 50, height: 30, padding: 3, borderRadius: RADII.pill},
  thumb: {width: 24, height: 24, borderRadius: RADII.pill},
});
