import {getFirestore} from 'firebase-admin/firestore';
import {FIRST_READ_PAGE_SIZE} from '../../../app/services/firestoreFirstRead';
import {buildPingWrites} from '../../../core/contacts/pingWrites';
import {buildCreateWrite, buildDeleteWrite, buildUpdateWrite} from '../../../core/records/writes';
import {connectAdminApp} from '../../../dev/functions/adminApp';
import {buildContact, buildPing} from '../../support/factories';
import {connectPhone, waitUntil} from '../../support/phoneSession';
import {createTestAccount} from '../../support/testAccount';

const firestore = getFirestore(connectAdminApp());
afterAll(() => firestore.terminate());

async function launchWithContact() {
  const account = await createTestAccount(firestore);
  await account.saveRecords({contacts: [buildContact({id: 'maya'})]});
  const phone = await connectPhone(account);
  const app = await phone.launchApp();
  await waitUntil(() => expect(app.getRecords().contacts.maya).toBeDefined());
  return {account, phone, app};
}

function buildRenameWrites(name) {
  return [buildUpdateWrite('contacts', 'maya', {name})];
}

test('the first read gets recent documents and more than a page of equally old ones', async () => {
  const account = await createTestAccount(firestore);
  const batch = firestore.batch();
  for (let index = 0; index <= FIRST_READ_PAGE_SIZE; index++) {
    const ping = {...buildPing({id: `old-${index}`}), updatedAt: new Date('2026-01-01')};
    batch.set(firestore.doc(`users/${account.ownerId}/pings/${ping.id}`), ping);
  }
  await batch.commit();
  await account.saveRecords({pings: [buildPing({id: 'recent'})]});

  const app = await (await connectPhone(account)).launchApp();

  await waitUntil(() => expect(Object.keys(app.getRecords().pings)).toHaveLength(502));
});

test('a write shows in the store before it is sent', async () => {
  const {phone, app} = await launchWithContact();
  phone.blockRequests();

  app.writeQueue.enqueue(buildRenameWrites('Maya Li'));

  expect(app.getRecords().contacts.maya.name).toBe('Maya Li');
});

test('queued writes are sent in order after a restart', async () => {
  const {account, phone, app} = await launchWithContact();
  const unblockRequests = phone.blockRequests();
  await app.writeQueue.enqueue(buildRenameWrites('First'));
  await app.writeQueue.enqueue(buildRenameWrites('Second'));
  await app.close();
  unblockRequests();

  await (await phone.launchApp()).writeQueue.waitUntilSent();

  expect(await account.readRecord('contacts', 'maya')).toMatchObject({name: 'Second'});
});

test('a delivered write keeps the identity of its record', async () => {
  const {app} = await launchWithContact();
  app.writeQueue.enqueue(buildRenameWrites('Maya Li'));
  const optimisticContact = app.getRecords().contacts.maya;

  await waitUntil(() => expect(app.writeQueue.getOperations()).toEqual([]));

  expect(app.getRecords().contacts.maya).toBe(optimisticContact);
});

test('a resent operation does not overwrite a later change', async () => {
  const {account, phone} = await launchWithContact();
  await phone.database.commit('operation', buildRenameWrites('First'));
  await account.commit(buildRenameWrites('Later'));

  await phone.database.commit('operation', buildRenameWrites('First'));

  expect(await account.readRecord('contacts', 'maya')).toMatchObject({name: 'Later'});
});

test('an operation that updates a deleted record still sends its other writes', async () => {
  const {account, phone} = await launchWithContact();
  await account.commit([buildDeleteWrite('contacts', 'maya')]);

  await phone.database.commit(
    'operation',
    buildPingWrites(account.ownerId, buildPing({id: 'ping'})),
  );

  expect(await account.readRecord('pings', 'ping')).toBeDefined();
});

test('a deletion while the app is closed removes the cached record at the next launch', async () => {
  const {account, phone, app} = await launchWithContact();
  await app.close();
  await account.commit([buildDeleteWrite('contacts', 'maya')]);

  const relaunchedApp = await phone.launchApp();

  expect(relaunchedApp.getRecords().contacts.maya).toBeDefined();
  await waitUntil(() => expect(relaunchedApp.getRecords().contacts).toEqual({}));
});

test('an earlier tombstone does not remove a recreated record', async () => {
  const {account, phone, app} = await launchWithContact();
  await app.close();
  await account.commit([buildDeleteWrite('contacts', 'maya')]);
  await account.saveRecords({contacts: [buildContact({id: 'maya', name: 'Restored'})]});

  const {store, getRecords} = await phone.launchApp();
  await waitUntil(() => expect(store.getState().sync.loadedCollections).toContain('tombstones'));

  await waitUntil(() => expect(getRecords().contacts.maya?.name).toBe('Restored'));
});

test('a rejected operation does not block a later one', async () => {
  const {account, app} = await launchWithContact();

  app.writeQueue.enqueue([buildUpdateWrite('contacts', 'maya', {circle: 9})]);
  app.writeQueue.enqueue(buildRenameWrites('Maya Li'));
  await app.writeQueue.waitUntilSent();

  expect(await account.readRecord('contacts', 'maya')).toMatchObject({
    name: 'Maya Li',
    circle: null,
  });
});

test('a rejected operation is still listed after a restart', async () => {
  const {phone, app} = await launchWithContact();
  app.writeQueue.enqueue([buildUpdateWrite('contacts', 'maya', {circle: 9})]);
  await app.writeQueue.waitUntilSent();
  await app.close();

  const {writeQueue} = await phone.launchApp();

  expect(writeQueue.getOperations()).toMatchObject([{status: 'rejected'}]);
});

test('a write stays pending, not rejected, while its account is signed out', async () => {
  const {phone, app} = await launchWithContact();
  await phone.auth.signOut();
  const commit = jest.spyOn(phone.database, 'commit');

  app.writeQueue.enqueue(buildRenameWrites('Maya Li'));
  await waitUntil(() => expect(commit.mock.calls.length).toBeGreaterThan(2));

  expect(app.writeQueue.getOperations()).toMatchObject([{status: 'pending'}]);
});

test('a damaged cache is rebuilt from the server and keeps the queued writes', async () => {
  const {account, phone, app} = await launchWithContact();
  phone.blockRequests();
  await app.writeQueue.enqueue([
    buildCreateWrite('contacts', buildContact({id: 'hiro', ownerId: account.ownerId})),
  ]);
  await app.close();
  const {storage} = phone.device;
  await storage.setItem(
    (await storage.getAllKeys()).find(key => key.includes('/records/contacts/')),
    '{"truncated',
  );

  const {getRecords} = await phone.launchApp();

  await waitUntil(() =>
    expect(Object.keys(getRecords().contacts).sort()).toEqual(['hiro', 'maya']),
  );
});

test('eraseLocalData removes every row of the account', async () => {
  const {phone, app} = await launchWithContact();

  await app.eraseLocalData();

  expect(await phone.device.storage.getAllKeys()).toEqual([]);
});
