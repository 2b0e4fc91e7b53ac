import {
  doc,
  type Firestore,
  type FirestoreError,
  runTransaction,
  serverTimestamp,
  Timestamp,
  type Transaction,
} from 'firebase/firestore';
import omit from 'lodash/omit';
import {type AnyRecord, getRecordPath} from '../../core/records/collections';
import type {Write} from '../../core/records/writes';
import {DAY_MS} from '../../core/time/durations';
import {planOperation} from '../sync/planOperation';
import {WriteRejectedError} from './backend';

const RECEIPT_LIFETIME_MS = 180 * DAY_MS;
const PERMANENT_ERROR_CODES = ['permission-denied', 'invalid-argument'];

export function getReceiptPath(ownerId: string, operationId: string): string {
  return getRecordPath(ownerId, 'receipts', operationId);
}

async function stageWrites(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
  writes: Write[],
): Promise<void> {
  const mutations = await planOperation(ownerId, writes, async path => {
    const snapshot = await transaction.get(doc(firestore, path));
    return snapshot.exists() ? (omit(snapshot.data(), 'updatedAt') as AnyRecord) : undefined;
  });
  for (const mutation of mutations) {
    const ref = doc(firestore, mutation.path);
    if (mutation.type === 'delete') {
      transaction.delete(ref);
    } else if (mutation.type === 'set') {
      transaction.set(ref, {...mutation.data, updatedAt: serverTimestamp()});
    } else {
      transaction.update(ref, {...mutation.data, updatedAt: serverTimestamp()});
    }
  }
}

/** Uses a transaction, which fails when offline, whereas a batch would wait inside the SDK. */
export async function commitOperation(
  firestore: Firestore,
  ownerId: string,
  operationId: string,
  writes: Write[],
): Promise<void> {
  const receiptRef = doc(firestore, getReceiptPath(ownerId, operationId));
  try {
    await runTransaction(
      firestore,
      async transaction => {
        if (!(await transaction.get(receiptRef)).exists()) {
          await stageWrites(firestore, transaction, ownerId, writes);
          transaction.set(receiptRef, {
            expiresAt: Timestamp.fromMillis(Date.now() + RECEIPT_LIFETIME_MS),
            updatedAt: serverTimestamp(),
          });
        }
      },
      // The write queue retries, with its own backoff.
      {maxAttempts: 1},
    );
  } catch (error) {
    const {code} = error as FirestoreError;
    if (PERMANENT_ERROR_CODES.includes(code)) {
      throw new WriteRejectedError(`Operation ${operationId} was rejected with code ${code}.`);
    }
    throw error;
  }
}
