import {useMemo} from 'react';
import {type Briefing, buildBriefing} from '../../core/contacts/briefing';
import type {Contact} from '../../core/contacts/types';
import {useAppSelector} from '../redux/hooks';
import {selectContactRecords} from '../redux/selectors/contactSelectors';
import {createListSelector} from '../redux/selectors/recordSelectors';
import {selectNow} from '../redux/slices/environmentSlice';
import {useUser} from './useRecord';

const selectEvents = createListSelector('events');

/** Builds the briefing from the records on the phone. */
export function useBriefing(contact: Contact): Briefing {
  const records = useAppSelector(state => selectContactRecords(state, contact.id));
  const events = useAppSelector(selectEvents);
  const now = useAppSelector(selectNow);
  const timeZone = useUser().timezone;
  return useMemo(
    () => buildBriefing({...records, contact, events, now, timeZone}),
    [records, contact, events, now, timeZone],
  );
}
