import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {type ColorName, TYPOGRAPHY} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, for timers. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        styles.text,
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums'], flexShrink: 0},
});
