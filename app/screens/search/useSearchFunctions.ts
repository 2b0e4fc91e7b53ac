import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectSearchedRecords} from '../../redux/selectors/searchSelectors';
import {createLocalSearch, createServerSearch, type Search} from '../../redux/thunks/searchThunks';

export interface SearchFunctions {
  searchServer: Search;
  searchLocally: Search;
}

/** Returns new functions whenever a searchable record changes, and none behind another screen. */
export function useSearchFunctions(): SearchFunctions | undefined {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectSearchedRecords);
  const [searchFunctions, setSearchFunctions] = useState<SearchFunctions>();
  useFocusEffect(
    useCallback(() => {
      setSearchFunctions({
        searchServer: dispatch(createServerSearch()),
        searchLocally: dispatch(createLocalSearch(records)),
      });
      return () => setSearchFunctions(undefined);
    }, [dispatch, records]),
  );
  return searchFunctions;
}
