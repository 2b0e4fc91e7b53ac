import {useLinkBuilder, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {LINK_PREFIX} from '../../../core/navigation/links';
import type {PressedNotification} from '../../device/notificationServices';
import {useAppDispatch} from '../../redux/hooks';
import {markNotificationsRead} from '../../redux/thunks/notificationThunks';

/** Returns a function that marks a notification as read and opens its record. */
export function useOpenNotification(): (notification: PressedNotification) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {buildAction} = useLinkBuilder();
  return useCallback(
    ({id, link}) => {
      if (!navigation.isFocused()) {
        return;
      }
      dispatch(markNotificationsRead([id]));
      const action = buildAction(link.replace(LINK_PREFIX, '/'));
      // NAVIGATE would reuse an open form of the same screen, and lose its edits.
      const isStackScreen = action.type === 'NAVIGATE' && action.payload.name !== 'Tabs';
      navigation.dispatch(isStackScreen ? {...action, type: 'PUSH'} : action);
    },
    [buildAction, dispatch, navigation],
  );
}
