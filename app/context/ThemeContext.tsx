import noop from 'lodash/noop';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import type {ThemeMode} from '../../core/account/types';
import {type Palette, PALETTES} from '../../core/design/tokens';
import {useDevice} from './RuntimeContext';
import {useRequiredContext} from './useRequiredContext';

/** The mode is also stored on the phone, for the screens that show before an account is open. */
const THEME_MODE_KEY = 'themeMode';

interface Theme {
  colors: Palette;
  scheme: 'dark' | 'light';
  setMode: (mode: ThemeMode) => void;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const {storage} = useDevice();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [mode, setCurrentMode] = useState<ThemeMode | null>(null);
  const scheme = mode === 'system' ? systemScheme : (mode ?? 'dark');

  useEffect(() => {
    storage
      .getItem(THEME_MODE_KEY)
      .then(
        storedMode =>
          setCurrentMode(currentMode => currentMode ?? (storedMode as ThemeMode | null)),
        noop,
      );
  }, [storage]);

  const setMode = useCallback(
    (nextMode: ThemeMode) => {
      setCurrentMode(nextMode);
      storage.setItem(THEME_MODE_KEY, nextMode).catch(noop);
    },
    [storage],
  );
  const theme = useMemo<Theme>(
    () => ({colors: PALETTES[scheme], scheme, setMode}),
    [scheme, setMode],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
