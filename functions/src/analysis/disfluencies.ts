import type {Language} from './languages/types';
import {isCapitalized} from './tokens';

const MAX_REPEAT_WORD_COUNT = 4;
const SHORT_LOWERCASE_WORD = /^(?:[a-z]{1,2}|[b-df-hj-np-tv-xz]{3})$/;
const SOUND_ANNOTATION = /\[[^\][]{0,40}\]|[♪♫]/g;

function getComparisonKey(words: string[]): string {
  return words.join(' ').toLowerCase().replace(/,$/, '');
}

/** Returns how many words from `index` on are said again right after. */
function countRepeatedWords(words: string[], index: number, language: Language): number {
  for (let count = MAX_REPEAT_WORD_COUNT; count > 0; count--) {
    const key = getComparisonKey(words.slice(index, index + count));
    const nextWords = words.slice(index + count, index + 2 * count);
    if (key === getComparisonKey(nextWords)) {
      const isDoubledName =
        count === 1 && isCapitalized(nextWords[0]) && !language.stopwords.has(key);
      const isDeliberate =
        isDoubledName || /\d/.test(key) || language.repeatableWords.matchesWhole(key);
      return isDeliberate ? 0 : count;
    }
  }
  return 0;
}

/** Recognizes an abandoned word: "pro- proposal", "th the". */
function isWordFragment(word: string, nextWord: string, language: Language): boolean {
  const fragment = word.replace(/-$/, '').toLowerCase();
  if (!/^\p{L}+$/u.test(fragment) || !nextWord.toLowerCase().startsWith(fragment)) {
    return false;
  }
  const isNonWord =
    language.grammar !== null && SHORT_LOWERCASE_WORD.test(word) && !language.stopwords.has(word);
  return word.endsWith('-') || isNonWord;
}

/** Removes hesitations, abandoned words and immediate repeats. */
export function removeDisfluencies(text: string, language: Language): string {
  const words = language.fillers.removeAll(text.replace(SOUND_ANNOTATION, '')).split(' ');
  const fluentWords: string[] = [];
  let index = 0;
  while (index < words.length) {
    const repeatedCount = countRepeatedWords(words, index, language);
    if (repeatedCount === 0 && !isWordFragment(words[index], words[index + 1] ?? '', language)) {
      fluentWords.push(words[index]);
    }
    index += Math.max(1, repeatedCount);
  }
  return fluentWords.join(' ');
}
