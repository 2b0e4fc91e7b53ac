export const NOTE_FILE_EXTENSIONS = ['vtt', 'srt', 'txt', 'md'];
export const MAX_NOTE_BYTE_COUNT = 2 * 1024 * 1024;
/** Stays within `MAX_NOTE_BYTE_COUNT` at three UTF-8 bytes for each UTF-16 code unit. */
export const MAX_NOTE_TEXT_LENGTH = 500_000;
