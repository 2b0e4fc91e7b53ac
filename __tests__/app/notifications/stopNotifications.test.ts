import noop from 'lodash/noop';
import {syncRestored} from '../../../app/redux/slices/syncSlice';
import {createStore} from '../../../app/redux/store';
import {
  registerPushToken,
  stopNotifications,
  syncLocalReminders,
} from '../../../app/redux/thunks/notificationThunks';
import {HOUR_MS} from '../../../core/time/durations';
import {FakeReminderScheduler} from '../../../dev/device/fakeReminderScheduler';
import {buildRecords, buildTask, buildUser, NOW} from '../../support/factories';
import {createFakeStorage} from '../../../dev/device/fakeStorage';

beforeEach(() => jest.useFakeTimers({now: NOW}));
afterEach(() => jest.useRealTimers());

async function signIn(
  device = {storage: createFakeStorage(), reminderScheduler: new FakeReminderScheduler()},
) {
  const api = {request: jest.fn().mockResolvedValue({token: 'token'})};
  const {dispatch} = createStore({api, device, messages: {t: String}});
  dispatch(
    syncRestored({
      records: buildRecords({users: [buildUser()], tasks: [buildTask({remindAt: NOW + HOUR_MS})]}),
      loadedCollections: [],
    }),
  );
  await dispatch(registerPushToken());
  await dispatch(syncLocalReminders());
  return {api, device, dispatch};
}

test('stopNotifications revokes the push token', async () => {
  const {api, dispatch} = await signIn();

  await dispatch(stopNotifications());

  expect(api.request).toHaveBeenLastCalledWith('POST', '/push-tokens/revoke', {token: 'token'});
});

test('no reminder remains after stopNotifications, even when a sync follows', async () => {
  const {device, dispatch} = await signIn();

  await dispatch(stopNotifications());
  await dispatch(syncLocalReminders());

  expect(await device.reminderScheduler.listPending()).toEqual([]);
});

test('a revocation that times out is repeated at the next sign-in', async () => {
  const {api, device, dispatch} = await signIn();
  api.request.mockReturnValue(new Promise(noop));
  await Promise.all([dispatch(stopNotifications()), jest.advanceTimersByTimeAsync(3000)]);

  const nextSession = await signIn(device);

  expect(nextSession.api.request).toHaveBeenCalledWith('POST', '/push-tokens/revoke', {
    token: 'token',
  });
});
