import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {SIZES} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** The box alone, for a row that is itself the control. */
export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  const {colors} = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, {duration: 120}),
    transform: [{scale: withTiming(isChecked ? 1 : 0.6, {duration: 160})}],
  }));
  return (
    <Animated.View style={[styles.box, {borderColor: isChecked ? colors.fill : colors.secondary}]}>
      <Animated.View style={[styles.fill, {backgroundColor: colors.fill}, fillStyle]}>
        <Icon name="checkmark" size={17} color="onFill" />
      </Animated.View>
    </Animated.View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function Checkbox({label, isChecked, onToggle}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={6}
      onPress={onToggle}
      style={styles.target}>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.tile,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: 8,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: {width: 24, height: 24, borderRadius: 8, alignItems: 'center', justifyContent: 'center'},
});
