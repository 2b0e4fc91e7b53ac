import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import {useCallback, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useDevice} from '../../context/RuntimeContext';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectRecords} from '../../redux/selectors/recordSelectors';
import {selectIsOnline} from '../../redux/slices/environmentSlice';
import {
  registerPushToken,
  renameNotificationChannels,
  saveNotificationLanguage,
  syncLocalReminders,
} from '../../redux/thunks/notificationThunks';
import {useOpenNotification} from './useOpenNotification';

const SYNC_DEBOUNCE_MS = 700;

function useLocalReminderSync(): void {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectRecords);
  // After a failure, the next change or return to the app schedules what is missing.
  const requestSync = useMemo(
    () => debounce(() => dispatch(syncLocalReminders()).catch(noop), SYNC_DEBOUNCE_MS),
    [dispatch],
  );

  useEffect(() => {
    requestSync();
  }, [records, requestSync]);

  useEffect(() => {
    // Timers stop in the background, so a change of the app's state syncs at once.
    const subscription = AppState.addEventListener('change', () => {
      requestSync();
      requestSync.flush();
    });
    return () => {
      subscription.remove();
      requestSync.cancel();
    };
  }, [requestSync]);
}

export function useNotificationEffects(): void {
  const dispatch = useAppDispatch();
  const {reminderScheduler} = useDevice();
  const {language} = useTranslation().i18n;
  const isOnline = useAppSelector(selectIsOnline);
  const openNotification = useOpenNotification();

  useLocalReminderSync();
  useEffect(
    () => reminderScheduler.subscribeToPresses(openNotification),
    [openNotification, reminderScheduler],
  );
  useEffect(() => {
    // Local reminders are written in `user.language`, so this write also reschedules them.
    dispatch(saveNotificationLanguage(language));
    dispatch(renameNotificationChannels()).catch(noop);
  }, [dispatch, language]);
  useForegroundEffect(
    useCallback(() => {
      if (isOnline) {
        dispatch(registerPushToken()).catch(noop);
      }
    }, [dispatch, isOnline]),
  );
}
