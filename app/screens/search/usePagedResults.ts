import {useEffect, useState} from 'react';
import type {SearchGroup, SearchResults} from '../../../core/search/types';
import type {SearchResponse} from './useSearch';

interface PagedResults {
  results: SearchResults;
  hasPageError: boolean;
  /** Loads the next page of `group`, or the page that failed. */
  loadNextPage: () => void;
}

interface LoadedPages {
  response: SearchResponse;
  results: SearchResults;
  hasError: boolean;
}

/** Returns `results` with at least `hitCount` hits in `group`, or else all of them. */
async function extendResults(
  {query, search}: SearchResponse,
  results: SearchResults,
  group: SearchGroup,
  hitCount: number,
): Promise<SearchResults> {
  let page = results[group];
  while (page?.nextCursor && page.hits.length < hitCount) {
    const {[group]: nextPage} = await search({query, group, cursor: page.nextCursor});
    page = nextPage && {...nextPage, hits: [...page.hits, ...nextPage.hits]};
  }
  return {...results, [group]: page};
}

/**
 * Adds further pages of `group` to `response`. When the same query is answered again, the list
 * stays until as many hits have been loaded again, so the scroll position is kept.
 */
export function usePagedResults(response: SearchResponse, group: SearchGroup | null): PagedResults {
  const [target, setTarget] = useState<{query: string; group: SearchGroup; hitCount: number}>();
  const [loaded, setLoaded] = useState<LoadedPages & {target: typeof target}>();
  const isPaged = target?.query === response.query;
  const current = isPaged && loaded?.response.query === response.query ? loaded : undefined;
  const results = current?.results ?? response.results;
  const isLoading = isPaged && (loaded?.response !== response || loaded.target !== target);

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    let isCurrent = true;
    const baseResults = loaded?.response === response ? loaded.results : response.results;
    extendResults(response, baseResults, target.group, target.hitCount).then(
      nextResults =>
        isCurrent && setLoaded({response, target, results: nextResults, hasError: false}),
      () => isCurrent && setLoaded({response, target, results: baseResults, hasError: true}),
    );
    return () => {
      isCurrent = false;
    };
  }, [isLoading, loaded, response, target]);

  return {
    results,
    hasPageError: !isLoading && target?.group === group && Boolean(current?.hasError),
    loadNextPage() {
      const page = group && results[group];
      if (group && page?.nextCursor && !isLoading) {
        setTarget({query: response.query, group, hitCount: page.hits.length + 1});
      }
    },
  };
}
