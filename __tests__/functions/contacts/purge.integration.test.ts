import times from 'lodash/times';
import {
  buildPurgeRequestWrite,
  buildRestoreWrite,
  buildSoftDeleteWrite,
  RETENTION_MS,
} from '../../../core/contacts/deletion';
import {buildContactMergeWrites} from '../../../core/contacts/mergeContacts';
import {buildPingWrites} from '../../../core/contacts/pingWrites';
import {COLLECTION_NAMES} from '../../../core/records/collections';
import {createContactsModule} from '../../../functions/src/contacts/module';
import {buildEnrichment, buildImportantDate, buildPastEvent} from '../../support/contactFactories';
import {
  buildContact,
  buildInteraction,
  buildPing,
  buildRecords,
  buildTask,
  NOW,
} from '../../support/factories';
import {startTestBackend} from '../../support/testBackend';

const CONTACT_ID = 'removed-contact';
const CONTACT = buildContact({id: CONTACT_ID, photoUrl: 'photos/portrait'});
const DAVID = buildContact({id: 'david', name: 'David Okafor'});
const RECORDS = {
  contacts: [CONTACT, DAVID],
  photos: [{id: 'portrait', dataUri: 'data:'}],
  enrichments: [buildEnrichment({id: CONTACT_ID})],
  importantDates: [buildImportantDate({contactId: CONTACT_ID})],
  tasks: [buildTask({contactId: CONTACT_ID})],
  matches: [{id: 'match', contactId: CONTACT_ID}],
  notifications: [{id: 'reminder', link: `afterword://contacts/${CONTACT_ID}`}],
  events: [
    buildPastEvent([], {
      attendees: [{name: 'Maya Chen', email: '', contactId: CONTACT_ID}],
      briefing: 'Maya Chen: Climbs.',
    }),
  ],
  interactions: [
    buildInteraction({contactIds: [CONTACT_ID], dismissedContactIds: [CONTACT_ID]}),
    buildInteraction({speakerAssignments: {'label:B': CONTACT_ID}}),
    buildInteraction({
      id: 'mention',
      suggestedContactIds: [CONTACT_ID],
      suggestionReasons: {[CONTACT_ID]: 'mentioned'},
    }),
  ],
};

async function setUpAccount() {
  const backend = await startTestBackend([createContactsModule]);
  const account = await backend.createAccount();
  await account.saveRecords(RECORDS);
  await account.commit(buildPingWrites(account.ownerId, buildPing({contactId: CONTACT_ID})));
  return {backend, account};
}

/** Returns the records of each collection that has any. */
async function readAllRecords(account) {
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async name => [name, await account.listRecords(name)]),
  );
  return Object.fromEntries(entries.filter(([, records]) => records.length > 0));
}

async function purgeAfterRetention() {
  const {backend, account} = await setUpAccount();
  await account.commit([buildSoftDeleteWrite(CONTACT_ID, NOW)]);
  await backend.runDueJobs(NOW + RETENTION_MS);
  return readAllRecords(account);
}

async function setUpMerge() {
  const {backend, account} = await setUpAccount();
  await account.commit(buildContactMergeWrites(buildRecords(RECORDS), DAVID, CONTACT, NOW));
  await backend.runDueJobs(NOW);
  return {backend, account};
}

test('after the retention, no record refers to the deleted contact', async () => {
  expect(JSON.stringify(await purgeAfterRetention())).not.toMatch(/removed-contact|Climbs/);
});

test('a purge deletes what belonged to the contact and keeps the linked records', async () => {
  expect(Object.keys(await purgeAfterRetention()).sort()).toEqual([
    'contacts',
    'events',
    'interactions',
    'matches',
    'tasks',
  ]);
});

test('a restored contact is not purged', async () => {
  const {backend, account} = await setUpAccount();
  await account.commit([buildSoftDeleteWrite(CONTACT_ID, NOW)]);
  await backend.runDueJobs(NOW + RETENTION_MS - 1);
  await account.commit([buildRestoreWrite(CONTACT_ID)]);

  await backend.runDueJobs(NOW + RETENTION_MS);

  expect(await account.listRecords('contacts')).toHaveLength(2);
});

test('a purge request erases its contact at once and no other deleted contact', async () => {
  const {backend, account} = await setUpAccount();
  await account.commit([
    buildPurgeRequestWrite(CONTACT_ID, NOW),
    buildSoftDeleteWrite('david', NOW),
  ]);

  await backend.runDueJobs(NOW);

  expect(await account.listRecords('contacts')).toMatchObject([{id: 'david'}]);
});

test('a purge handles more contacts than one query filter holds', async () => {
  const {backend, account} = await setUpAccount();
  const contacts = times(35, () => buildContact({deletedAt: 0, purgeAt: NOW}));
  await account.saveRecords({contacts, pings: contacts.map(({id}) => buildPing({contactId: id}))});

  await backend.runDueJobs(NOW);

  expect(await account.listRecords('pings')).toMatchObject([{contactId: CONTACT_ID}]);
});

test('after a merge, the server moves the references that the phone did not write', async () => {
  const {account} = await setUpMerge();

  expect(await readAllRecords(account)).toMatchObject({
    pings: [{contactId: 'david'}],
    matches: [{contactId: 'david'}],
    notifications: [{link: 'afterword://contacts/david'}],
    interactions: expect.arrayContaining([
      expect.objectContaining({suggestionReasons: {david: 'mentioned'}}),
    ]),
  });
});

test('purging the redirect of a merge keeps the moved photo and history', async () => {
  const {backend, account} = await setUpMerge();

  await backend.runDueJobs(NOW + RETENTION_MS);

  expect(await readAllRecords(account)).toMatchObject({
    contacts: [{id: 'david', photoUrl: 'photos/portrait'}],
    photos: [{id: 'portrait'}],
    pings: [{contactId: 'david'}],
  });
});
