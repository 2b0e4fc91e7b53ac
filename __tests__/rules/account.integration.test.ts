import {COLLECTION_NAMES, getRecordPath} from '../../core/records/collections';
import {buildUser, NOW, OWNER_ID} from '../support/factories';
import {connectAs, describeCollectionRules, storeAsServer} from '../support/rules';

describeCollectionRules('users', {
  record: buildUser(),
  ownerOperations: ['get', 'create', 'update'],
  validUpdate: {theme: 'light'},
  refusedFields: {plan: 'pro', role: 'admin', email: 'other@example.com', theme: 'sepia'},
});

test('the owner can update a user record whose plan and role the server has set', async () => {
  await storeAsServer('users/owner', {...buildUser(), plan: 'pro', role: 'admin'});

  expect(await connectAs(OWNER_ID).update('users/owner', {theme: 'light'})).toBe('allowed');
});

test('the owner cannot remove plan and role', async () => {
  await storeAsServer('users/owner', {...buildUser(), plan: 'free', role: 'member'});

  expect(await connectAs(OWNER_ID).set('users/owner', buildUser())).toBe('denied');
});

describeCollectionRules('activityItems', {
  record: {id: 'ping-1', ownerId: OWNER_ID, type: 'ping', refId: '1', at: NOW},
  validUpdate: {at: NOW + 1},
  refusedFields: {ownerId: 'other', type: 'payment'},
});

describe.each(COLLECTION_NAMES)('a record of %s', name => {
  const path = getRecordPath(OWNER_ID, name, 'record');

  test.each([
    ['allowed', OWNER_ID],
    ['denied', 'other'],
    ['denied', null],
  ])('read is %s for uid %s', async (expectedOutcome, uid) => {
    expect(await connectAs(uid).get(path)).toBe(expectedOutcome);
  });
});

describe.each([
  ['users/owner/receipts/operation', {expiresAt: new Date(NOW)}],
  ['users/owner/tombstones/tasks:1', {collection: 'tasks', id: '1'}],
])('%s', (path, data) => {
  test.each([
    ['allowed', OWNER_ID],
    ['denied', 'other'],
    ['denied', null],
  ])('creation is %s for uid %s', async (expectedOutcome, uid) => {
    expect(await connectAs(uid).set(path, data)).toBe(expectedOutcome);
  });

  test.each(['other', null])('read is denied for uid %s', async uid => {
    expect(await connectAs(uid).get(path)).toBe('denied');
  });
});

test('a receipt cannot be written twice', async () => {
  const receipt = {expiresAt: new Date(NOW)};
  await storeAsServer('users/owner/receipts/operation', receipt);

  expect(await connectAs(OWNER_ID).set('users/owner/receipts/operation', receipt)).toBe('denied');
});

test.each([
  ['allowed', 'the owner', OWNER_ID],
  ['denied', 'another user', 'other'],
  ['denied', 'an anonymous caller', null],
])("a query for the owner's user record is %s for %s", async (expectedOutcome, _caller, uid) => {
  expect(await connectAs(uid).queryById('users', OWNER_ID)).toBe(expectedOutcome);
});
