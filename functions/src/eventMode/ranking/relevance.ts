import compact from 'lodash/compact';
import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import round from 'lodash/round';
import {getEventModeTranslator} from '../../../../core/eventMode/translator';
import type {Evidence} from './types';

/** Many weak reasons must not add up to more than a goal. */
const MAX_COUNTED_REASON_COUNT = 4;
const MIN_SECOND_REASON_WEIGHT = 0.25;

/** Combines independent weights from 0 to 1 as a noisy OR. */
export function combineWeights(weights: number[]): number {
  return 1 - weights.reduce((remainder, weight) => remainder * (1 - weight), 1);
}

export function computeScore(evidence: Pick<Evidence, 'weight'>[]): number {
  const weights = evidence.map(({weight}) => weight).sort((a, b) => b - a);
  return round(combineWeights(weights.slice(0, MAX_COUNTED_REASON_COUNT)), 2);
}

function getSource({kind}: Evidence): Evidence['kind'] {
  return kind === 'relatedGoal' ? 'goal' : kind;
}

/** Returns the strongest reason, and the next one that has another source and some weight. */
function selectMainReasons(evidence: Evidence[]): Evidence[] {
  const [first, ...others] = orderBy(evidence, 'weight', 'desc');
  const second = others.find(
    other => getSource(other) !== getSource(first) && other.weight >= MIN_SECOND_REASON_WEIGHT,
  );
  return compact([first, second]);
}

/** Returns a function that states the strongest reasons in `language`. */
export function createReasonFormatter(language: string): (evidence: Evidence[]) => string {
  const t = getEventModeTranslator(language);
  const formatEvidence = memoize(
    ({kind, label, count = 1}: Evidence) => t(`reasons.${kind}`, {label, count}),
    ({kind, label}) => `${kind}:${label}`,
  );
  return evidence => selectMainReasons(evidence).map(formatEvidence).join(' · ');
}
