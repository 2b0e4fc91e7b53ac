import type {Firestore} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import pMap from 'p-map';
import {EVENT_LISTS} from '../../../core/eventMode/types';
import type {RecordTypes} from '../../../core/records/collections';
import {buildDeleteWrite, type Write} from '../../../core/records/writes';
import {commitWrites, getCollectionRef, queryRecords} from '../platform/records';

const BATCH_WRITE_COUNT = 250;
const BATCH_CONCURRENCY = 4;
const EVENT_COLLECTIONS = [...EVENT_LISTS, 'matches', 'encounters'] as const;

type EventCollection = (typeof EVENT_COLLECTIONS)[number];

export interface EventScope {
  firestore: Firestore;
  ownerId: string;
  eventId: string;
}

export function queryEventRecords<Name extends EventCollection>(
  {firestore, ownerId, eventId}: EventScope,
  collection: Name,
): Promise<RecordTypes[Name][]> {
  return queryRecords(
    getCollectionRef(firestore, ownerId, collection).where('eventId', '==', eventId),
  );
}

export async function commitInBatches(
  {firestore, ownerId}: EventScope,
  writes: Write[],
): Promise<void> {
  await pMap(chunk(writes, BATCH_WRITE_COUNT), batch => commitWrites(firestore, ownerId, batch), {
    concurrency: BATCH_CONCURRENCY,
  });
}

export async function deleteEventRecords(
  scope: EventScope,
  collections: readonly EventCollection[] = EVENT_COLLECTIONS,
): Promise<void> {
  const writes = await Promise.all(
    collections.map(async collection =>
      (await queryEventRecords(scope, collection)).map(({id}) => buildDeleteWrite(collection, id)),
    ),
  );
  await commitInBatches(scope, writes.flat());
}
