import {normalizeText} from '../text/normalizeText';

/** Scripts in which a word can start anywhere, so that each character is a token of its own. */
const UNSEGMENTED_RANGES = [
  '\\u0E01-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF', // Thai, Lao, Myanmar, Khmer
  '\\u1100-\\u115F\\u3131-\\u318E\\uAC00-\\uD7A3', // Hangul
  '\\u3041-\\u3096\\u30A1-\\u30FA\\u30FC\\uFF66-\\uFF9D', // Kana
  '\\u3005-\\u3007\\u3400-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{323AF}', // Han
].join('');
/** Combining marks, the rest of a decomposed Hangul syllable, and half-width voicing marks. */
const CONTINUATION_RANGES = '\\p{M}\\u1160-\\u11FF\\uFF9E\\uFF9F';

const UNSEGMENTED_PATTERN = new RegExp(`[${UNSEGMENTED_RANGES}]`, 'u');
export const TOKEN_PATTERN = new RegExp(
  `[${UNSEGMENTED_RANGES}][${CONTINUATION_RANGES}]*` +
    `|(?:(?![${UNSEGMENTED_RANGES}])[\\p{L}\\p{N}]\\p{M}*)+`,
  'gu',
);

/** Hebrew and Arabic vowel marks, which most writers omit. */
const OPTIONAL_MARK_PATTERN = /[\u0591-\u05C7]|[\u064B-\u065F]/g;

export function foldText(text: string): string {
  return normalizeText(text).replace(OPTIONAL_MARK_PATTERN, '').replace(/ς/g, 'σ');
}

/**
 * Returns the folded tokens of `text`, each between spaces: `Zoë's 東京` becomes ` zoe s 東 京 `.
 * In this form a prefix, a whole word and a phrase are all plain substrings.
 */
export function buildTokenText(text: string): string {
  return ` ${foldText((text.match(TOKEN_PATTERN) ?? []).join(' '))} `;
}

export function splitTokens(text: string): string[] {
  return buildTokenText(text).split(' ').filter(Boolean);
}

export function isUnsegmentedToken(token: string): boolean {
  return UNSEGMENTED_PATTERN.test(token);
}
