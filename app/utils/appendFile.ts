import {CHUNK_BYTE_COUNT} from '../../core/files/chunks';
import type {FilePath, FileSystem} from '../device/fileServices';

/** Appends the content of `sourcePath` to `targetPath`, holding one chunk in memory at a time. */
export async function appendFile(
  files: FileSystem,
  sourcePath: FilePath,
  targetPath: FilePath,
): Promise<void> {
  const byteCount = await files.getByteCount(sourcePath);
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const base64 = await files.readBase64(
      sourcePath,
      offset,
      Math.min(CHUNK_BYTE_COUNT, byteCount - offset),
    );
    await files.appendBase64(targetPath, base64);
  }
}
