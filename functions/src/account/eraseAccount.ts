import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import pMap from 'p-map';
import {DELETION_MARKERS} from '../../../core/account/deletion';
import {getExtensionUid} from '../../../core/integrations/extensionIdentity';
import {HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {assertAccountActive, getDeletionMarkerRef} from '../platform/deletionMarker';
import type {PlatformServices} from '../platform/featureModule';
import {getRecordRef} from '../platform/records';
import {type ConnectionServices, deleteAllConnections} from '../providers/connections';

/** Erasure repeats at this interval while the marker exists, so it resumes after a crash. */
export const ERASURE_INTERVAL_MS = 10 * MINUTE_MS;

/** Outlasts the last ID token (one hour) and a job that its request has started (30 minutes). */
const MARKER_RETENTION_MS = 2 * HOUR_MS;

const DELETION_CONCURRENCY = 8;

interface DeletionMarker {
  nextErasureAt: number;
  authDeletedAt: number | null;
}

export type ErasureServices = Pick<PlatformServices, 'auth'> & ConnectionServices;

export async function createDeletionMarker(
  {firestore, getNow}: ErasureServices,
  ownerId: string,
): Promise<void> {
  const markerRef = getDeletionMarkerRef(firestore, ownerId);
  const marker: DeletionMarker = {
    nextErasureAt: getNow() + ERASURE_INTERVAL_MS,
    authDeletedAt: null,
  };
  await firestore.runTransaction(async transaction => {
    assertAccountActive(await transaction.get(markerRef));
    transaction.create(markerRef, {...marker, updatedAt: FieldValue.serverTimestamp()});
  });
}

async function deleteAuthUser(auth: ErasureServices['auth'], uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if ((error as {code?: string}).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/** Outside `users/{uid}`, every document of an account has an `ownerId` field. */
async function deleteTopLevelDocuments(firestore: Firestore, ownerId: string): Promise<void> {
  const collections = await firestore.listCollections();
  for (const collection of collections.filter(({id}) => id !== 'users')) {
    const {docs} = await collection.where('ownerId', '==', ownerId).select().get();
    await pMap(docs, ({ref}) => firestore.recursiveDelete(ref), {
      concurrency: DELETION_CONCURRENCY,
    });
  }
}

async function deleteUserDocuments(firestore: Firestore, ownerId: string): Promise<void> {
  const userRef = getRecordRef(firestore, ownerId, 'users', ownerId);
  await userRef.delete();
  const collections = await userRef.listCollections();
  await pMap(
    collections.filter(({id}) => id !== DELETION_MARKERS),
    collection => firestore.recursiveDelete(collection),
    {concurrency: DELETION_CONCURRENCY},
  );
}

/** Deletes the documents of a marked account, then its Auth user, and in a later run the marker. */
export async function eraseAccount(services: ErasureServices, ownerId: string): Promise<void> {
  const {auth, firestore, getNow} = services;
  const markerRef = getDeletionMarkerRef(firestore, ownerId);
  const marker = (await markerRef.get()).data() as DeletionMarker | undefined;
  if (!marker) {
    return;
  }
  await deleteAllConnections(services, ownerId);
  await deleteAuthUser(auth, getExtensionUid(ownerId));
  await deleteTopLevelDocuments(firestore, ownerId);
  await deleteUserDocuments(firestore, ownerId);

  if (marker.authDeletedAt === null) {
    await deleteAuthUser(auth, ownerId);
    await markerRef.update({authDeletedAt: getNow()});
  } else if (getNow() >= marker.authDeletedAt + MARKER_RETENTION_MS) {
    await markerRef.delete();
  }
}
