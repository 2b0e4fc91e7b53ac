import fc from 'fast-check';
import times from 'lodash/times';
import {saveWrites} from '../../../app/redux/thunks/writeThunks';
import {buildFormValues, buildFormWrites} from '../../../core/contacts/contactForm';
import {buildSoftDeleteWrite} from '../../../core/contacts/deletion';
import {buildContactMergeWrites} from '../../../core/contacts/mergeContacts';
import {buildPingWrites} from '../../../core/contacts/pingWrites';
import {buildDeleteWrite, buildUpdateWrite} from '../../../core/records/writes';
import {buildContact, buildPing, buildSeedWrites, buildTask} from '../../support/factories';
import {getRunParameters} from '../runParameters';
import {FakeServer} from './fakeServer';
import {SimulatedPhone} from './simulatedPhone';
import {runInVirtualTime, sleep} from './virtualTime';

const CONTACTS = times(4, index =>
  buildContact({id: `contact${index}`, notes: `<notes ${index}>`, tags: [`<tag ${index}>`]}),
);

function buildEditWrites(contact, values) {
  return buildFormWrites(contact, [], {...buildFormValues(contact, []), ...values});
}

/** `text` is unique to the edit. */
const EDITS = {
  addNote: ({contact, text}) => buildEditWrites(contact, {notes: `${contact.notes}\n${text}`}),
  addTag: ({contact, text}) => buildEditWrites(contact, {tags: [...contact.tags, text]}),
  logPing: ({contact, text}) =>
    buildPingWrites('alex', buildPing({contactId: contact.id, note: text})),
  mergeContacts: ({records, contact, otherContact}) =>
    contact === otherContact
      ? []
      : buildContactMergeWrites(records, otherContact, contact, Date.now()),
  deleteContact: ({contact}) => [buildSoftDeleteWrite(contact.id, Date.now())],
  addTaskNote: ({records, text}) => [
    buildUpdateWrite('tasks', 'task', {notes: `${records.tasks.task?.notes}\n${text}`}),
  ],
  deleteTask: () => [buildDeleteWrite('tasks', 'task')],
};

const editsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.nat(1),
    type: fc.oneof(
      fc.constantFrom(...Object.keys(EDITS)),
      fc.constantFrom('addNote', 'mergeContacts'),
    ),
    contactIndexes: fc.tuple(fc.nat(3), fc.nat(3)),
    /** How long the phone is online afterwards. 30 ms loses the reply to the first commit. */
    onlineMs: fc.constantFrom(0, 0, 0, 30, 2000),
  }),
  {minLength: 2, maxLength: 12},
);

/** Applies `edits` on two phones that are mostly offline, and waits until both have converged. */
async function applyEdits(edits) {
  const server = new FakeServer('alex');
  await server.commit(
    'seed',
    buildSeedWrites({contacts: CONTACTS, tasks: [buildTask({id: 'task', notes: ''})]}),
  );
  const phones = times(2, () => new SimulatedPhone([server]));
  await sleep(1000);
  const reconnects = phones.map(phone => phone.faults.start('offline'));
  const appliedEdits = [];
  for (const [index, {phoneIndex, type, contactIndexes, onlineMs}] of edits.entries()) {
    const {store} = await phones[phoneIndex].waitForSession();
    const {records} = store.getState().sync;
    const contacts = Object.values(records.contacts).filter(({deletedAt}) => deletedAt === null);
    const [contact, otherContact] = contactIndexes.map(
      contactIndex => contacts[contactIndex % contacts.length],
    );
    if (contact) {
      const text = `<edit ${index}>`;
      store.dispatch(saveWrites(EDITS[type]({records, contact, otherContact, text})));
      appliedEdits.push({type, text, contactId: contact.id});
    }
    reconnects[phoneIndex]();
    await sleep(onlineMs);
    reconnects[phoneIndex] = phones[phoneIndex].faults.start('offline');
  }
  reconnects.forEach(reconnect => reconnect());
  await Promise.all(phones.map(phone => phone.expectSettled()));
  return {server, listEdits: (...types) => appliedEdits.filter(({type}) => types.includes(type))};
}

function findMergeResult(server: FakeServer, contactId: string, visitedIds: string[] = []) {
  expect(visitedIds).not.toContain(contactId);
  const contact = server.getRecord('contacts', contactId);
  return contact.mergedIntoId
    ? findMergeResult(server, contact.mergedIntoId, [...visitedIds, contactId])
    : contact;
}

function expectOneOccurrence(text: string, value: object) {
  expect(JSON.stringify(value).match(new RegExp(text, 'g'))).toEqual([text]);
}

test('two phones that edit, delete and merge offline converge and keep every edit once', () =>
  fc.assert(
    fc.asyncProperty(editsArbitrary, edits =>
      runInVirtualTime(async () => {
        const {server, listEdits} = await applyEdits(edits);

        const deletedIds = listEdits('deleteContact').map(({contactId}) => contactId);
        for (const {id, notes, tags} of CONTACTS) {
          const contact = findMergeResult(server, id);
          expectOneOccurrence(notes, contact);
          expectOneOccurrence(tags[0], contact);
          expect(contact.deletedAt !== null).toBe(deletedIds.includes(contact.id));
        }
        for (const {text, contactId} of listEdits('addNote', 'addTag')) {
          expectOneOccurrence(text, findMergeResult(server, contactId));
        }
        for (const {text} of listEdits('logPing')) {
          expectOneOccurrence(text, server.listRecords('pings'));
        }
        const tasks = server.listRecords('tasks');
        if (listEdits('deleteTask').length > 0) {
          expect(tasks).toEqual([]);
        } else {
          listEdits('addTaskNote').forEach(({text}) => expectOneOccurrence(text, tasks));
        }
      }),
    ),
    getRunParameters({quick: 40, long: 1000}),
  ));
