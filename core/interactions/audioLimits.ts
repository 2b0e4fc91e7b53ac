import {HOUR_MS} from '../time/durations';

export const MAX_AUDIO_BYTE_COUNT = 200 * 1024 * 1024;
export const MAX_AUDIO_DURATION_MS = 3 * HOUR_MS;

const AUDIO_EXTENSIONS = ['m4a', 'aac', 'mp3', 'wav', 'ogg', 'oga', 'opus', 'webm', 'flac', 'amr'];
const AUDIO_MIME_TYPE = /^audio\/(x-)?(mp4|m4a|aac|mpeg|mp3|wave?|ogg|opus|webm|flac|amr)\b/i;

export interface AudioFileInfo {
  name: string;
  mimeType: string | null;
  byteCount: number;
}

/** Returns the lower-case extension of `fileName`, or '' when it has none. */
export function getFileExtension(fileName: string): string {
  return /\.([a-z0-9]{1,5})$/i.exec(fileName)?.[1].toLowerCase() ?? '';
}

/** Checks what is known without decoding. The server checks the content and the duration. */
export function isSupportedAudioFile({name, mimeType, byteCount}: AudioFileInfo): boolean {
  const hasAudioType =
    AUDIO_EXTENSIONS.includes(getFileExtension(name)) || AUDIO_MIME_TYPE.test(mimeType ?? '');
  return hasAudioType && byteCount > 0 && byteCount <= MAX_AUDIO_BYTE_COUNT;
}
