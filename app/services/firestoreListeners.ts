import {
  collection,
  type DocumentData,
  type Firestore,
  onSnapshot,
  type Query,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import type {Unsubscribe} from '../device/systemServices';
import type {CollectionObserver, VersionedDocument} from './backend';

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

export function parseDocument({updatedAt, ...data}: DocumentData): VersionedDocument {
  const {seconds, nanoseconds} = updatedAt as Timestamp;
  return {
    data,
    version:
      seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / NANOSECONDS_PER_MICROSECOND),
  };
}

export function convertToTimestamp(version: number): Timestamp {
  return new Timestamp(
    Math.floor(version / MICROSECONDS_PER_SECOND),
    (version % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND,
  );
}

function listenToQuery(documentQuery: Query, observer: CollectionObserver): Unsubscribe {
  // A snapshot from the cache can be partial, so its changes wait for the next current one.
  const changedDocuments = new Map<string, VersionedDocument>();
  return onSnapshot(
    documentQuery,
    {includeMetadataChanges: true},
    snapshot => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') {
          changedDocuments.delete(change.doc.id);
        } else {
          changedDocuments.set(change.doc.id, parseDocument(change.doc.data()));
        }
      }
      if (snapshot.metadata.fromCache) {
        observer.onDisconnect();
      } else {
        observer.onCurrent([...changedDocuments.values()]);
        changedDocuments.clear();
      }
    },
    observer.onError,
  );
}

export function listenToCollection(
  firestore: Firestore,
  path: string,
  afterVersion: number,
  observer: CollectionObserver,
): Unsubscribe {
  return listenToQuery(
    query(collection(firestore, path), where('updatedAt', '>', convertToTimestamp(afterVersion))),
    observer,
  );
}

/** Uses a query: on the emulator, a listener to a missing document can miss its creation. */
export function listenToUser(
  firestore: Firestore,
  ownerId: string,
  observer: CollectionObserver,
): Unsubscribe {
  return listenToQuery(query(collection(firestore, 'users'), where('id', '==', ownerId)), observer);
}
