import once from 'lodash/once';
import {scanDocuments} from '../../../core/search/results';
import type {SearchRequest, SearchResults} from '../../../core/search/types';
import {type SearchedRecords, tokenizeLocalRecords} from '../selectors/searchSelectors';
import type {AppThunk} from '../store';
import {type CachedTranscript, TRANSCRIPTS_TABLE} from './interactionThunks';

export type Search = (request: SearchRequest) => Promise<SearchResults>;

/** Only the first call of the result updates the index, so create it again when a record changes. */
export function createServerSearch(): AppThunk<Search> {
  return (_dispatch, _getState, {api, writeQueue}) => {
    let skipIndexUpdate = false;
    return async request => {
      // The results have to include the owner's latest edits.
      await writeQueue.waitUntilSent();
      const results = await api.request<SearchResults>('POST', '/search', {
        ...request,
        skipIndexUpdate,
      });
      skipIndexUpdate = true;
      return results;
    };
  };
}

/** The result searches `records` and the cached transcripts, which its first call tokenizes. */
export function createLocalSearch(records: SearchedRecords): AppThunk<Search> {
  return (_dispatch, _getState, {cache}) => {
    const loadDocuments = once(async () => {
      const {rows} = await cache.getTable<CachedTranscript>(TRANSCRIPTS_TABLE).readAll();
      return tokenizeLocalRecords(records, rows);
    });
    return async request => scanDocuments(await loadDocuments(), request);
  };
}
