import {normalizeText} from '../text/normalizeText';

const MAX_RECENT_QUERY_COUNT = 8;

/** Returns `recentQueries` with `query` first, and without its other spellings. */
export function addRecentQuery(recentQueries: string[], query: string): string[] {
  const trimmedQuery = query.trim();
  const otherQueries = recentQueries.filter(
    recentQuery => normalizeText(recentQuery) !== normalizeText(trimmedQuery),
  );
  return [trimmedQuery, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
}
