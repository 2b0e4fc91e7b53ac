import {createHash} from 'node:crypto';
import difference from 'lodash/difference';
import range from 'lodash/range';
import {type FileDescriptor, getChunkByteCount, getChunkCount} from '../../../core/files/chunks';
import {MAX_AUDIO_BYTE_COUNT} from '../../../core/interactions/audioLimits';
import {HttpError} from '../platform/http';
import {streamFile, UNRETAINED_FILE_LIFETIME_MS} from './fileContent';
import type {FileKey, FileStore, StoredFile} from './fileStore';

async function requireFile(fileStore: FileStore, key: FileKey): Promise<StoredFile> {
  const file = await fileStore.getFile(key);
  if (!file) {
    throw new HttpError(404, 'not_found', `Upload ${key.fileId} does not exist.`);
  }
  return file;
}

export async function requireVerifiedFile(fileStore: FileStore, key: FileKey): Promise<StoredFile> {
  const file = await requireFile(fileStore, key);
  if (!file.isVerified) {
    throw new HttpError(409, 'upload_incomplete', `Upload ${key.fileId} is not complete.`);
  }
  return file;
}

async function listMissingChunkIndexes(
  fileStore: FileStore,
  key: FileKey,
  byteCount: number,
): Promise<number[]> {
  return difference(range(getChunkCount(byteCount)), await fileStore.listChunkIndexes(key));
}

/** Starts or resumes an upload, and returns the indexes of the chunks that are still missing. */
export async function startUpload(
  fileStore: FileStore,
  key: FileKey,
  descriptor: FileDescriptor,
  now: number,
): Promise<number[]> {
  if (descriptor.byteCount > MAX_AUDIO_BYTE_COUNT) {
    throw new HttpError(
      413,
      'too_large',
      `Unsupported or too large: byteCount exceeds ${MAX_AUDIO_BYTE_COUNT}.`,
    );
  }
  const file = await fileStore.getFile(key);
  const isSameContent =
    file?.sha256 === descriptor.sha256 && file.byteCount === descriptor.byteCount;
  if (!isSameContent) {
    if (file?.isVerified) {
      throw new HttpError(409, 'upload_conflict', `Upload ${key.fileId} has another sha256.`);
    }
    await fileStore.createFile(key, descriptor, now + UNRETAINED_FILE_LIFETIME_MS);
  }
  return listMissingChunkIndexes(fileStore, key, descriptor.byteCount);
}

export async function saveChunk(
  fileStore: FileStore,
  key: FileKey,
  chunkIndex: number,
  bytes: Buffer,
): Promise<void> {
  const file = await requireFile(fileStore, key);
  if (
    chunkIndex >= getChunkCount(file.byteCount) ||
    bytes.length !== getChunkByteCount(file.byteCount, chunkIndex)
  ) {
    throw new HttpError(
      400,
      'invalid_request',
      `A chunk of ${bytes.length} bytes does not fit at index ${chunkIndex}.`,
    );
  }
  if (!file.isVerified) {
    await fileStore.writeChunk(key, chunkIndex, bytes);
  }
}

/** Verifies the upload. A corrupt upload is deleted, so that the client sends all of it again. */
export async function completeUpload(fileStore: FileStore, key: FileKey): Promise<void> {
  const file = await requireFile(fileStore, key);
  if (file.isVerified) {
    return;
  }
  const missingIndexes = await listMissingChunkIndexes(fileStore, key, file.byteCount);
  if (missingIndexes.length > 0) {
    throw new HttpError(
      409,
      'upload_incomplete',
      `The chunk at index ${missingIndexes[0]} is missing.`,
    );
  }
  const hash = createHash('sha256');
  for await (const bytes of streamFile(fileStore, key)) {
    hash.update(bytes);
  }
  if (hash.digest('hex') !== file.sha256) {
    await fileStore.deleteFile(key);
    throw new HttpError(409, 'checksum_mismatch', 'The uploaded chunks do not match sha256.');
  }
  await fileStore.markVerified(key);
}
