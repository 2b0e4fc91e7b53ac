import type {Firestore} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import pMap from 'p-map';
import {
  buildEventReferenceWrites,
  buildInteractionReferenceWrites,
  getIdChanges,
  type IdReplacements,
  LINKED_COLLECTIONS,
} from '../../../core/contacts/references';
import {buildTouchWrites} from '../../../core/contacts/touches';
import {buildActivityDeleteWrite} from '../../../core/feed/activityWrites';
import type {Interaction} from '../../../core/interactions/types';
import {buildAppLink} from '../../../core/navigation/links';
import type {CollectionName, RecordTypes} from '../../../core/records/collections';
import {buildDeleteWrite, buildUpdateWrite, type Write} from '../../../core/records/writes';
import {getCollectionRef, queryRecords} from '../platform/records';

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;
const QUERY_CONCURRENCY = 5;

interface ReferenceScope {
  firestore: Firestore;
  ownerId: string;
  replacements: IdReplacements;
  /** The names of the contacts that have no replacement. */
  erasedNames: string[];
}

async function queryByValues<Name extends CollectionName>(
  {firestore, ownerId, replacements}: ReferenceScope,
  collection: Name,
  field: string = 'contactId',
  values: string[] = [...replacements.keys()],
): Promise<RecordTypes[Name][]> {
  const collectionRef = getCollectionRef(firestore, ownerId, collection);
  const results = await pMap(
    chunk(values, MAX_FILTER_VALUE_COUNT),
    valueChunk => queryRecords(collectionRef.where(field, 'in', valueChunk)),
    {concurrency: QUERY_CONCURRENCY},
  );
  return results.flatMap(records => records);
}

async function buildPingWrites(scope: ReferenceScope): Promise<Write[]> {
  return (await queryByValues(scope, 'pings')).flatMap(ping => {
    const contactId = scope.replacements.get(ping.contactId);
    return contactId
      ? [buildUpdateWrite('pings', ping.id, {contactId}), ...buildTouchWrites([contactId], ping.at)]
      : [buildActivityDeleteWrite('ping', ping.id), buildDeleteWrite('pings', ping.id)];
  });
}

async function buildDateWrites(scope: ReferenceScope): Promise<Write[]> {
  return (await queryByValues(scope, 'importantDates')).map(date => {
    const contactId = scope.replacements.get(date.contactId);
    return contactId
      ? buildUpdateWrite('importantDates', date.id, {contactId})
      : buildDeleteWrite('importantDates', date.id);
  });
}

async function buildLinkedRecordWrites(
  scope: ReferenceScope,
  collection: (typeof LINKED_COLLECTIONS)[number],
): Promise<Write[]> {
  return (await queryByValues(scope, collection)).map(({id, contactId}) =>
    buildUpdateWrite(collection, id, {contactId: scope.replacements.get(contactId ?? '') ?? null}),
  );
}

async function buildNotificationWrites(scope: ReferenceScope): Promise<Write[]> {
  const replacementsByLink = new Map(
    Array.from(scope.replacements, ([id, targetId]) => [buildAppLink('contacts', id), targetId]),
  );
  const links = [...replacementsByLink.keys()];
  return (await queryByValues(scope, 'notifications', 'link', links)).map(({id, link}) => {
    const targetId = replacementsByLink.get(link);
    return targetId
      ? buildUpdateWrite('notifications', id, {link: buildAppLink('contacts', targetId)})
      : buildDeleteWrite('notifications', id);
  });
}

function buildSuggestionWrites(interaction: Interaction, replacements: IdReplacements): Write[] {
  const {removedIds, addedIds} = getIdChanges(interaction.suggestedContactIds, replacements);
  const suggestionReasons: Record<string, string | null> = {};
  for (const id of removedIds) {
    const targetId = replacements.get(id);
    suggestionReasons[id] = null;
    if (targetId) {
      suggestionReasons[targetId] = interaction.suggestionReasons[id] ?? null;
    }
  }
  const transforms = {
    arrayRemove: {suggestedContactIds: removedIds},
    arrayUnion: {suggestedContactIds: addedIds},
    mapEntries: {suggestionReasons},
  };
  return removedIds.length > 0
    ? [buildUpdateWrite('interactions', interaction.id, {}, transforms)]
    : [];
}

/** Firestore cannot query speaker assignments or attendees by contact, so both are scanned. */
async function buildScannedWrites({
  firestore,
  ownerId,
  replacements,
  erasedNames,
}: ReferenceScope): Promise<Write[]> {
  const interactions = await queryRecords(getCollectionRef(firestore, ownerId, 'interactions'));
  const events = await queryRecords(getCollectionRef(firestore, ownerId, 'events'));
  return [
    ...interactions.flatMap(interaction => [
      ...buildInteractionReferenceWrites(interaction, replacements),
      ...buildSuggestionWrites(interaction, replacements),
    ]),
    ...events.flatMap(event => buildEventReferenceWrites(event, replacements)),
    // A stored briefing is text that quotes a contact's notes under its name.
    ...events
      .filter(({briefing}) => briefing && erasedNames.some(name => briefing.includes(name)))
      .map(({id}) => buildUpdateWrite('events', id, {briefing: null})),
  ];
}

/** Returns the writes that apply `scope.replacements` to every record that refers to a contact. */
export async function buildReferenceWrites(scope: ReferenceScope): Promise<Write[]> {
  const writes = await Promise.all([
    buildPingWrites(scope),
    buildDateWrites(scope),
    buildNotificationWrites(scope),
    buildScannedWrites(scope),
    ...LINKED_COLLECTIONS.map(collection => buildLinkedRecordWrites(scope, collection)),
  ]);
  return writes.flat();
}
