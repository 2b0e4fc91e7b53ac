import groupBy from 'lodash/groupBy';
import {applyWrites, getChangedFields} from './applyWrites';
import {type AnyRecord, getRecordPath} from './collections';
import {formatRecordKey, type RecordKey, type Write} from './writes';

/** Delta listeners cannot see a deleted document, so each deletion stores one `RecordKey` here. */
export const TOMBSTONES = 'tombstones';

/** A Firestore operation. The caller adds the server's `updatedAt` to `data`. */
export type Mutation =
  {type: 'set' | 'update'; path: string; data: object} | {type: 'delete'; path: string};

export type ReadRecord = (path: string) => Promise<AnyRecord | undefined>;

async function planRecordMutations(
  ownerId: string,
  writes: Write[],
  readRecord: ReadRecord,
): Promise<Mutation[]> {
  const key: RecordKey = {collection: writes[0].collection, id: writes[0].id};
  const path = getRecordPath(ownerId, key.collection, key.id);
  const isOverwritten = writes.some(write => write.type === 'set' || write.type === 'delete');
  const storedRecord = isOverwritten ? undefined : await readRecord(path);
  const nextRecord = applyWrites(storedRecord, writes);

  if (storedRecord && nextRecord) {
    const data = getChangedFields(storedRecord, nextRecord);
    return Object.keys(data).length > 0 ? [{type: 'update', path, data}] : [];
  }
  if (nextRecord) {
    return [{type: 'set', path, data: nextRecord}];
  }
  if (!isOverwritten) {
    return [];
  }
  return [
    {type: 'delete', path},
    {type: 'set', path: getRecordPath(ownerId, TOMBSTONES, formatRecordKey(key)), data: key},
  ];
}

/**
 * Translates `writes` into Firestore operations. The app and the functions both call this inside
 * a transaction, with a `readRecord` that reads through that transaction.
 */
export async function planMutations(
  ownerId: string,
  writes: Write[],
  readRecord: ReadRecord,
): Promise<Mutation[]> {
  const writesByRecord = Object.values(groupBy(writes, formatRecordKey));
  const mutations = await Promise.all(
    writesByRecord.map(recordWrites => planRecordMutations(ownerId, recordWrites, readRecord)),
  );
  return mutations.flat();
}
