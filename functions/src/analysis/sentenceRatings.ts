import type {Sentence} from './sentences';
import {isCapitalized} from './tokens';

/** A sentence of fewer words is seldom a complete statement. */
const MIN_STATEMENT_WORD_COUNT = 5;
const SHORT_POINT_WORD_COUNT = 24;
/** How strongly the share of noun markers, less that of vague words, changes a rating. */
const CONCRETENESS_WEIGHT = 3.5;

type Factor = [applies: boolean, factor: number];

function multiplyFactors(factors: Factor[]): number {
  return factors.reduce((product, [applies, factor]) => (applies ? product * factor : product), 1);
}

function mentionsDate({text, language}: Sentence): boolean {
  const dates = language.grammar?.dates;
  const patterns = dates
    ? [...dates.weekdays, dates.relativeDays.nextWeek, dates.relativeDays.nextMonth]
    : [];
  return [language.anyMonth, ...patterns].some(pattern => pattern.occursIn(text));
}

function mentionsNumber({text, language}: Sentence): boolean {
  // The word for 1 is also an article or a pronoun in most languages.
  const numberWords = language.grammar?.dates.numbers.slice(1) ?? [];
  return /\d/.test(text) || numberWords.some(pattern => pattern.occursIn(text));
}

/** Above 1 for a decision, personal news, a number or a date. */
export function rateNewsValue(sentence: Sentence): number {
  return multiplyFactors([
    [sentence.language.newsWords.occursIn(sentence.text), 2.2],
    [mentionsNumber(sentence), 1.2],
    [mentionsDate(sentence), 1.4],
  ]);
}

/** Higher for a short, complete statement that can be understood out of context. */
export function rateReadability({text, quote, tokens, language}: Sentence): number {
  const markerCount = tokens.filter(token => language.nounMarkers?.matchesWhole(token.text)).length;
  const concreteness =
    (markerCount - language.vagueWords.findAll(text).length) /
    Math.max(tokens.length, MIN_STATEMENT_WORD_COUNT);
  return (
    Math.exp(CONCRETENESS_WEIGHT * concreteness) *
    multiplyFactors([
      [tokens.slice(1).some(token => token.isContent && isCapitalized(token.text)), 1.4],
      [language.intentWords.occursIn(text), 1.6],
      [language.danglingWords.matchesEnd(text), 0.5],
      [!isCapitalized(quote), 0.85],
      [tokens.length < MIN_STATEMENT_WORD_COUNT, 0.3],
      [tokens.length > SHORT_POINT_WORD_COUNT, SHORT_POINT_WORD_COUNT / tokens.length],
    ])
  );
}
