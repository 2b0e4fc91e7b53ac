import times from 'lodash/times';
import {buildUpdateWrite} from '../../../core/records/writes';
import {createContactsModule} from '../../../functions/src/contacts/module';
import {createEventModeModule} from '../../../functions/src/eventMode/module';
import {saveFile} from '../../../functions/src/files/fileContent';
import {
  buildAgendaItem,
  buildEncounter,
  buildExhibitor,
  buildMatch,
  buildParticipant,
  buildSummit,
} from '../../support/eventMode';
import {buildContact, NOW} from '../../support/factories';
import {startTestBackend} from '../../support/testBackend';

const LIST_PATH = '/events/summit/lists/exhibitors';
const LIST_BODY = {text: 'Kumo Labs – Product analytics\nFieldstone – Seed fund'};

async function setUpEvent(records = {}) {
  const backend = await startTestBackend([createEventModeModule, createContactsModule]);
  const account = await backend.createAccount();
  await account.saveRecords({events: [buildSummit({goals: 'analytics'})], ...records});
  return {backend, account};
}

async function listRelevantNames(account) {
  return (await account.listRecords('exhibitors'))
    .filter(({score}) => score > 0)
    .map(({name}) => name);
}

test('a preview stores nothing', async () => {
  const {account} = await setUpEvent();

  const {body} = await account.request('POST', `${LIST_PATH}/preview`, LIST_BODY);

  expect([body.itemCount, await account.listRecords('exhibitors')]).toEqual([2, []]);
});

test('an import stores the exhibitors with their scores', async () => {
  const {account} = await setUpEvent();

  await account.request('POST', LIST_PATH, LIST_BODY);

  expect(await listRelevantNames(account)).toEqual(['Kumo Labs']);
});

test('an uploaded UTF-16 file is imported', async () => {
  const {backend, account} = await setUpEvent();
  await saveFile(
    backend.services,
    {ownerId: account.ownerId, fileId: 'list'},
    Buffer.from('\ufeffName\nCafé Zoë', 'utf16le'),
  );

  await account.request('POST', LIST_PATH, {fileId: 'list'});

  expect(await account.listRecords('exhibitors')).toMatchObject([{name: 'Café Zoë'}]);
});

test('an import updates an exhibitor that is there and keeps its star', async () => {
  const {account} = await setUpEvent({exhibitors: [buildExhibitor({starred: true, booth: 'A1'})]});

  await account.request('POST', LIST_PATH, {text: 'Kumo Labs – Product analytics'});

  expect(await account.listRecords('exhibitors')).toMatchObject([
    {starred: true, booth: 'A1', description: 'Product analytics'},
  ]);
});

test('scores follow a change of goals', async () => {
  const {account} = await setUpEvent();
  await account.request('POST', LIST_PATH, LIST_BODY);
  await account.commit([buildUpdateWrite('events', 'summit', {goals: 'A seed fund'})]);

  await account.request('POST', '/events/summit/ranking');

  expect(await listRelevantNames(account)).toEqual(['Fieldstone']);
});

test('removing all participants removes their matches', async () => {
  const {account} = await setUpEvent({
    participants: [buildParticipant({id: 'lena'})],
    matches: [buildMatch({participantId: 'lena'})],
  });

  await account.request('DELETE', '/events/summit/lists/participants');

  expect([await account.listRecords('participants'), await account.listRecords('matches')]).toEqual(
    [[], []],
  );
});

test('deleting an event deletes its records and no other event’s', async () => {
  const records = {
    exhibitors: [buildExhibitor(), buildExhibitor({eventId: 'other'})],
    agendaItems: [buildAgendaItem()],
    participants: [buildParticipant()],
    matches: [buildMatch()],
    encounters: [buildEncounter()],
  };
  const {backend, account} = await setUpEvent(records);

  await backend.modules[0].deletionHandlers[0].handle(account.ownerId, 'summit');

  expect((await Promise.all(Object.keys(records).map(account.listRecords))).flat()).toMatchObject([
    {eventId: 'other'},
  ]);
});

test('a purge removes the contact’s id from the records of event mode', async () => {
  const records = {
    exhibitors: [buildExhibitor({contactId: 'maya'})],
    participants: [buildParticipant({contactId: 'maya'})],
    encounters: [buildEncounter({contactId: 'maya'})],
  };
  const {backend, account} = await setUpEvent({
    ...records,
    contacts: [buildContact({id: 'maya', deletedAt: 0, purgeAt: NOW})],
  });

  await backend.runDueJobs(NOW);

  expect((await Promise.all(Object.keys(records).map(account.listRecords))).flat()).toMatchObject(
    times(3, () => ({contactId: null})),
  );
});

test.each([
  ['POST', '/events/summit/ranking'],
  ['POST', `${LIST_PATH}/preview`],
  ['POST', LIST_PATH],
  ['DELETE', LIST_PATH],
])('%s %s with another owner’s event answers 404 and changes nothing', async (method, path) => {
  const exhibitors = [buildExhibitor({description: 'Analytics'})];
  const {backend, account} = await setUpEvent({exhibitors});
  const otherAccount = await backend.createAccount();

  const {status} = await otherAccount.request(method, path, LIST_BODY);

  expect([status, await account.listRecords('exhibitors')]).toMatchObject([404, exhibitors]);
});

test('another owner’s upload cannot be imported', async () => {
  const {backend, account} = await setUpEvent();
  const {ownerId} = await backend.createAccount();
  await saveFile(backend.services, {ownerId, fileId: 'list'}, Buffer.from(LIST_BODY.text));

  expect((await account.request('POST', LIST_PATH, {fileId: 'list'})).status).toBe(404);
});

test.each([
  ['an unknown list', '/events/summit/lists/contacts', LIST_BODY, 'invalid_request'],
  ['an unknown zone', LIST_PATH, {...LIST_BODY, timeZone: 'Mars/Olympus'}, 'invalid_request'],
  ['a text past the limit', LIST_PATH, {text: 'a'.repeat(200_001)}, 'invalid_request'],
  ['a text without rows', LIST_PATH, {text: '\n\n'}, 'list_empty'],
])('an import with %s is refused', async (_input, path, body, expectedCode) => {
  const {account} = await setUpEvent();

  expect((await account.request('POST', path, body)).body.code).toBe(expectedCode);
});
