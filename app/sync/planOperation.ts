import memoize from 'lodash/memoize';
import {rebaseWrites} from '../../core/contacts/rebaseWrites';
import type {Contact} from '../../core/contacts/types';
import {getRecordPath} from '../../core/records/collections';
import {type Mutation, planMutations, type ReadRecord} from '../../core/records/planMutations';
import type {Write} from '../../core/records/writes';

/** Translates a queued operation into Firestore operations, reading each record once. */
export async function planOperation(
  ownerId: string,
  writes: Write[],
  readRecord: ReadRecord,
): Promise<Mutation[]> {
  const readCachedRecord = memoize(readRecord);
  const rebasedWrites = await rebaseWrites(
    writes,
    id => readCachedRecord(getRecordPath(ownerId, 'contacts', id)) as Promise<Contact | undefined>,
    Date.now(),
  );
  return planMutations(ownerId, rebasedWrites, readCachedRecord);
}
