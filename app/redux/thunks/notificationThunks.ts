import differenceBy from 'lodash/differenceBy';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import {planLocalReminders} from '../../../core/notifications/planLocalReminders';
import {buildUpdateWrite} from '../../../core/records/writes';
import {SECOND_MS} from '../../../core/time/durations';
import {RECORDING_ALERT_CHANNEL_ID, RECORDING_CHANNEL_ID} from '../../device/notificationServices';
import {createSerialExecutor} from '../../utils/serialExecutor';
import {selectRecords, selectUser} from '../selectors/recordSelectors';
import {preferencesChanged} from '../slices/preferencesSlice';
import type {AppThunk} from '../store';
import {saveWrites} from './writeThunks';

const PUSH_TOKEN_KEY = 'pushToken';
/** A token that the phone has given up and the server may still hold. */
const REVOKED_PUSH_TOKEN_KEY = 'revokedPushToken';
const SIGN_OUT_REQUEST_TIMEOUT_MS = 3 * SECOND_MS;

/** The phone has one scheduler, so changes to it run one after another. */
const runSerially = createSerialExecutor();

export function markNotificationsRead(ids: string[]): AppThunk {
  return saveWrites(ids.map(id => buildUpdateWrite('notifications', id, {readAt: Date.now()})));
}

export function saveNotificationLanguage(language: string): AppThunk {
  return saveWrites(({users}) =>
    Object.values(users)
      .filter(user => user.language !== language)
      .map(({id}) => buildUpdateWrite('users', id, {language})),
  );
}

/** Names Android's notification channels in the interface's language. */
export function renameNotificationChannels(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {device, messages: {t}}) =>
    device.reminderScheduler.renameChannels({
      ...mapValues(t('notifications.kinds', {returnObjects: true}), 'title'),
      [RECORDING_CHANNEL_ID]: t('recording.ongoing.title'),
      [RECORDING_ALERT_CHANNEL_ID]: t('recording.interruption.title'),
    });
}

/** Makes the phone's pending reminders match the records. */
export function syncLocalReminders(): AppThunk<Promise<void>> {
  return (_dispatch, getState, {device: {reminderScheduler}, messages}) =>
    runSerially(async () => {
      const storedReminders = await reminderScheduler.listPending();
      const user = selectUser(getState());
      if (!user || getState().preferences.isSigningOut) {
        return;
      }
      const now = Date.now();
      const plannedReminders = planLocalReminders(selectRecords(getState()), user, now);
      // Android can show an inexact reminder late, so one whose time has passed is left alone.
      const pendingReminders = storedReminders.filter(({at}) => at > now);
      await reminderScheduler.cancelPending(
        differenceBy(pendingReminders, plannedReminders, 'id').map(({id}) => id),
      );
      await Promise.all(
        differenceWith(plannedReminders, pendingReminders, isEqual).map(reminder =>
          reminderScheduler.schedule(
            reminder,
            messages.t(`notifications.kinds.${reminder.kind}.title`),
          ),
        ),
      );
    });
}

function deleteRevokedPushToken(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {api, device: {storage}}) => {
    const token = await storage.getItem(REVOKED_PUSH_TOKEN_KEY);
    if (token) {
      await api.request('POST', '/push-tokens/revoke', {token});
      await storage.removeItem(REVOKED_PUSH_TOKEN_KEY);
    }
  };
}

export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api, device: {storage}}) => {
    await dispatch(deleteRevokedPushToken());
    const storedToken = (await storage.getItem(PUSH_TOKEN_KEY)) ?? undefined;
    const {token} = await api.request<{token: string}>('POST', '/push-tokens', {
      token: storedToken,
    });
    await storage.setItem(
      getState().preferences.isSigningOut ? REVOKED_PUSH_TOKEN_KEY : PUSH_TOKEN_KEY,
      token,
    );
  };
}

function revokePushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device: {storage}}) => {
    const token = await storage.getItem(PUSH_TOKEN_KEY);
    if (!token) {
      return;
    }
    await storage.setItem(REVOKED_PUSH_TOKEN_KEY, token);
    await storage.removeItem(PUSH_TOKEN_KEY);
    await Promise.race([
      dispatch(deleteRevokedPushToken()),
      new Promise<void>(resolve => setTimeout(resolve, SIGN_OUT_REQUEST_TIMEOUT_MS)),
    ]);
  };
}

/** Removes the push token and cancels the reminders before sign-out. It never rejects, and works offline. */
export function stopNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device}) => {
    dispatch(preferencesChanged({isSigningOut: true}));
    await runSerially(() => device.reminderScheduler.cancelAll()).catch(noop);
    await dispatch(revokePushToken()).catch(noop);
  };
}
