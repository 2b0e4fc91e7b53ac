import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADII, SIZES} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  size?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  size = 40,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const {colors} = useTheme();
  const backgroundColor = isFilled ? colors.fill : colors.tint;
  return (
    <Touchable
      aria-label={label}
      hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
      style={[styles.button, {width: size, height: size, backgroundColor}, style]}
      {...props}>
      <Icon name={icon} size={size / 2} color={isFilled ? 'onFill' : 'primary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center'},
});
