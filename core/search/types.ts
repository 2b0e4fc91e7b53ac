import type {TextRange} from '../text/findTextRanges';

/** In the order of the Search screen. */
export const SEARCH_GROUPS = ['contacts', 'interactions', 'notes', 'tasks', 'events'] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export const SEARCHED_COLLECTIONS = [
  'contacts',
  'interactions',
  'pings',
  'tasks',
  'events',
] as const;
export type SearchedCollection = (typeof SEARCHED_COLLECTIONS)[number];

export interface SourceKey {
  collection: SearchedCollection;
  id: string;
}

export interface Passage {
  text: string;
  /** The position in the interaction, for a transcript segment or a summary point. */
  startMs?: number;
}

/** The searchable text of one record within one group. */
export interface SearchDocument extends SourceKey {
  group: SearchGroup;
  /** The instant that orders equally good matches, latest first. */
  at: number;
  title: string;
  passages: Passage[];
}

export interface Snippet {
  text: string;
  ranges: TextRange[];
}

export interface SearchHit extends SourceKey {
  group: SearchGroup;
  /** Null when only the title matches. */
  snippet: Snippet | null;
  startMs: number | null;
}

export interface ResultPage {
  hits: SearchHit[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export interface SearchRequest {
  query: string;
  /** Without it, the results hold the first page of every group. */
  group?: SearchGroup;
  /** The `nextCursor` of the previous page of `group`. */
  cursor?: string;
  /** For a caller that has seen no record change since its previous search. */
  skipIndexUpdate?: boolean;
}

export type SearchResults = Partial<Record<SearchGroup, ResultPage>>;
