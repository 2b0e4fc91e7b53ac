import {FieldPath, type Firestore} from 'firebase-admin/firestore';
import type {CollectionName, RecordTypes} from '../../../../core/records/collections';
import {getCollectionRef, queryRecords, readRecord} from '../../platform/records';

const BATCH_SIZE = 250;
const PHOTO_BATCH_SIZE = 25;

/** How many transcripts or photos are read at a time. */
export const READ_CONCURRENCY = 16;

export interface ExportSource {
  firestore: Firestore;
  ownerId: string;
}

export interface ExportEntry {
  id: string;
  text: string;
}

/** The part of a file that holds one collection. */
export interface ExportSection {
  header: string;
  separator: string;
  footer: string;
  /** Yields the entries whose id follows `afterId`, in the order of their ids. */
  readEntries(source: ExportSource, afterId: string | null): AsyncIterable<ExportEntry>;
}

/** Yields non-empty batches of the records whose id follows `afterId`. */
export async function* readRecordBatches<Name extends CollectionName>(
  {firestore, ownerId}: ExportSource,
  collection: Name,
  afterId: string | null,
): AsyncGenerator<RecordTypes[Name][]> {
  if (collection === 'users') {
    const user = await readRecord(firestore, ownerId, collection, ownerId);
    if (user && afterId === null) {
      yield [user];
    }
    return;
  }
  const batchSize = collection === 'photos' ? PHOTO_BATCH_SIZE : BATCH_SIZE;
  const query = getCollectionRef(firestore, ownerId, collection)
    .orderBy(FieldPath.documentId())
    .limit(batchSize);
  let records = await queryRecords(afterId === null ? query : query.startAfter(afterId));
  while (records.length > 0) {
    yield records;
    records =
      records.length < batchSize
        ? []
        : await queryRecords(query.startAfter(records[batchSize - 1].id));
  }
}
