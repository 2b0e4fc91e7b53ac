import {useNavigation, useRoute} from '@react-navigation/native';
import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {Provider, useStore} from 'react-redux';

/**
 * Notifies a tab's components of store changes only while the tab is selected, and once more when
 * it is selected again. Otherwise each write would also run the selectors of every hidden list.
 */
export function TabStoreProvider({children}: PropsWithChildren): ReactElement {
  const store = useStore();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const tabStore = useMemo(() => {
    function isTabSelected(): boolean {
      const state = navigation.getState();
      return state?.routes[state.index].key === routeKey;
    }
    return {
      ...store,
      subscribe(listener: () => void) {
        const unsubscribeFromStore = store.subscribe(() => isTabSelected() && listener());
        const unsubscribeFromFocus = navigation.addListener('focus', listener);
        return () => {
          unsubscribeFromStore();
          unsubscribeFromFocus();
        };
      },
    };
  }, [navigation, routeKey, store]);
  return <Provider store={tabStore}>{children}</Provider>;
}
