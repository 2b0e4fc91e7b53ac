import type {Auth} from 'firebase/auth';
import {
  collection,
  doc,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';
import {getCollectionPath} from '../../core/records/collections';
import type {RemoteDatabase} from './backend';
import {requireSignedInUser} from './firebaseAuth';
import {commitOperation, getReceiptPath} from './firestoreCommit';
import {startFirstRead} from './firestoreFirstRead';
import {listenToCollection, listenToUser} from './firestoreListeners';

export function createFirestoreDatabase(
  auth: Auth,
  firestore: Firestore,
  ownerId: string,
): RemoteDatabase {
  return {
    listen(name, afterVersion, observer) {
      if (name === 'users') {
        return listenToUser(firestore, ownerId, observer);
      }
      const path = getCollectionPath(ownerId, name);
      return afterVersion === undefined
        ? startFirstRead(firestore, path, observer)
        : listenToCollection(firestore, path, afterVersion, observer);
    },
    async commit(operationId, writes) {
      await requireSignedInUser(auth, ownerId);
      await commitOperation(firestore, ownerId, operationId, writes);
    },
    // All listeners of one client advance together, so the receipt arrives with its changes.
    watchReceipt: (operationId, onDelivered, onError) =>
      onSnapshot(
        doc(firestore, getReceiptPath(ownerId, operationId)),
        snapshot => snapshot.exists() && onDelivered(),
        onError,
      ),
    async readDocument<Data>(path: string) {
      const snapshot = await getDocFromServer(doc(firestore, path));
      return snapshot.data() as Data | undefined;
    },
    async readCollection<Data>(path: string) {
      const snapshot = await getDocsFromServer(collection(firestore, path));
      return snapshot.docs.map(document => document.data() as Data);
    },
  };
}
