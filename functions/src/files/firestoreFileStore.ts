import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';
import {getRecordPath} from '../../../core/records/collections';
import {assertAccountActive, getDeletionMarkerRef} from '../platform/deletionMarker';
import {type FileKey, FILES, type FileStore, type StoredFile} from './fileStore';

export function createFirestoreFileStore(firestore: Firestore): FileStore {
  function getFileRef({ownerId, fileId}: FileKey): DocumentReference {
    return firestore.doc(getRecordPath(ownerId, FILES, fileId));
  }

  function getChunksRef(key: FileKey): CollectionReference {
    return getFileRef(key).collection('chunks');
  }

  return {
    async getFile(key) {
      const snapshot = await getFileRef(key).get();
      return snapshot.data() as StoredFile | undefined;
    },
    async createFile(key, descriptor, expiresAt) {
      const file: StoredFile = {...descriptor, expiresAt, isVerified: false, isRetained: false};
      await firestore.recursiveDelete(getChunksRef(key));
      await firestore.runTransaction(async transaction => {
        assertAccountActive(await transaction.get(getDeletionMarkerRef(firestore, key.ownerId)));
        transaction.set(getFileRef(key), file);
      });
    },
    async markVerified(key) {
      await getFileRef(key).update({isVerified: true});
    },
    async retainFile(key) {
      await getFileRef(key).update({isRetained: true, expiresAt: null});
    },
    deleteFile: key => firestore.recursiveDelete(getFileRef(key)),
    async listChunkIndexes(key) {
      const snapshot = await getChunksRef(key).select().get();
      return snapshot.docs.map(document => Number(document.id));
    },
    async writeChunk(key, chunkIndex, bytes) {
      // The update fails when the file has been deleted, so no chunk outlives its file.
      await firestore
        .batch()
        .update(getFileRef(key), {lastChunkIndex: chunkIndex})
        .set(getChunksRef(key).doc(String(chunkIndex)), {bytes})
        .commit();
    },
    async readChunk(key, chunkIndex) {
      const snapshot = await getChunksRef(key).doc(String(chunkIndex)).get();
      return snapshot.get('bytes');
    },
  };
}
