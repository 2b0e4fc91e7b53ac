import type {FileDescriptor} from '../../../core/files/chunks';

export const FILES = 'files';

export interface FileKey {
  ownerId: string;
  fileId: string;
}

export interface StoredFile extends FileDescriptor {
  /** Whether all chunks match `byteCount` and `sha256`. A verified file is immutable. */
  isVerified: boolean;
  /** When the file is deleted unless a record has retained it. */
  expiresAt: number | null;
  isRetained: boolean;
}

/** Stores audio and other uploads as numbered chunks. */
export interface FileStore {
  getFile(key: FileKey): Promise<StoredFile | undefined>;
  /** Creates an empty file, replacing any file with that key. */
  createFile(key: FileKey, descriptor: FileDescriptor, expiresAt: number): Promise<void>;
  markVerified(key: FileKey): Promise<void>;
  /** Cancels the expiry of the file. */
  retainFile(key: FileKey): Promise<void>;
  deleteFile(key: FileKey): Promise<void>;
  listChunkIndexes(key: FileKey): Promise<number[]>;
  writeChunk(key: FileKey, chunkIndex: number, bytes: Buffer): Promise<void>;
  readChunk(key: FileKey, chunkIndex: number): Promise<Buffer | undefined>;
}
