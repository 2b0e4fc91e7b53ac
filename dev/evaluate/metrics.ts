import {stemmer} from '@orama/stemmers/english';
import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';

export function computeF1(
  matchCount: number,
  predictedCount: number,
  expectedCount: number,
): number {
  return matchCount === 0 ? 0 : (2 * matchCount) / (predictedCount + expectedCount);
}

function listNgrams(text: string, size: number): string[] {
  const words = text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  const stems = words.map(word => (word.length > 3 ? stemmer(word) : word));
  return stems.slice(size - 1).map((_stem, index) => stems.slice(index, index + size).join(' '));
}

/** Returns the ROUGE-N F1 score, with Porter stemming and with stopwords kept. */
export function computeRouge(summary: string, reference: string, size: number): number {
  const summaryNgrams = listNgrams(summary, size);
  const referenceNgrams = listNgrams(reference, size);
  const referenceCounts = new Map(Object.entries(countBy(referenceNgrams)));
  const matchCount = sumBy(Object.entries(countBy(summaryNgrams)), ([ngram, count]) =>
    Math.min(count, referenceCounts.get(ngram) ?? 0),
  );
  return computeF1(matchCount, summaryNgrams.length, referenceNgrams.length);
}

export function formatPercent(fraction: number): string {
  return Number.isNaN(fraction) ? '-' : (100 * fraction).toFixed(1);
}
