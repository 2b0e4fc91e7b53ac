import noop from 'lodash/noop';
import type {TokenizedDocument} from '../../../core/search/ranking';
import type {SearchRequest, SearchResults} from '../../../core/search/types';
import {type SearchedRecords, tokenizeLocalRecords} from '../selectors/searchSelectors';
import type {AppThunk} from '../store';
import {type CachedTranscript, TRANSCRIPTS_TABLE} from './interactionThunks';

export function searchServer(request: SearchRequest): AppThunk<Promise<SearchResults>> {
  return async (_dispatch, _getState, {api, writeQueue}) => {
    // The results have to include the owner's latest edits.
    await writeQueue.waitUntilSent();
    return api.request<SearchResults>('POST', '/search', request);
  };
}

/** An empty query starts the function and updates the index while the owner is still typing. */
export function prepareServerSearch(): AppThunk {
  return dispatch => {
    dispatch(searchServer({query: ''})).catch(noop);
  };
}

export function loadLocalDocuments(
  records: SearchedRecords,
): AppThunk<Promise<TokenizedDocument[]>> {
  return async (_dispatch, _getState, {cache}) => {
    const {rows} = await cache.getTable<CachedTranscript>(TRANSCRIPTS_TABLE).readAll();
    return tokenizeLocalRecords(records, rows);
  };
}
