import {FieldPath, Filter, type Firestore, type Query} from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import {parseQuery} from '../../../core/search/query';
import {
  findMatches,
  listTiers,
  parseRank,
  type RankedMatch,
  tokenizeDocument,
} from '../../../core/search/ranking';
import {buildResultPage, listRequestedGroups, PAGE_SIZE} from '../../../core/search/results';
import type {SearchGroup, SearchRequest, SearchResults} from '../../../core/search/types';
import {getEntriesRef, readEntryDocument} from './indexEntries';
import {listQueryTerms} from './terms';

/** A page, the match that proves a next page, and the entry at the cursor. */
const FIRST_BATCH_SIZE = PAGE_SIZE + 2;
const MAX_BATCH_SIZE = 200;

interface CandidateBatch {
  matches: RankedMatch[];
  /** Undefined when no entry follows the batch. */
  lastEntryId: string | undefined;
}

/**
 * The terms of a split document are in different entries, so the first term alone selects it.
 * Exactly one of its entries has that term.
 */
function buildTermFilter(terms: string[]): Filter {
  const [firstFilter, ...otherFilters] = terms.map(term =>
    Filter.where(new FieldPath('terms', term), '==', true),
  );
  return otherFilters.length === 0
    ? firstFilter
    : Filter.and(
        firstFilter,
        Filter.or(Filter.and(...otherFilters), Filter.where('isSplit', '==', true)),
      );
}

/** Returns the best matches after the cursor: more than a page of them, or else all. */
async function findGroupMatches(
  firestore: Firestore,
  ownerId: string,
  group: SearchGroup,
  {query, cursor}: SearchRequest,
): Promise<RankedMatch[]> {
  const clauses = parseQuery(query);
  const tiers = listTiers(group, clauses);

  function buildTierQuery(tierIndex: number): Query {
    return getEntriesRef(firestore, ownerId, group)
      .where(buildTermFilter(listQueryTerms(clauses, tiers[tierIndex])))
      .orderBy(FieldPath.documentId())
      .select('source', 'content');
  }

  async function readBatch(
    tierIndex: number,
    size: number,
    afterId?: string,
  ): Promise<CandidateBatch> {
    const tierQuery = buildTierQuery(tierIndex).limit(size);
    const {docs} = await (afterId ? tierQuery.startAfter(afterId) : tierQuery).get();
    const documents = await Promise.all(
      docs.map(snapshot => readEntryDocument(firestore, ownerId, group, snapshot)),
    );
    return {
      matches: findMatches(compact(documents).map(tokenizeDocument), group, clauses, cursor),
      lastEntryId: docs.at(size - 1)?.id,
    };
  }

  if (clauses.length === 0) {
    return [];
  }
  // The last tier's terms select every match, so one query answers a search with few results.
  const lastTierIndex = tiers.length - 1;
  const broadBatch = cursor ? undefined : await readBatch(lastTierIndex, FIRST_BATCH_SIZE);
  if (broadBatch && !broadBatch.lastEntryId) {
    return broadBatch.matches;
  }

  async function readTier(
    tierIndex: number,
    minCount: number,
    afterId?: string,
  ): Promise<RankedMatch[]> {
    const tierMatches: RankedMatch[] = [];
    let size = FIRST_BATCH_SIZE;
    do {
      const isBroadBatch = broadBatch && tierIndex === lastTierIndex && !afterId;
      const batch = isBroadBatch ? broadBatch : await readBatch(tierIndex, size, afterId);
      tierMatches.push(
        ...batch.matches.filter(({rank}) => parseRank(rank).tierIndex === tierIndex),
      );
      afterId = batch.lastEntryId;
      size = Math.min(2 * size, MAX_BATCH_SIZE);
    } while (afterId && tierMatches.length < minCount);
    return tierMatches;
  }

  const start = cursor ? parseRank(cursor) : {tierIndex: 0, sortKey: undefined};
  const matches: RankedMatch[] = [];
  for (let index = start.tierIndex; index < tiers.length && matches.length <= PAGE_SIZE; index++) {
    const afterId = index === start.tierIndex ? start.sortKey : undefined;
    matches.push(...(await readTier(index, PAGE_SIZE + 1 - matches.length, afterId)));
  }
  return matches;
}

export async function queryIndex(
  firestore: Firestore,
  ownerId: string,
  request: SearchRequest,
): Promise<SearchResults> {
  const pages = listRequestedGroups(request).map(async group => {
    const matches = await findGroupMatches(firestore, ownerId, group, request);
    return [group, buildResultPage(matches, request.query)];
  });
  return Object.fromEntries(await Promise.all(pages));
}
