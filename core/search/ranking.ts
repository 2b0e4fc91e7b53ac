import clamp from 'lodash/clamp';
import {type Clause, matchesClauses} from './query';
import {buildTokenText} from './tokens';
import type {SearchDocument, SearchGroup} from './types';

/** Instants within this distance of the epoch, about 3,000 years, keep their order in a sort key. */
const MAX_INSTANT = 1e14;
const INSTANT_DIGIT_COUNT = 15;

/** One quality of match. Every match of a tier ranks above those of the next tier. */
export interface Tier {
  scope: 'title' | 'all';
  isExact: boolean;
}

const TITLE_TIERS: Tier[] = [
  {scope: 'title', isExact: true},
  {scope: 'title', isExact: false},
];
const TEXT_TIERS: Tier[] = [
  {scope: 'all', isExact: true},
  {scope: 'all', isExact: false},
];

export interface TokenizedDocument {
  document: SearchDocument;
  sortKey: string;
  tokenTexts: Record<Tier['scope'], string>;
}

export interface RankedMatch extends TokenizedDocument {
  /** The tier's index, then `sortKey`. Ascending ranks are the result order and the page cursors. */
  rank: string;
}

/** Returns the tiers from best to worst. The last one includes every match. */
export function listTiers(group: SearchGroup, clauses: Clause[]): Tier[] {
  // Maria comes before the people who work in marketing.
  const tiers = group === 'contacts' ? [...TITLE_TIERS, ...TEXT_TIERS] : TEXT_TIERS;
  return clauses.some(({isPrefix}) => isPrefix) ? tiers : tiers.filter(({isExact}) => isExact);
}

/** Returns a key whose ascending order is latest first. */
export function getSortKey({at, id}: SearchDocument): string {
  const invertedInstant = MAX_INSTANT - clamp(Math.round(at), -MAX_INSTANT, MAX_INSTANT);
  return `${String(invertedInstant).padStart(INSTANT_DIGIT_COUNT, '0')}-${id}`;
}

export function parseRank(rank: string): {tierIndex: number; sortKey: string} {
  return {tierIndex: Number(rank[0]), sortKey: rank.slice(1)};
}

/** `tokenTexts.all` has one line for the title and one for each passage, so no phrase spans two. */
export function tokenizeDocument(document: SearchDocument): TokenizedDocument {
  const title = buildTokenText(document.title);
  const all = [title, ...document.passages.map(({text}) => buildTokenText(text))].join('\n');
  return {document, sortKey: getSortKey(document), tokenTexts: {title, all}};
}

/** Returns those of `candidates` that match and rank after `cursor`, in their given order. */
export function findMatches(
  candidates: TokenizedDocument[],
  group: SearchGroup,
  clauses: Clause[],
  cursor: string = '',
): RankedMatch[] {
  const tiers = listTiers(group, clauses);
  return candidates
    .filter(({tokenTexts}) => matchesClauses(tokenTexts.all, clauses))
    .map(({document, sortKey, tokenTexts}) => {
      const tierIndex = tiers.findIndex(({scope, isExact}) =>
        matchesClauses(tokenTexts[scope], clauses, isExact),
      );
      return {document, sortKey, tokenTexts, rank: `${tierIndex}${sortKey}`};
    })
    .filter(({rank}) => rank > cursor);
}
