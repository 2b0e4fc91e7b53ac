import sortBy from 'lodash/sortBy';
import type {FilePath, FileSystem} from '../device/fileServices';
import {getCacheDirectory} from '../session/accountDirectories';

// The cache holds only audio that the server also has.
const MAX_CACHE_BYTE_COUNT = 300 * 1024 * 1024;

function getAudioDirectory(ownerId: string): FilePath {
  return `${getCacheDirectory(ownerId)}/audio`;
}

export function getCachedAudioPath(ownerId: string, fileName: string): FilePath {
  return `${getAudioDirectory(ownerId)}/${fileName}`;
}

async function listCachedPaths(
  files: FileSystem,
  ownerId: string,
  interactionId: string,
): Promise<FilePath[]> {
  const entries = await files.listFiles(getAudioDirectory(ownerId));
  return entries
    .filter(({name}) => name.startsWith(interactionId))
    .map(({name}) => getCachedAudioPath(ownerId, name));
}

export async function findCachedAudio(
  files: FileSystem,
  ownerId: string,
  interactionId: string,
): Promise<FilePath | null> {
  return (await listCachedPaths(files, ownerId, interactionId))[0] ?? null;
}

export async function deleteCachedAudio(
  files: FileSystem,
  ownerId: string,
  interactionId: string,
): Promise<void> {
  for (const path of await listCachedPaths(files, ownerId, interactionId)) {
    await files.deletePath(path);
  }
}

/** Deletes the oldest files beyond `MAX_CACHE_BYTE_COUNT`. */
export async function trimAudioCache(files: FileSystem, ownerId: string): Promise<void> {
  const entries = await files.listFiles(getAudioDirectory(ownerId));
  let totalByteCount = 0;
  for (const {name, byteCount} of sortBy(entries, entry => -entry.modifiedAt)) {
    totalByteCount += byteCount;
    if (totalByteCount > MAX_CACHE_BYTE_COUNT) {
      await files.deletePath(getCachedAudioPath(ownerId, name));
    }
  }
}
