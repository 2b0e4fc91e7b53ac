import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Calls the memoized `callback` now and each time the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && callback(),
    );
    return () => subscription.remove();
  }, [callback]);
}
