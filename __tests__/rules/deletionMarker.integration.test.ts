import {buildCard} from '../support/cardFactory';
import {
  buildContact,
  buildInteraction,
  buildTask,
  buildUser,
  NOW,
  OWNER_ID,
} from '../support/factories';
import {connectAs, storeAsServer} from '../support/rules';

const MARKER_PATH = 'users/owner/deletionMarkers/account';

test.each([
  ['users/owner', buildUser()],
  ['users/owner/cards/card', buildCard()],
  ['users/owner/contacts/maya', buildContact({id: 'maya'})],
  ['users/owner/tasks/proposal', buildTask({id: 'proposal'})],
  ['users/owner/interactions/coffee', buildInteraction({id: 'coffee'})],
  ['users/owner/receipts/operation', {expiresAt: new Date(NOW)}],
  ['users/owner/tombstones/tasks:1', {collection: 'tasks', id: '1'}],
])('the deletion marker denies writing %s', async (path, data) => {
  await storeAsServer(MARKER_PATH, {});

  expect(await connectAs(OWNER_ID).set(path, data)).toBe('denied');
});

test.each([
  ['get', 'allowed', OWNER_ID],
  ['get', 'denied', 'other'],
  ['set', 'denied', OWNER_ID],
  ['delete', 'denied', OWNER_ID],
])('%s of the deletion marker is %s for uid %s', async (operation, expectedOutcome, uid) => {
  expect(await connectAs(uid)[operation](MARKER_PATH, {})).toBe(expectedOutcome);
});

test.each([OWNER_ID, 'extension'])(
  'uid %s with an ownerId claim cannot read the account',
  async uid => {
    expect(await connectAs(uid, {ownerId: OWNER_ID}).get('users/owner')).toBe('denied');
  },
);
