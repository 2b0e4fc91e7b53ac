import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';
import {MAX_AUDIO_DURATION_MS} from '../../../../core/interactions/audioLimits';
import {SECOND_MS} from '../../../../core/time/durations';
import {PipelineError} from '../pipeline/pipelineError';
import {SAMPLE_RATE} from './pcm';

/** The recorder stops shortly after the limit, so the server tolerates a few seconds more. */
export const MAX_DECODED_DURATION_MS = MAX_AUDIO_DURATION_MS + 10 * SECOND_MS;

/** Excludes playlist formats, through which an upload could make ffmpeg read other files. */
const ALLOWED_FORMATS = 'aac,amr,flac,matroska,mov,mp3,ogg,wav';

export interface AudioFormat {
  container: string;
  codec: string;
}

function buildInputArguments(inputPath: string): string[] {
  return [
    '-nostdin',
    '-hide_banner',
    '-format_whitelist',
    ALLOWED_FORMATS,
    '-i',
    inputPath,
    '-map',
    '0:a:0',
  ];
}

export async function probeAudio(ffmpegPath: string, inputPath: string): Promise<AudioFormat> {
  try {
    const {stderr} = await promisify(execFile)(ffmpegPath, [
      ...buildInputArguments(inputPath),
      ...['-t', '0', '-f', 'null', '-'],
    ]);
    return {
      container: /^Input #0, (\w+)/m.exec(stderr)?.[1] ?? '',
      codec: /Stream #0.*?: Audio: (\w+)/.exec(stderr)?.[1] ?? '',
    };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      throw new PipelineError('decoder_missing', `FFMPEG_PATH "${ffmpegPath}" does not exist.`);
    }
    throw new PipelineError('unsupported_audio', 'ffmpeg found no supported audio stream.');
  }
}

/** Streams the file as PCM. Decoding stops one second after `MAX_DECODED_DURATION_MS`. */
export async function* decodeAudio(ffmpegPath: string, inputPath: string): AsyncGenerator<Buffer> {
  const ffmpeg = spawn(
    ffmpegPath,
    [
      ...buildInputArguments(inputPath),
      ...['-t', String(MAX_DECODED_DURATION_MS / SECOND_MS + 1)],
      ...['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', '-flush_packets', '0', '-'],
    ],
    {stdio: ['ignore', 'pipe', 'ignore']},
  );
  try {
    await once(ffmpeg, 'spawn');
    const closed = once(ffmpeg, 'close');
    yield* ffmpeg.stdout;
    const [exitCode, signal] = await closed;
    if (signal) {
      throw new Error(`ffmpeg was terminated by ${signal}.`);
    }
    if (exitCode !== 0) {
      throw new PipelineError('unsupported_audio', `ffmpeg exited with code ${exitCode}.`);
    }
  } finally {
    ffmpeg.kill();
  }
}

/** Writes mono AAC at 32 kb/s, in the container that the extension of `outputPath` selects. */
export async function encodeAac(
  ffmpegPath: string,
  inputPath: string,
  outputPath: string,
): Promise<void> {
  await promisify(execFile)(ffmpegPath, [
    ...['-loglevel', 'fatal'],
    ...buildInputArguments(inputPath),
    ...['-ac', '1', '-ar', '22050', '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '32k', outputPath],
  ]);
}
