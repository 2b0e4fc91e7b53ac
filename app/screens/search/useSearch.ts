import noop from 'lodash/noop';
import {useEffect, useState} from 'react';
import type {SearchResults} from '../../../core/search/types';
import {useAppSelector} from '../../redux/hooks';
import {selectIsOnline} from '../../redux/slices/environmentSlice';
import type {Search} from '../../redux/thunks/searchThunks';
import {ApiError} from '../../services/apiClient';
import {type SearchFunctions, useSearchFunctions} from './useSearchFunctions';

const DEBOUNCE_MS = 120;
/** After this long without a response, the phone's own results are shown in the meantime. */
const SLOW_RESPONSE_MS = 2500;

export interface SearchResponse {
  query: string;
  /** `offline` and `slow` results come from the persisted cache. */
  source: 'server' | 'offline' | 'slow';
  results: SearchResults;
  /** Reads further pages from the same source. */
  search: Search;
}

interface SearchState {
  /** The previous query's response stays until the next one arrives. */
  response?: SearchResponse;
  error?: unknown;
}

async function runSearch(
  query: string,
  source: SearchResponse['source'],
  {searchServer, searchLocally}: SearchFunctions,
): Promise<SearchState> {
  const search = source === 'server' ? searchServer : searchLocally;
  try {
    return {response: {query, source, search, results: await search({query})}};
  } catch (error) {
    const isUnreachable = error instanceof ApiError && error.code === 'network';
    return isUnreachable ? runSearch(query, 'offline', {searchServer, searchLocally}) : {error};
  }
}

/** Returns the function that cancels the search. */
function scheduleSearch(
  query: string,
  isOnline: boolean,
  searchFunctions: SearchFunctions,
  onState: (state: SearchState) => void,
): () => void {
  let isPending = true;

  async function publishState(source: SearchResponse['source']): Promise<void> {
    const state = await runSearch(query, source, searchFunctions);
    if (isPending) {
      onState(state);
    }
  }

  function endSearch(): void {
    isPending = false;
    timers.forEach(clearTimeout);
  }

  const timers = [
    setTimeout(() => publishState(isOnline ? 'server' : 'offline').then(endSearch), DEBOUNCE_MS),
    setTimeout(() => isOnline && publishState('slow'), SLOW_RESPONSE_MS),
  ];
  return endSearch;
}

/** Searches for `query`, and again when a record changes. An empty `query` clears the state. */
export function useSearch(query: string): SearchState & {retry: () => void} {
  const isOnline = useAppSelector(selectIsOnline);
  const searchFunctions = useSearchFunctions();
  const [state, setState] = useState<SearchState>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (query !== '') {
      return searchFunctions && scheduleSearch(query, isOnline, searchFunctions, setState);
    }
    setState({});
    if (isOnline) {
      // This starts the function and updates the index before the owner types.
      searchFunctions?.searchServer({query}).catch(noop);
    }
  }, [attemptCount, isOnline, query, searchFunctions]);

  return {
    ...state,
    retry() {
      setState({});
      setAttemptCount(count => count + 1);
    },
  };
}
