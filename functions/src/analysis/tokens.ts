import memoize from 'lodash/memoize';
import type {Language} from './languages/types';

export interface Token {
  text: string;
  lowerText: string;
  /** The offset in the tokenized text. */
  index: number;
  /** Whether the word can say something about the topic. */
  isContent: boolean;
}

/** An elided article or pronoun, as in "l'offre", is a word of its own. */
const WORD =
  /(?:[cdjlmnst]|qu|[dn]ell|[ds]?[au]ll|un)'(?=\p{L})|[\p{L}\p{N}][\p{L}\p{M}\p{N}_]*(?:(?:['&-]|[.,:](?=\d))[\p{L}\p{M}\p{N}]+)*/giu;

const getSegmenter = memoize((code: string) => new Intl.Segmenter(code, {granularity: 'word'}));

function findWords(text: string, language: Language): {segment: string; index: number}[] {
  return language.wordSeparator
    ? [...text.matchAll(WORD)].map(match => ({segment: match[0], index: match.index}))
    : [...getSegmenter(language.code).segment(text)].filter(({isWordLike}) => isWordLike);
}

export function tokenizeText(text: string, language: Language): Token[] {
  return findWords(text, language).map(({segment, index}) => {
    const lowerText = segment.toLowerCase();
    const isFragment = /^(?:[a-zа-я]|\p{Script=Hiragana}+|.*')$/u.test(lowerText);
    return {
      text: segment,
      lowerText,
      index,
      isContent: !isFragment && !language.stopwords.has(lowerText),
    };
  });
}

/** Returns the distinct stems of the content words. */
export function listStems(tokens: Token[], language: Language): string[] {
  const contentTokens = tokens.filter(({isContent}) => isContent);
  return [...new Set(contentTokens.map(({lowerText}) => language.stemWord(lowerText)))];
}

export function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

/** Cuts `text` before each of the ascending `indexes`. */
export function splitAtIndexes(text: string, indexes: number[]): string[] {
  return [0, ...indexes]
    .map((start, position) => text.slice(start, indexes[position]))
    .filter(Boolean);
}
