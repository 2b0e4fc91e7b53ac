import pick from 'lodash/pick';
import which from 'which';
import type {Settings} from '../../../functions/src/platform/settings';
import {getLoopbackUrl, PORTS} from '../../addresses';

export const POCKETSPHINX_COMMAND = 'pocketsphinx_continuous';

export function isInstalled(command: string): boolean {
  return which.sync(command, {nothrow: true}) !== null;
}

/** Uses the developer's `TRANSCRIPTION_URL`, or else PocketSphinx where it is installed. */
export function getTranscriptionSettings(): Settings {
  const pocketSphinxUrl = isInstalled(POCKETSPHINX_COMMAND)
    ? getLoopbackUrl(PORTS.transcription)
    : undefined;
  return {
    TRANSCRIPTION_URL: process.env.TRANSCRIPTION_URL ?? pocketSphinxUrl,
    ...pick(
      process.env,
      'TRANSCRIPTION_API_KEY',
      'TRANSCRIPTION_MODEL',
      'TRANSCRIPTION_CONCURRENCY',
      'FFMPEG_PATH',
    ),
  };
}

export function describeRecognizer(): string {
  const consequence = 'Recordings are kept and end as Failed, with Retry.';
  if (!isInstalled(process.env.FFMPEG_PATH ?? 'ffmpeg')) {
    return `ffmpeg is missing. ${consequence}`;
  }
  if (process.env.TRANSCRIPTION_URL) {
    return `The server at ${process.env.TRANSCRIPTION_URL}. Its model determines the quality.`;
  }
  return isInstalled(POCKETSPHINX_COMMAND)
    ? 'PocketSphinx: English only. It understands the spoken sample, but gets most words of a real conversation wrong. Set TRANSCRIPTION_URL to a Whisper server for real quality.'
    : `None: install PocketSphinx or set TRANSCRIPTION_URL. ${consequence}`;
}
