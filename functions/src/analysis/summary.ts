import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import type {Sentence} from './sentences';
import {isCapitalized} from './tokens';

const MAX_POINT_COUNT = 7;
const MAX_CANDIDATE_COUNT = 400;
const MIN_STEM_COUNT = 2;
const SHORT_POINT_WORD_COUNT = 24;
/** The share of its weight that a stem keeps once a point contains it. */
const COVERED_STEM_FACTOR = 0.25;
/** A sentence with a larger share of covered stems repeats the summary. */
const MAX_COVERED_SHARE = 0.7;
const NEARBY_POINT_FACTOR = 0.7;

interface Candidate {
  sentence: Sentence;
  salience: number;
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

/** Rates a sentence by its kind, whatever its topic. */
function computeSalience(sentence: Sentence, isAction: boolean): number {
  const {text, quote, tokens, language} = sentence;
  const factors: [applies: boolean, factor: number][] = [
    [language.newsWords.occursIn(text), 1.8],
    [mentionsNumber(sentence), 1.25],
    [mentionsDate(sentence), 1.25],
    [tokens.slice(1).some(token => token.isContent && isCapitalized(token.text)), 1.15],
    [/[?？؟]$/.test(text), 0.35],
    [language.pleasantries.occursIn(text), 0.35],
    [language.danglingWords.matchesEnd(text), 0.6],
    [!isCapitalized(quote), 0.85],
    [tokens.length > SHORT_POINT_WORD_COUNT, SHORT_POINT_WORD_COUNT / tokens.length],
    // The screen shows it as a task already.
    [isAction, 0.45],
  ];
  return factors.reduce((product, [applies, factor]) => (applies ? product * factor : product), 1);
}

/** A stem weighs more the more distinct sentences contain it. */
function computeStemWeights(sentences: Sentence[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const stem of sentences.flatMap(({stems}) => stems)) {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  return new Map([...counts].map(([stem, count]) => [stem, 1 + Math.log(count)]));
}

/** One point up to 35 words, which is a short voice note, and seven from 441 words. */
function getPointLimit(sentences: Sentence[]): number {
  const wordCount = sumBy(sentences, ({tokens}) => tokens.length);
  return clamp(Math.floor(Math.sqrt(wordCount) / 3), 1, MAX_POINT_COUNT);
}

function listInformativeSentences(sentences: Sentence[]): Sentence[] {
  const statements = sentences.filter(
    ({stems, text}) => stems.length >= MIN_STEM_COUNT && !/[?？؟]$/.test(text),
  );
  return statements.length > 0 ? statements : sentences.filter(({stems}) => stems.length > 0);
}

export function formatPoint({text, language}: Sentence): string {
  if (/[.!?…。！？؟।]["”»)]?$/.test(text)) {
    return upperFirst(text);
  }
  const statement = language.danglingWords.trimEnd(text).replace(/[\s,;:、，]+$/, '');
  return upperFirst(statement) + (language.wordSeparator ? '.' : '');
}

/**
 * Greedily picks the sentences that add the most uncovered topic weight, and returns them in
 * spoken order. `maxWordCount` replaces the limit on the number of points.
 */
export function selectSummarySentences(
  sentences: Sentence[],
  actionSentences: Set<Sentence>,
  maxWordCount?: number,
): Sentence[] {
  const weights = computeStemWeights(sentences);
  const pointLimit = maxWordCount === undefined ? getPointLimit(sentences) : Infinity;
  const selectedSentences: Sentence[] = [];
  const coveredStems = new Set<string>();
  let remainingWordCount = maxWordCount ?? Infinity;

  function computeScore({sentence: {stems, tokens, position}, salience}: Candidate): number {
    const weight = sumBy(
      stems,
      stem => (weights.get(stem) ?? 0) * (coveredStems.has(stem) ? COVERED_STEM_FACTOR : 1),
    );
    const isNearPoint = selectedSentences.some(
      point => Math.abs(point.position - position) < 0.5 / MAX_POINT_COUNT,
    );
    return (salience * weight * (isNearPoint ? NEARBY_POINT_FACTOR : 1)) / Math.sqrt(tokens.length);
  }

  function isEligible({sentence: {stems, tokens}}: Candidate): boolean {
    const coveredShare = stems.filter(stem => coveredStems.has(stem)).length / stems.length;
    return tokens.length <= remainingWordCount && coveredShare <= MAX_COVERED_SHARE;
  }

  const candidates = sortBy(
    listInformativeSentences(sentences).map(sentence => ({
      sentence,
      salience: computeSalience(sentence, actionSentences.has(sentence)),
    })),
    candidate => -computeScore(candidate),
  ).slice(0, MAX_CANDIDATE_COUNT);

  while (selectedSentences.length < pointLimit) {
    const sentence = maxBy(candidates.filter(isEligible), computeScore)?.sentence;
    if (!sentence) {
      break;
    }
    selectedSentences.push(sentence);
    sentence.stems.forEach(stem => coveredStems.add(stem));
    remainingWordCount -= sentence.tokens.length;
  }
  return sortBy(selectedSentences, 'position');
}
