import type {User} from '../../core/account/types';
import {createUser} from '../../core/account/userWrites';
import {createContact} from '../../core/contacts/createContact';
import type {Contact, Ping} from '../../core/contacts/types';
import {createInteraction} from '../../core/interactions/interactionWrites';
import type {Interaction} from '../../core/interactions/types';
import {applyWrites} from '../../core/records/applyWrites';
import {
  type AccountRecords,
  type AnyRecord,
  type CollectionName,
  createEmptyRecords,
  type RecordTypes,
} from '../../core/records/collections';
import {generateId} from '../../core/records/ids';
import {buildSetWrite, type Write} from '../../core/records/writes';
import {createTask} from '../../core/tasks/taskWrites';
import type {Task} from '../../core/tasks/types';

export const OWNER_ID = 'owner';
/** A Tuesday. */
export const NOW = Date.parse('2027-01-12T09:00Z');

export function buildUser(fields: Partial<User> = {}): User {
  const user = createUser(
    {
      id: OWNER_ID,
      email: 'alex@example.com',
      name: 'Alex Rossi',
      locales: ['en'],
      timezone: fields.timezone ?? 'Europe/London',
      phoneRegion: 'GB',
    },
    fields.createdAt ?? NOW,
  );
  return {...user, isOnboarded: true, language: 'en-GB', ...fields};
}

export function buildContact(fields: Partial<Contact> = {}): Contact {
  return createContact({ownerId: OWNER_ID, name: 'Maya Chen', createdAt: NOW, ...fields});
}

export function buildPing(fields: Partial<Ping> = {}): Ping {
  return {id: generateId(), contactId: 'maya', channel: 'message', note: null, at: NOW, ...fields};
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return createTask({ownerId: OWNER_ID, title: 'Send the proposal', createdAt: NOW, ...fields});
}

export function buildInteraction(fields: Partial<Interaction> = {}): Interaction {
  return {
    ...createInteraction({
      id: generateId(),
      ownerId: OWNER_ID,
      kind: 'recording',
      language: 'en',
      occurredAt: NOW,
    }),
    ...fields,
  };
}

export type RecordLists = {[Name in CollectionName]?: RecordTypes[Name][]};

/** Returns the writes that store `recordLists`, with `ownerId` in each record that has that field. */
export function buildSeedWrites(recordLists: RecordLists, ownerId = OWNER_ID): Write[] {
  return Object.entries(recordLists).flatMap(([collection, records]) =>
    records.map(record =>
      buildSetWrite(
        collection as CollectionName,
        'ownerId' in record ? {...record, ownerId} : record,
      ),
    ),
  );
}

/** Returns a copy of `records` after `writes`. */
export function applyToRecords(records: AccountRecords, writes: Write[]): AccountRecords {
  const result = JSON.parse(JSON.stringify(records));
  for (const write of writes) {
    const recordMap: Record<string, AnyRecord> = result[write.collection];
    const record = applyWrites(recordMap[write.id], [write]);
    if (record) {
      recordMap[write.id] = record;
    } else {
      delete recordMap[write.id];
    }
  }
  return result;
}

export function buildRecords(recordLists: RecordLists): AccountRecords {
  return applyToRecords(createEmptyRecords(), buildSeedWrites(recordLists));
}
