import type {LinkingOptions} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {Linking} from 'react-native';
import type {RootStackParamList} from './types';

export type LinkSource = Pick<LinkingOptions<RootStackParamList>, 'getInitialURL' | 'subscribe'>;

/**
 * Delivers each deep link once, and holds it until the signed-in screens mount. React Navigation's
 * default drops a link that arrives earlier, and opens the launch URL again after each sign-in.
 */
export function useLinkSource(): LinkSource {
  const currentListener = useRef<((url: string) => void) | null>(null);
  const pendingUrl = useRef<string | null>(null);
  const isLaunchUrlDelivered = useRef(false);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({url}) => {
      if (currentListener.current) {
        currentListener.current(url);
      } else {
        pendingUrl.current = url;
      }
    });
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({
      getInitialURL: () =>
        pendingUrl.current ?? (isLaunchUrlDelivered.current ? null : Linking.getInitialURL()),
      subscribe(listener) {
        currentListener.current = listener;
        pendingUrl.current = null;
        isLaunchUrlDelivered.current = true;
        return () => {
          currentListener.current = null;
        };
      },
    }),
    [],
  );
}
