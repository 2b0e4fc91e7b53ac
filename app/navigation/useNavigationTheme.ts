import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../context/ThemeContext';

export function useNavigationTheme(): Theme {
  const {colors, scheme} = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.bar,
        text: colors.text,
        border: colors.divider,
        notification: colors.dangerFill,
      },
    }),
    [colors, scheme],
  );
}
