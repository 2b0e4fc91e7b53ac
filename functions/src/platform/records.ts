import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type FirestoreDataConverter,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  type AnyRecord,
  type CollectionName,
  getCollectionPath,
  getRecordPath,
  type RecordTypes,
} from '../../../core/records/collections';
import {planMutations, TOMBSTONES} from '../../../core/records/planMutations';
import {formatRecordKey, type RecordKey, type Write} from '../../../core/records/writes';
import {assertAccountActive, getDeletionMarkerRef} from './deletionMarker';

function createConverter<Stored extends object>(): FirestoreDataConverter<Stored> {
  return {
    toFirestore: (record: object) => record,
    fromFirestore(snapshot) {
      const {updatedAt, ...record} = snapshot.data();
      return record as Stored;
    },
  };
}

export function getCollectionRef<Name extends CollectionName>(
  firestore: Firestore,
  ownerId: string,
  collection: Name,
): CollectionReference<RecordTypes[Name]> {
  return firestore
    .collection(getCollectionPath(ownerId, collection))
    .withConverter(createConverter<RecordTypes[Name]>());
}

export function getRecordRef<Name extends CollectionName>(
  firestore: Firestore,
  ownerId: string,
  collection: Name,
  id: string,
): DocumentReference<RecordTypes[Name]> {
  return firestore
    .doc(getRecordPath(ownerId, collection, id))
    .withConverter(createConverter<RecordTypes[Name]>());
}

export async function readRecord<Name extends CollectionName>(
  firestore: Firestore,
  ownerId: string,
  collection: Name,
  id: string,
): Promise<RecordTypes[Name] | undefined> {
  const snapshot = await getRecordRef(firestore, ownerId, collection, id).get();
  return snapshot.data();
}

export async function queryRecords<Stored>(query: Query<Stored>): Promise<Stored[]> {
  const snapshot = await query.get();
  return snapshot.docs.map(document => document.data());
}

/** Whether a record with `key` has ever been deleted. */
export async function hasTombstone(
  firestore: Firestore,
  ownerId: string,
  key: RecordKey,
): Promise<boolean> {
  const snapshot = await firestore
    .doc(getRecordPath(ownerId, TOMBSTONES, formatRecordKey(key)))
    .get();
  return snapshot.exists;
}

/**
 * Adds `writes` to `transaction`, or throws when the account is being deleted. It reads, so call it
 * once, before the transaction's other writes.
 */
export async function stageWrites(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
  writes: Write[],
): Promise<void> {
  assertAccountActive(await transaction.get(getDeletionMarkerRef(firestore, ownerId)));
  const mutations = await planMutations(ownerId, writes, async path => {
    const snapshot = await transaction.get(
      firestore.doc(path).withConverter(createConverter<AnyRecord>()),
    );
    return snapshot.data();
  });
  const updatedAt = FieldValue.serverTimestamp();
  for (const mutation of mutations) {
    const ref = firestore.doc(mutation.path);
    if (mutation.type === 'delete') {
      transaction.delete(ref);
    } else if (mutation.type === 'set') {
      transaction.set(ref, {...mutation.data, updatedAt});
    } else {
      transaction.update(ref, {...mutation.data, updatedAt});
    }
  }
}

/** Commits `writes` atomically, with the `updatedAt` and the tombstones that phones sync by. */
export async function commitWrites(
  firestore: Firestore,
  ownerId: string,
  writes: Write[],
): Promise<void> {
  await firestore.runTransaction(transaction =>
    stageWrites(firestore, transaction, ownerId, writes),
  );
}
