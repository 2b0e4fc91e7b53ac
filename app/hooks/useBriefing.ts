import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {type Briefing, buildBriefing} from '../../core/contacts/briefing';
import type {Contact} from '../../core/contacts/types';
import {useAppSelector} from '../redux/hooks';
import {selectContactRecords} from '../redux/selectors/contactSelectors';
import {createListSelector} from '../redux/selectors/recordSelectors';
import {selectNow} from '../redux/slices/environmentSlice';
import {useUser} from './useRecord';

const selectEvents = createListSelector('events');

/** Builds a briefing for each of the memoized `contacts` from the records on the phone. */
export function useBriefings(contacts: Contact[]): Briefing[] {
  const recordSets = useAppSelector(
    state => contacts.map(({id}) => selectContactRecords(state, id)),
    shallowEqual,
  );
  const events = useAppSelector(selectEvents);
  const now = useAppSelector(selectNow);
  const timeZone = useUser().timezone;
  return useMemo(
    () =>
      contacts.map((contact, index) =>
        buildBriefing({...recordSets[index], contact, events, now, timeZone}),
      ),
    [recordSets, contacts, events, now, timeZone],
  );
}

export function useBriefing(contact: Contact): Briefing {
  return useBriefings(useMemo(() => [contact], [contact]))[0];
}
