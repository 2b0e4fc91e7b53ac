import {CHUNK_BYTE_COUNT, getChunkByteCount, getChunkCount} from '../../core/files/chunks';
import type {FilePath, FileSystem} from '../device/fileServices';
import type {ApiClient} from './apiClient';

export interface TransferServices {
  api: ApiClient;
  files: FileSystem;
}

/** Receives the transferred fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Uploads the chunks that the server lacks, one at a time, and has the server verify the file. */
export async function uploadFile(
  {api, files}: TransferServices,
  fileId: string,
  path: FilePath,
  onProgress?: ProgressListener,
): Promise<void> {
  const byteCount = await files.getByteCount(path);
  const sha256 = await files.computeSha256(path);
  const {missingChunkIndexes} = await api.request<{missingChunkIndexes: number[]}>(
    'PUT',
    `/uploads/${fileId}`,
    {byteCount, sha256},
  );
  for (const chunkIndex of missingChunkIndexes) {
    onProgress?.(chunkIndex / getChunkCount(byteCount));
    const base64 = await files.readBase64(
      path,
      chunkIndex * CHUNK_BYTE_COUNT,
      getChunkByteCount(byteCount, chunkIndex),
    );
    await api.request('PUT', `/uploads/${fileId}/chunks/${chunkIndex}`, {base64});
  }
  onProgress?.(1);
  await api.request('POST', `/uploads/${fileId}/complete`);
}

/** Downloads an interaction's playable audio. A file appears at `path` only when it is complete. */
export async function downloadAudio(
  {api, files}: TransferServices,
  interactionId: string,
  path: FilePath,
): Promise<void> {
  const partialPath: FilePath = `${path}.${Date.now()}.partial`;
  try {
    for (let chunkIndex = 0, chunkCount = 1; chunkIndex < chunkCount; chunkIndex++) {
      const chunk = await api.request<{chunkCount: number; base64: string}>(
        'GET',
        `/interactions/${interactionId}/audio/${chunkIndex}`,
      );
      await files.appendBase64(partialPath, chunk.base64);
      chunkCount = chunk.chunkCount;
    }
    await files.moveFile(partialPath, path);
  } finally {
    await files.deletePath(partialPath);
  }
}
