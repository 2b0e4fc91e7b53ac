import type {DocumentReference, DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import {ACCOUNT_DELETED_CODE, DELETION_MARKERS} from '../../../core/account/deletion';
import {getRecordPath} from '../../../core/records/collections';
import {HttpError} from './http';
import type {JobHandler} from './jobs';

/** `canWrite` in `firestore.rules` checks the same path. */
export function getDeletionMarkerRef(firestore: Firestore, ownerId: string): DocumentReference {
  return firestore.doc(getRecordPath(ownerId, DELETION_MARKERS, 'account'));
}

export async function isAccountDeleted(firestore: Firestore, ownerId: string): Promise<boolean> {
  const markerSnapshot = await getDeletionMarkerRef(firestore, ownerId).get();
  return markerSnapshot.exists;
}

export function assertAccountActive(markerSnapshot: DocumentSnapshot): void {
  if (markerSnapshot.exists) {
    throw new HttpError(410, ACCOUNT_DELETED_CODE, 'The account has been deleted.');
  }
}

/** Returns a handler that drops the jobs of accounts with a deletion marker. */
export function skipDeletedAccounts(firestore: Firestore, handler: JobHandler): JobHandler {
  return {
    ...handler,
    async handle(job) {
      if (handler.isAccountDeletionStep || !(await isAccountDeleted(firestore, job.ownerId))) {
        await handler.handle(job);
      }
    },
  };
}
