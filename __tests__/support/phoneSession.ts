import {setTimeout as sleep} from 'node:timers/promises';
import {deleteApp, getApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {setLogLevel} from 'firebase/firestore';
import {ApiError} from '../../app/services/apiClient';
import {createFirebaseBackend} from '../../app/services/firebaseBackend';
import {openSession} from '../../app/session/openSession';
import {generateId} from '../../core/records/ids';
import {EMULATOR_CONFIG} from '../../dev/addresses';
import {registerCleanup} from './cleanup';
import {createFakeDevice} from './fakeDevice';
import type {TestAccount} from './testAccount';

setLogLevel('silent');

/** Repeats `assertion` until it passes, and rethrows its error after `timeoutMs`. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 40_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(50);
    }
  }
}

/** Signs the app's real data layer, on an in-memory device, in to the emulators. */
export async function connectPhone(
  {ownerId, email, password}: TestAccount,
  device = createFakeDevice(),
) {
  const appName = generateId();
  const backend = createFirebaseBackend(EMULATOR_CONFIG, inMemoryPersistence, appName);
  registerCleanup(() => deleteApp(getApp(appName)));
  await backend.auth.signIn({email, password});
  const connection = backend.connectAccount(ownerId);
  const messages = {t: (key: string) => key, showToast: jest.fn()};

  return {
    ...connection,
    auth: backend.auth,
    device,
    /** Makes commits and API calls fail until the returned function is called. */
    blockRequests() {
      const error = new ApiError('network', 'Requests are blocked.');
      const spies = [
        jest.spyOn(connection.database, 'commit').mockRejectedValue(error),
        jest.spyOn(connection.api, 'request').mockRejectedValue(error),
      ];
      return () => {
        spies.forEach(spy => spy.mockRestore());
        device.network.setOnline(true);
      };
    },
    async launchApp() {
      const session = await openSession(
        {id: ownerId, email, name: ''},
        device,
        {...backend, connectAccount: () => connection},
        messages,
      );
      registerCleanup(session.close);
      return {
        ...session,
        ...session.services,
        getRecords: () => session.store.getState().sync.records,
      };
    },
  };
}
