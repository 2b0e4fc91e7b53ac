/** Decoded audio is 16-bit little-endian mono PCM at this rate. */
export const SAMPLE_RATE = 16_000;
const SAMPLE_BYTE_COUNT = 2;
export const BYTES_PER_MS = (SAMPLE_RATE * SAMPLE_BYTE_COUNT) / 1000;

/** The duration that one level value covers. */
export const FRAME_MS = 100;

/** Regroups `source` into buffers of `getByteCount(index)` bytes. The last one may be shorter. */
export async function* rechunkStream(
  source: AsyncIterable<Buffer>,
  getByteCount: (index: number) => number,
): AsyncGenerator<Buffer> {
  let buffers: Buffer[] = [];
  let bufferedByteCount = 0;
  let index = 0;
  for await (const buffer of source) {
    buffers.push(buffer);
    bufferedByteCount += buffer.length;
    while (bufferedByteCount >= getByteCount(index)) {
      const byteCount = getByteCount(index++);
      const joined = buffers.length === 1 ? buffers[0] : Buffer.concat(buffers);
      yield joined.subarray(0, byteCount);
      buffers = [joined.subarray(byteCount)];
      bufferedByteCount -= byteCount;
    }
  }
  if (bufferedByteCount > 0) {
    yield Buffer.concat(buffers);
  }
}

function measureLevel(frame: Buffer): number {
  const view = new DataView(frame.buffer, frame.byteOffset, frame.length);
  let squareSum = 0;
  for (let offset = 0; offset + SAMPLE_BYTE_COUNT <= frame.length; offset += SAMPLE_BYTE_COUNT) {
    const sample = view.getInt16(offset, true);
    squareSum += sample * sample;
  }
  return Math.sqrt(squareSum / (frame.length / SAMPLE_BYTE_COUNT)) / 32768;
}

/** Returns the root mean square, from 0 to 1, of each `FRAME_MS` of `pcm`. */
export async function measureLevels(pcm: AsyncIterable<Buffer>): Promise<number[]> {
  const levels: number[] = [];
  for await (const frame of rechunkStream(pcm, () => FRAME_MS * BYTES_PER_MS)) {
    levels.push(measureLevel(frame));
  }
  return levels;
}

export function encodeWav(pcm: Buffer): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * SAMPLE_BYTE_COUNT, 28);
  header.writeUInt16LE(SAMPLE_BYTE_COUNT, 32);
  header.writeUInt16LE(SAMPLE_BYTE_COUNT * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}
