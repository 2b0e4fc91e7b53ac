import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import {type Clause, parseQuery} from './query';
import {findMatches, type RankedMatch, type TokenizedDocument} from './ranking';
import {buildSnippet} from './snippets';
import {
  type Passage,
  type ResultPage,
  SEARCH_GROUPS,
  type SearchGroup,
  type SearchHit,
  type SearchRequest,
  type SearchResults,
} from './types';

export const PAGE_SIZE = 10;

function scorePassage(tokenText: string, clauses: Clause[]): number {
  return sumBy(
    clauses,
    ({pattern, exactPattern}) =>
      2 * Number(tokenText.includes(pattern)) + Number(tokenText.includes(exactPattern)),
  );
}

/** Returns the first of the passages that best show what the title does not. */
function choosePassage(
  {document, tokenTexts}: RankedMatch,
  clauses: Clause[],
): Passage | undefined {
  const [, ...passageTokenTexts] = tokenTexts.all.split('\n');
  const remainingClauses = clauses.filter(({pattern}) => !tokenTexts.title.includes(pattern));
  const isTitleMatch = remainingClauses.length === 0;
  const scoredPassages = document.passages
    .map((passage, index) => ({
      passage,
      score: scorePassage(passageTokenTexts[index], isTitleMatch ? clauses : remainingClauses),
    }))
    // Beside a matching title, a passage is only useful for its `startMs`.
    .filter(({passage, score}) => score > 0 && (!isTitleMatch || passage.startMs !== undefined));
  return maxBy(scoredPassages, 'score')?.passage;
}

function buildHit(match: RankedMatch, query: string): SearchHit {
  const {collection, id, group} = match.document;
  const passage = choosePassage(match, parseQuery(query));
  return {
    collection,
    id,
    group,
    snippet: passage ? buildSnippet(passage.text, query) : null,
    startMs: passage?.startMs ?? null,
  };
}

/** Unless this is the last page, `matches` must have more than `PAGE_SIZE` items. */
export function buildResultPage(matches: RankedMatch[], query: string): ResultPage {
  const pageMatches = [...matches].sort((a, b) => (a.rank < b.rank ? -1 : 1)).slice(0, PAGE_SIZE);
  return {
    hits: pageMatches.map(match => buildHit(match, query)),
    nextCursor: matches.length > PAGE_SIZE ? pageMatches[PAGE_SIZE - 1].rank : null,
  };
}

export function listRequestedGroups({group}: SearchRequest): readonly SearchGroup[] {
  return group ? [group] : SEARCH_GROUPS;
}

/** Answers `request` without an index, by matching every one of `documents`. */
export function scanDocuments(
  documents: TokenizedDocument[],
  request: SearchRequest,
): SearchResults {
  const clauses = parseQuery(request.query);
  return Object.fromEntries(
    listRequestedGroups(request).map(group => {
      const candidates = documents.filter(({document}) => document.group === group);
      const matches = findMatches(candidates, group, clauses, request.cursor);
      return [group, buildResultPage(matches, request.query)];
    }),
  );
}
