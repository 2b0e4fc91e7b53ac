import {getLanguage} from '../../analysis/languages/getLanguage';
import {type Token, tokenizeText} from '../../analysis/tokens';

const UNSPACED_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]/u;
const ACRONYM = /^\p{Lu}{2,}$/u;

/** Splits `AI-powered` but not `e-commerce`. Each token's `index` is valid in `text`. */
export function splitWords(text: string): Token[] {
  const plainText = text.replace(/’/g, "'").replace(/(?<=\S\S)-/g, ' ');
  // A list can mix scripts, and the language only selects how word boundaries are found.
  return tokenizeText(plainText, getLanguage(UNSPACED_SCRIPT.test(text) ? 'ja' : 'en'));
}

/** Returns the runs of adjacent content words: `seed round` in `for our seed round`. */
export function splitPhrases(text: string, isIgnoredWord: (word: string) => boolean): string[] {
  const hasLowerCase = /\p{Ll}/u.test(text);
  const ranges: {start: number; end: number}[] = [];
  for (const {text: word, lowerText, index, isContent} of splitWords(text)) {
    // `IT` and `AI` are stopwords in lower case.
    if ((isContent && !isIgnoredWord(lowerText)) || (hasLowerCase && ACRONYM.test(word))) {
      const lastRange = ranges.at(-1);
      if (lastRange && /^[ -]?$/.test(text.slice(lastRange.end, index))) {
        lastRange.end = index + word.length;
      } else {
        ranges.push({start: index, end: index + word.length});
      }
    }
  }
  return ranges.map(({start, end}) => text.slice(start, end));
}
