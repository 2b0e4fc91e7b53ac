import {useMemo} from 'react';
import {searchEntries} from '../../core/contacts/contactSearch';
import {useAppSelector} from '../redux/hooks';
import {selectContactEntries} from '../redux/selectors/contactSelectors';

/** Returns the ids of the contacts that match `query`, ordered by name. */
export function useContactSearch(query: string): string[] {
  const entries = useAppSelector(selectContactEntries);
  return useMemo(() => searchEntries(entries, query).map(({id}) => id), [entries, query]);
}
