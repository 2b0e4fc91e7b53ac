import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  GrpcStatus,
  Timestamp,
} from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import {getRecordPath} from '../../../core/records/collections';
import {MINUTE_MS} from '../../../core/time/durations';
import type {PlatformServices} from '../platform/featureModule';
import {type ChangeCursors, readChangedRecords, WATCHED_COLLECTIONS} from './changedRecords';
import {
  type EntryChange,
  MAX_ENTRY_TERM_COUNT,
  planEntryChanges,
  stageEntryChange,
} from './indexEntries';

export const SEARCH_STATE = 'searchState';

/** A commit can become visible after one with a later `updatedAt`, but not later than this. */
const MAX_COMMIT_DELAY_MS = MINUTE_MS;
/** A commit's 10 MiB limit includes Firestore's own index entries, about 250 bytes for a term. */
const MAX_BATCH_TERM_COUNT = 2 * MAX_ENTRY_TERM_COUNT;

export type IndexServices = Pick<PlatformServices, 'firestore' | 'getNow'>;

interface IndexState {
  cursors?: ChangeCursors;
  /** Every change up to this instant is indexed, including the commits that landed late. */
  verifiedUntil?: Timestamp;
  /** When `verifyIndex` is due. */
  verifyAt?: number;
}

function getStateRef(firestore: Firestore, ownerId: string): DocumentReference {
  return firestore.doc(getRecordPath(ownerId, SEARCH_STATE, 'index'));
}

/** Returns at least one batch. */
function splitIntoBatches(changes: EntryChange[]): EntryChange[][] {
  const batches: EntryChange[][] = [[]];
  let termCount = 0;
  for (const change of changes) {
    if (termCount + change.termCount > MAX_BATCH_TERM_COUNT) {
      batches.push([]);
      termCount = 0;
    }
    batches[batches.length - 1].push(change);
    termCount += change.termCount;
  }
  return batches;
}

/**
 * Commits `changes`, then `nextState`. It fails with `FAILED_PRECONDITION` once another update has
 * written since `stateSnapshot`, so older text never replaces newer text.
 */
async function commitChanges(
  stateSnapshot: DocumentSnapshot,
  changes: EntryChange[],
  nextState: IndexState,
): Promise<void> {
  const batches = splitIntoBatches(changes);
  let lastUpdateTime = stateSnapshot.updateTime;
  for (const batchChanges of batches) {
    const batch = stateSnapshot.ref.firestore.batch();
    batch.update(
      stateSnapshot.ref,
      {revision: FieldValue.increment(1), ...(batchChanges === batches.at(-1) && nextState)},
      {lastUpdateTime},
    );
    batchChanges.forEach(change => stageEntryChange(batch, change));
    const [stateResult] = await batch.commit();
    lastUpdateTime = stateResult.writeTime;
  }
}

/** Indexes one page of changes, and returns whether the index is now current. */
async function indexNextChanges(
  {firestore, getNow}: IndexServices,
  ownerId: string,
): Promise<boolean> {
  const stateSnapshot = await getStateRef(firestore, ownerId).get();
  const {cursors = {}}: IndexState = stateSnapshot.data() ?? {};
  const page = await readChangedRecords(firestore, ownerId, cursors);
  if (isEmpty(page.cursors)) {
    return true;
  }
  if (!stateSnapshot.exists) {
    await stateSnapshot.ref.set({}, {merge: true});
    return false;
  }
  const changeLists = await Promise.all(
    Object.values(groupBy(page.keys, 'collection')).map(keys =>
      planEntryChanges(
        firestore,
        ownerId,
        keys[0].collection,
        keys.map(({id}) => id),
      ),
    ),
  );
  await commitChanges(stateSnapshot, changeLists.flat(), {
    cursors: {...cursors, ...page.cursors},
    verifyAt: getNow() + MAX_COMMIT_DELAY_MS,
  });
  return !page.hasMore;
}

/** Indexes every record that has changed since the previous call. Calls may overlap. */
export async function updateIndex(services: IndexServices, ownerId: string): Promise<void> {
  let isCurrent = false;
  while (!isCurrent) {
    try {
      isCurrent = await indexNextChanges(services, ownerId);
    } catch (error) {
      // A concurrent update has made progress, and this one continues from there.
      if ((error as {code?: GrpcStatus}).code !== GrpcStatus.FAILED_PRECONDITION) {
        throw error;
      }
    }
  }
}

/** Like `updateIndex`, but first rewinds the cursors to include commits that landed behind them. */
export async function verifyIndex(services: IndexServices, ownerId: string): Promise<void> {
  const stateSnapshot = await getStateRef(services.firestore, ownerId).get();
  if (!stateSnapshot.exists) {
    return;
  }
  const {verifiedUntil = Timestamp.fromMillis(0)} = stateSnapshot.data() as IndexState;
  await stateSnapshot.ref.update({
    cursors: Object.fromEntries(WATCHED_COLLECTIONS.map(name => [name, [verifiedUntil]])),
    verifiedUntil: Timestamp.fromMillis(stateSnapshot.readTime.toMillis() - MAX_COMMIT_DELAY_MS),
  });
  await updateIndex(services, ownerId);
}
