import {createHash} from 'node:crypto';
import range from 'lodash/range';
import {pMapIterable} from 'p-map';
import {CHUNK_BYTE_COUNT, getChunkCount} from '../../../core/files/chunks';
import {DAY_MS} from '../../../core/time/durations';
import type {PlatformServices} from '../platform/featureModule';
import type {FileKey, FileStore} from './fileStore';

export const UNRETAINED_FILE_LIFETIME_MS = 7 * DAY_MS;
const READ_CONCURRENCY = 4;

/** Yields the content of a stored file in order, holding only a few chunks in memory. */
export async function* streamFile(fileStore: FileStore, key: FileKey): AsyncGenerator<Buffer> {
  const file = await fileStore.getFile(key);
  if (!file) {
    throw new Error(`File ${key.fileId} does not exist.`);
  }
  async function readChunk(chunkIndex: number): Promise<Buffer> {
    const bytes = await fileStore.readChunk(key, chunkIndex);
    if (!bytes) {
      throw new Error(`File ${key.fileId} has no chunk at index ${chunkIndex}.`);
    }
    return bytes;
  }
  yield* pMapIterable(range(getChunkCount(file.byteCount)), readChunk, {
    concurrency: READ_CONCURRENCY,
  });
}

/** Stores `bytes` as a verified file, which expires unless it is retained. */
export async function saveFile(
  {fileStore, getNow}: Pick<PlatformServices, 'fileStore' | 'getNow'>,
  key: FileKey,
  bytes: Buffer,
): Promise<void> {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const storedFile = await fileStore.getFile(key);
  if (storedFile?.isVerified && storedFile.sha256 === sha256) {
    return;
  }
  await fileStore.createFile(
    key,
    {byteCount: bytes.length, sha256},
    getNow() + UNRETAINED_FILE_LIFETIME_MS,
  );
  for (const chunkIndex of range(getChunkCount(bytes.length))) {
    const offset = chunkIndex * CHUNK_BYTE_COUNT;
    await fileStore.writeChunk(key, chunkIndex, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  await fileStore.markVerified(key);
}
