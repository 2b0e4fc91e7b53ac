import {useFocusEffect} from '@react-navigation/native';
import noop from 'lodash/noop';
import once from 'lodash/once';
import {useCallback, useEffect, useState} from 'react';
import {scanDocuments} from '../../../core/search/results';
import type {SearchRequest, SearchResults} from '../../../core/search/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectSearchedRecords} from '../../redux/selectors/searchSelectors';
import {selectIsOnline} from '../../redux/slices/environmentSlice';
import {
  loadLocalDocuments,
  prepareServerSearch,
  searchServer,
} from '../../redux/thunks/searchThunks';
import {ApiError} from '../../services/apiClient';

const DEBOUNCE_MS = 120;
/** After this long without a response, the phone's own results are shown in the meantime. */
const SLOW_RESPONSE_MS = 2500;

type Search = (request: SearchRequest) => Promise<SearchResults>;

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

/** Its identity changes with the searchable records. It is undefined while the screen is hidden. */
function useLocalSearch(): Search | undefined {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectSearchedRecords);
  const [searchLocally, setSearchLocally] = useState<Search>();
  useFocusEffect(
    useCallback(() => {
      const loadDocuments = once(() => dispatch(loadLocalDocuments(records)));
      const search: Search = async request => scanDocuments(await loadDocuments(), request);
      setSearchLocally(() => search);
      return () => setSearchLocally(undefined);
    }, [dispatch, records]),
  );
  return searchLocally;
}

/** Searches for `query`, and again when a record changes. An empty `query` clears the state. */
export function useSearch(query: string): SearchState & {retry: () => void} {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const searchLocally = useLocalSearch();
  const [state, setState] = useState<SearchState>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => dispatch(prepareServerSearch()), [dispatch]);

  useEffect(() => {
    if (query === '') {
      setState({});
      return;
    }
    if (!searchLocally) {
      return;
    }
    let isPending = true;

    async function runSearch(
      source: SearchResponse['source'],
      search: Search,
    ): Promise<SearchState> {
      return {response: {query, source, search, results: await search({query})}};
    }

    async function searchWithFallback(fallback: Search): Promise<SearchState> {
      try {
        if (isOnline) {
          return await runSearch('server', request => dispatch(searchServer(request)));
        }
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'network')) {
          throw error;
        }
      }
      return runSearch('offline', fallback);
    }

    function showState(nextState: SearchState): void {
      if (isPending) {
        setState(nextState);
      }
    }

    const slowTimer = setTimeout(
      () => runSearch('slow', searchLocally).then(showState, noop),
      SLOW_RESPONSE_MS,
    );
    const debounceTimer = setTimeout(async () => {
      showState(await searchWithFallback(searchLocally).catch(error => ({error})));
      endSearch();
    }, DEBOUNCE_MS);

    function endSearch(): void {
      isPending = false;
      clearTimeout(debounceTimer);
      clearTimeout(slowTimer);
    }
    return endSearch;
  }, [attemptCount, dispatch, isOnline, query, searchLocally]);

  return {
    ...state,
    retry() {
      setState({});
      setAttemptCount(count => count + 1);
    },
  };
}
