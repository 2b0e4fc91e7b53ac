import mean from 'lodash/mean';
import memoize from 'lodash/memoize';
import {normalizeText} from '../../../../core/text/normalizeText';
import {chooseLanguage} from '../../analysis/detectLanguage';
import {getLanguage} from '../../analysis/languages/getLanguage';
import {splitWords} from './words';

const LANGUAGE_SAMPLE_COUNT = 50;
/** BM25's `k1`. It is low because one mention in a short description says nearly all. */
const SATURATION = 0.2;
/** BM25's `b`. */
const LENGTH_NORMALIZATION = 0.6;
/** The weight that is left to a word which every text has. */
const MIN_RARITY = 0.3;

export interface TextIndex {
  getStem(word: string): string;
  /** Returns, by index, how strongly each text with `word` is about it, from 0 to 1. */
  findWord(word: string): Map<number, number>;
}

/** Indexes `texts` with the stemmer of the one of `languageCodes` that they are written in. */
export function createTextIndex(texts: string[], languageCodes: string[]): TextIndex {
  const sample = texts.slice(0, LANGUAGE_SAMPLE_COUNT).join(' ');
  const {stemWord, stopwords} = getLanguage(chooseLanguage(sample, languageCodes));
  const getStem = memoize((word: string) => {
    const lowerWord = word.toLowerCase();
    // `IT` must not match `it`.
    const isAcronym = word.length > 1 && word === word.toUpperCase() && stopwords.has(lowerWord);
    return isAcronym ? word : normalizeText(stemWord(lowerWord));
  });

  const countsByStem = new Map<string, Map<number, number>>();
  const wordCounts = texts.map((text, textIndex) => {
    const words = splitWords(text);
    for (const word of words) {
      const stem = getStem(word.text);
      const counts = countsByStem.get(stem) ?? new Map<number, number>();
      countsByStem.set(stem, counts.set(textIndex, (counts.get(textIndex) ?? 0) + 1));
    }
    return words.length;
  });
  const meanWordCount = mean(wordCounts);

  const findStem = memoize((stem: string) => {
    const counts = [...(countsByStem.get(stem) ?? [])];
    const rarity = 1 - (1 - MIN_RARITY) * Math.sqrt((counts.length - 1) / texts.length);
    return new Map(
      counts.map(([textIndex, count]) => {
        const relativeLength = wordCounts[textIndex] / meanWordCount;
        const lengthFactor = 1 - LENGTH_NORMALIZATION + LENGTH_NORMALIZATION * relativeLength;
        return [textIndex, (rarity * count) / (count + SATURATION * lengthFactor)];
      }),
    );
  });

  return {getStem, findWord: word => findStem(getStem(word))};
}
