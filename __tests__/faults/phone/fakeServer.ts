import type {VersionedDocument} from '../../../app/services/backend';
import {planOperation} from '../../../app/sync/planOperation';
import {getCollectionPath, getRecordPath} from '../../../core/records/collections';
import type {Write} from '../../../core/records/writes';
import type {FileStore} from '../../../functions/src/files/fileStore';
import {
  completeUpload,
  requireVerifiedFile,
  saveChunk,
  startUpload,
} from '../../../functions/src/files/uploads';
import {HttpError} from '../../../functions/src/platform/http';

function createFakeFileStore(files: Map<string, object>): Omit<FileStore, 'retainFile'> {
  return {
    getFile: async ({fileId}) => files.get(fileId),
    createFile: async ({fileId}, descriptor) => files.set(fileId, {...descriptor, chunks: []}),
    markVerified: async ({fileId}) => (files.get(fileId).isVerified = true),
    deleteFile: async ({fileId}) => files.delete(fileId),
    listChunkIndexes: async ({fileId}) => Object.keys(files.get(fileId).chunks).map(Number),
    writeChunk: async ({fileId}, index, bytes) => (files.get(fileId).chunks[index] = bytes),
    readChunk: async ({fileId}, index) => files.get(fileId).chunks[index],
  };
}

/**
 * One account's documents and files. They are in memory because the emulators cannot run on virtual
 * time. Commits and uploads go through the production functions.
 */
export class FakeServer {
  readonly changeListeners = new Set<() => void>();
  readonly receipts = new Set<string>();
  readonly files = new Map<string, {chunks: Buffer[]}>();
  private readonly fileStore = createFakeFileStore(this.files);
  private readonly documents = new Map<string, VersionedDocument>();
  version = 0;

  constructor(readonly ownerId: string) {}

  listDocuments(collection: string) {
    const prefix = `${getCollectionPath(this.ownerId, collection)}/`;
    return [...this.documents].flatMap(([path, document]) =>
      path.startsWith(prefix) ? document : [],
    );
  }

  listRecords(collection: string) {
    return this.listDocuments(collection).map(({data}) => data);
  }

  getRecord(collection: string, id: string) {
    return this.documents.get(getRecordPath(this.ownerId, collection, id))?.data;
  }

  readFile(fileId: string) {
    return Buffer.concat(this.files.get(fileId)?.chunks ?? []).toString();
  }

  async commit(operationId: string, writes: Write[]) {
    if (this.receipts.has(operationId)) {
      return;
    }
    const readRecord = async (path: string) => this.documents.get(path)?.data;
    this.applyMutations(await planOperation(this.ownerId, writes, readRecord));
    this.receipts.add(operationId);
  }

  async handleRequest(path: string, body: object) {
    const [, , fileId, action, chunkIndex] = path.split('/');
    const key = {ownerId: this.ownerId, fileId};
    switch (action) {
      case 'chunks':
        return saveChunk(
          this.fileStore,
          key,
          Number(chunkIndex),
          Buffer.from(body.base64, 'base64'),
        );
      case 'complete':
        return completeUpload(this.fileStore, key);
      case 'submit':
        await requireVerifiedFile(this.fileStore, key);
        return this.submitInteraction(fileId);
      default:
        return {missingChunkIndexes: await startUpload(this.fileStore, key, body, Date.now())};
    }
  }

  private submitInteraction(id: string) {
    if (this.getRecord('interactions', id)) {
      const path = getRecordPath(this.ownerId, 'interactions', id);
      this.applyMutations([{type: 'update', path, data: {status: 'queued'}}]);
    } else if (this.getRecord('tombstones', `interactions:${id}`)) {
      throw new HttpError(410, 'deleted', `Interaction ${id} has been deleted.`);
    } else {
      throw new HttpError(404, 'not_found', `Interaction ${id} does not exist.`);
    }
  }

  private applyMutations(mutations) {
    const version = ++this.version;
    for (const {type, path, data} of mutations) {
      if (type === 'delete') {
        this.documents.delete(path);
      } else {
        const storedData = type === 'update' ? this.documents.get(path).data : {};
        this.documents.set(path, {data: {...storedData, ...data}, version});
      }
    }
    this.changeListeners.forEach(listener => listener());
  }
}
