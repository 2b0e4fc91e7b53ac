import type {CollectionReference, DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import {getCollectionPath} from '../../../../core/records/collections';

export interface ManifestEntry {
  /** The hash of the synced fields. */
  hash: string;
  /** The hash of the id of the calendar that holds the event. */
  calendarKey: string;
  startAt: number;
  endAt: number;
}

/** What one account reported last, by event id. It spares a sync from reading unchanged events. */
export type Manifest = Record<string, ManifestEntry>;

/** A manifest has the id of its account. */
export function getManifestsRef(firestore: Firestore, ownerId: string): CollectionReference {
  return firestore.collection(getCollectionPath(ownerId, 'calendarManifests'));
}

export function parseManifest(document: DocumentSnapshot | undefined): Manifest {
  return JSON.parse(document?.get('entries') ?? '{}');
}

/** One string, because a map of this size would exceed Firestore's limit of fields. */
export function serializeManifest(manifest: Manifest): {entries: string} {
  return {entries: JSON.stringify(manifest)};
}
