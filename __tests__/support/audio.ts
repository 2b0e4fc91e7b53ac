import {BYTES_PER_MS, encodeWav} from '../../functions/src/interactions/audio/pcm';

const SQUARE_WAVE = Buffer.from(
  new Int16Array([...Array(20).fill(8000), ...Array(20).fill(-8000)]).buffer,
);

/** Returns a WAV file of a tone, which counts as audible, followed by silence. */
export function buildWav({toneMs = 0, silenceMs = 0}) {
  return encodeWav(
    Buffer.concat([
      Buffer.alloc(toneMs * BYTES_PER_MS, SQUARE_WAVE),
      Buffer.alloc(silenceMs * BYTES_PER_MS),
    ]),
  );
}
