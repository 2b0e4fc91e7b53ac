import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import noop from 'lodash/noop';
import {PHOTO_SIZE} from '../../../core/contacts/photos';

const ALLOWED_FORMATS = 'gif,gif_pipe,jpeg_pipe,png_pipe,webp_pipe';
const MAX_PIXEL_COUNT = 25_000_000;

/** Returns the image of `dataUri` as a JPEG data URI of at most `PHOTO_SIZE` pixels a side. */
export async function scalePhoto(
  ffmpegPath: string,
  dataUri: string,
  signal: AbortSignal,
): Promise<string> {
  signal.throwIfAborted();
  const execution = promisify(execFile)(
    ffmpegPath,
    [
      ...['-loglevel', 'fatal', '-format_whitelist', ALLOWED_FORMATS],
      ...['-max_pixels', String(MAX_PIXEL_COUNT), '-i', '-', '-frames:v', '1'],
      ...['-vf', `scale=${PHOTO_SIZE}:${PHOTO_SIZE}:force_original_aspect_ratio=decrease`],
      ...['-q:v', '4', '-f', 'mjpeg', '-'],
    ],
    {encoding: 'base64', signal},
  );
  // When ffmpeg refuses the input it closes the pipe, and its exit code reports the failure.
  execution.child.stdin?.on('error', noop).end(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
  return `data:image/jpeg;base64,${(await execution).stdout}`;
}
