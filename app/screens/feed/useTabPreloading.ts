import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {TabParamList} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectContacts} from '../../redux/selectors/contactSelectors';

/** With fewer contacts, a tab mounts fast enough at its first tap. */
const MIN_CONTACT_COUNT = 250;
const PRELOAD_INTERVAL_MS = 400;

/** Mounts the tabs with long lists after the Feed has appeared, one at a time. */
export function useTabPreloading(): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const hasLongLists = useAppSelector(state => selectContacts(state).length >= MIN_CONTACT_COUNT);
  useEffect(() => {
    const tabNames = hasLongLists ? (['Contacts', 'Tasks'] as const) : [];
    const timers = tabNames.map((name, index) =>
      setTimeout(
        () => navigation.isFocused() && navigation.preload(name),
        (index + 1) * PRELOAD_INTERVAL_MS,
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [hasLongLists, navigation]);
}
