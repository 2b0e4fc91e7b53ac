import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import round from 'lodash/round';
import {getEventModeTranslator} from '../../../../core/eventMode/translator';
import type {Evidence} from './types';

/** Many weak reasons must not add up to more than a goal. */
const MAX_COUNTED_REASON_COUNT = 4;
const MAX_DISPLAYED_REASON_COUNT = 2;

/** Combines independent weights from 0 to 1 as a noisy OR. */
export function combineWeights(weights: number[]): number {
  return 1 - weights.reduce((remainder, weight) => remainder * (1 - weight), 1);
}

export function computeScore(evidence: Pick<Evidence, 'weight'>[]): number {
  const weights = evidence.map(({weight}) => weight).sort((a, b) => b - a);
  return round(combineWeights(weights.slice(0, MAX_COUNTED_REASON_COUNT)), 2);
}

/** Returns a function that states the strongest reasons in `language`. */
export function createReasonFormatter(language: string): (evidence: Evidence[]) => string {
  const t = getEventModeTranslator(language);
  const formatEvidence = memoize(
    ({kind, label, count = 1}: Evidence) => t(`reasons.${kind}`, {label, count}),
    ({kind, label}) => `${kind}:${label}`,
  );
  return evidence =>
    orderBy(evidence, 'weight', 'desc')
      .slice(0, MAX_DISPLAYED_REASON_COUNT)
      .map(formatEvidence)
      .join(' · ');
}
