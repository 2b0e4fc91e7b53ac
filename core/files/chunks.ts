/** A chunk fits one Firestore document. A multiple of 3, so base64 chunks need no padding. */
export const CHUNK_BYTE_COUNT = 999_999;

export interface FileDescriptor {
  byteCount: number;
  /** Lower-case hexadecimal digest of the whole file. */
  sha256: string;
}

export function getChunkCount(byteCount: number): number {
  return Math.ceil(byteCount / CHUNK_BYTE_COUNT);
}

export function getChunkByteCount(fileByteCount: number, chunkIndex: number): number {
  return Math.min(CHUNK_BYTE_COUNT, fileByteCount - chunkIndex * CHUNK_BYTE_COUNT);
}
