import noop from 'lodash/noop';
import {SECOND_MS} from '../../../core/time/durations';
import type {AppThunk} from '../store';

const PUSH_TOKEN_KEY = 'pushToken';
/** A token that the phone has given up and the server may still hold. */
const REVOKED_PUSH_TOKEN_KEY = 'revokedPushToken';
const SIGN_OUT_REQUEST_TIMEOUT_MS = 3 * SECOND_MS;

function deleteRevokedPushToken(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {api, device: {storage}}) => {
    const token = await storage.getItem(REVOKED_PUSH_TOKEN_KEY);
    if (token) {
      await api.request('POST', '/push-tokens/revoke', {token});
      await storage.removeItem(REVOKED_PUSH_TOKEN_KEY);
    }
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
    await dispatch(revokePushToken()).catch(noop);
    await device.reminderScheduler.cancelAll().catch(noop);
  };
}
