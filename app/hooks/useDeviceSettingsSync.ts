import {useCallback, useEffect} from 'react';
import {MINUTE_MS} from '../../core/time/durations';
import {useTheme} from '../context/ThemeContext';
import {useAppDispatch} from '../redux/hooks';
import {clockTicked} from '../redux/slices/environmentSlice';
import {followDeviceTimezone} from '../redux/thunks/accountThunks';
import {useForegroundEffect} from './useForegroundEffect';
import {useUser} from './useRecord';

/** Keeps the store's clock, the account's time zone and the theme current. */
export function useDeviceSettingsSync(): void {
  const dispatch = useAppDispatch();
  const {theme} = useUser();
  const {setMode} = useTheme();
  const updateTime = useCallback(() => {
    dispatch(clockTicked(Date.now()));
    dispatch(followDeviceTimezone());
  }, [dispatch]);

  useEffect(() => setMode(theme), [setMode, theme]);
  useForegroundEffect(updateTime);
  useEffect(() => {
    const timer = setInterval(() => dispatch(clockTicked(Date.now())), MINUTE_MS);
    return () => clearInterval(timer);
  }, [dispatch]);
}
