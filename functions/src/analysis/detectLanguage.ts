import {detect} from 'tinyld';
import {SPOKEN_LANGUAGES} from '../../../core/interactions/languages';

const SAMPLE_LENGTH = 2000;
/** Below this length, detection is reliable only among a few candidates. */
const MIN_OPEN_DETECTION_LENGTH = 60;
const ALL_CODES = SPOKEN_LANGUAGES.map(({code}) => code);

/** Returns the most likely of `candidateCodes`, or the first one when `text` gives no evidence. */
export function chooseLanguage(text: string, candidateCodes: string[]): string {
  const code = detect(text.slice(0, SAMPLE_LENGTH), {only: candidateCodes});
  return candidateCodes.includes(code) ? code : candidateCodes[0];
}

/** Returns the ISO 639-1 code of `text`. A short text is taken to be in one of `preferredCodes`. */
export function detectLanguage(text: string, preferredCodes: string[] = []): string {
  const isShort = text.length < MIN_OPEN_DETECTION_LENGTH;
  return chooseLanguage(text, isShort && preferredCodes.length > 0 ? preferredCodes : ALL_CODES);
}
