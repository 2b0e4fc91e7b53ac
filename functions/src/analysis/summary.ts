import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import {rateNewsValue, rateReadability} from './sentenceRatings';
import type {Sentence} from './sentences';

const MAX_POINT_COUNT = 7;
const MAX_CANDIDATE_COUNT = 400;
/** People say up to this many words in ten seconds. */
const SINGLE_POINT_WORD_COUNT = 32;
const MEAN_POINT_WORD_COUNT = 12;
/** The share of its weight that a stem keeps for each of seven points that contains it. */
const COVERED_STEM_FACTOR = 0.4;
/** A sentence that shares more of its stems with one point repeats that point. */
const MAX_SHARED_STEM_SHARE = 0.7;
const NEARBY_POINT_FACTOR = 0.7;
/** The screen shows such a sentence as a task already. */
const ACTION_SENTENCE_FACTOR = 0.3;
/** A point that scores below this share of the best one would only be padding. */
const MIN_RELATIVE_SCORE = 0.12;

interface Candidate {
  sentence: Sentence;
  readability: number;
  /** Applies to the first seven points, after which a longer summary fills up by topic. */
  priority: number;
}

/** A stem weighs more the more sentences contain it. */
function computeStemWeights(sentences: Sentence[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const stem of sentences.flatMap(({stems}) => stems)) {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  return new Map([...counts].map(([stem, count]) => [stem, count ** 0.4]));
}

function getPointLimit(sentences: Sentence[]): number {
  const wordCount = sumBy(sentences, ({tokens}) => tokens.length);
  return wordCount <= SINGLE_POINT_WORD_COUNT
    ? 1
    : Math.min(MAX_POINT_COUNT, Math.floor(Math.sqrt(wordCount) / 2.5));
}

/** Returns the statements with substance or, where there are none, whatever has a content word. */
function listInformativeSentences(sentences: Sentence[]): Sentence[] {
  const statements = sentences.filter(
    ({stems, text, language}) =>
      stems.length > 1 &&
      !/[?？؟]$/.test(text) &&
      (!language.pleasantries.occursIn(text) || language.newsWords.occursIn(text)),
  );
  return statements.length > 0 ? statements : sentences.filter(({stems}) => stems.length > 0);
}

function isRepeatOf({stems}: Sentence, point: Sentence): boolean {
  return (
    stems.filter(stem => point.stems.includes(stem)).length / stems.length > MAX_SHARED_STEM_SHARE
  );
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
  const pointLimit = maxWordCount ? Infinity : getPointLimit(sentences);
  const expectedPointCount = maxWordCount ? maxWordCount / MEAN_POINT_WORD_COUNT : MAX_POINT_COUNT;
  const coveredStemFactor = COVERED_STEM_FACTOR ** (MAX_POINT_COUNT / expectedPointCount);
  const points: Sentence[] = [];
  let remainingWordCount = maxWordCount ?? Infinity;

  function computeScore({
    sentence: {stems, tokens, position},
    readability,
    priority,
  }: Candidate): number {
    const score =
      (readability * sumBy(stems, stem => weights.get(stem) ?? 0)) / Math.sqrt(tokens.length);
    const isNearPoint = points.some(
      point => Math.abs(point.position - position) < 0.5 / MAX_POINT_COUNT,
    );
    return points.length < MAX_POINT_COUNT
      ? score * priority * (isNearPoint ? NEARBY_POINT_FACTOR : 1)
      : score;
  }

  const allCandidates = listInformativeSentences(sentences).map(sentence => ({
    sentence,
    readability: rateReadability(sentence),
    priority:
      rateNewsValue(sentence) * (actionSentences.has(sentence) ? ACTION_SENTENCE_FACTOR : 1),
  }));
  let candidates = sortBy(allCandidates, candidate => -computeScore(candidate)).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
  const minScore =
    maxWordCount || candidates.length === 0 ? 0 : MIN_RELATIVE_SCORE * computeScore(candidates[0]);

  while (points.length < pointLimit) {
    const best = maxBy(
      candidates.filter(({sentence}) => sentence.tokens.length <= remainingWordCount),
      computeScore,
    );
    if (!best || computeScore(best) < minScore) {
      break;
    }
    points.push(best.sentence);
    best.sentence.stems.forEach(stem =>
      weights.set(stem, (weights.get(stem) ?? 0) * coveredStemFactor),
    );
    remainingWordCount -= best.sentence.tokens.length;
    candidates = candidates.filter(({sentence}) => !isRepeatOf(sentence, best.sentence));
  }
  return sortBy(points, 'position');
}
