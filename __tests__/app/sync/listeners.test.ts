import noop from 'lodash/noop';
import {startListeners} from '../../../app/sync/listeners';
import {openPersistedCache} from '../../../app/sync/persistedCache';
import {loadServerRecords} from '../../../app/sync/serverRecords';
import {buildContact} from '../../support/factories';
import {createFakeStorage} from '../../../dev/device/fakeStorage';

jest.useFakeTimers();

async function receiveContact(storage = createFakeStorage()) {
  const cache = await openPersistedCache(storage, 'owner');
  const observers = {};
  const database = {
    listen(collection, _afterVersion, observer) {
      observers[collection] = observer;
      return noop;
    },
  };
  startListeners(database, await loadServerRecords(cache), noop);
  observers.contacts.onCurrent([{data: buildContact(), version: 500}]);
  return {
    observer: observers.contacts,
    readCursor: async () => (await loadServerRecords(cache)).cursors.contacts,
  };
}

test('the cursor does not advance within a minute of a change', async () => {
  const {readCursor} = await receiveContact();

  await jest.advanceTimersByTimeAsync(59_000);

  expect(await readCursor()).toBe(0);
});

test('the cursor advances after the listener has been current for a minute', async () => {
  const {readCursor} = await receiveContact();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await readCursor()).toBe(500);
});

test('the cursor advances at once to a minute before the latest version', async () => {
  const {observer, readCursor} = await receiveContact();

  observer.onCurrent([{data: buildContact(), version: 90_000_000}]);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readCursor()).toBe(30_000_000);
});

test('a page does not advance the cursor', async () => {
  const {observer, readCursor} = await receiveContact();

  observer.onPage([{data: buildContact(), version: 90_000_000}]);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readCursor()).toBe(0);
});

test('a disconnection cancels the advance of the cursor', async () => {
  const {observer, readCursor} = await receiveContact();

  observer.onDisconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await readCursor()).toBe(0);
});

test('no cursor is stored while the rows cannot be written', async () => {
  const storage = createFakeStorage();
  const {setMany} = storage;
  storage.setMany = entries =>
    Object.keys(entries)[0]?.includes('/records/')
      ? Promise.reject(new Error('Disk full'))
      : setMany(entries);
  const {readCursor} = await receiveContact(storage);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await readCursor()).toBeUndefined();
});
