import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {type ColorName, RADII, SIZES, SPACING} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  filled: {background: 'fill', foreground: 'onFill'},
  tinted: {background: 'tint', foreground: 'primary'},
  danger: {background: 'dangerFill', foreground: 'onFill'},
  inverse: {background: 'onFill', foreground: 'fill'},
  plain: {background: null, foreground: 'secondary'},
} satisfies Record<string, {background: ColorName | null; foreground: ColorName}>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isSmall?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  isSmall,
  isLoading,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={isSmall ? 4 : 0}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        background && {backgroundColor: colors[background]},
        style,
      ]}
      {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 17 : 20} color={foreground} />}
      <AppText variant={isSmall ? 'label' : 'button'} color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  small: {minHeight: 36, paddingHorizontal: 14, gap: 6},
});
