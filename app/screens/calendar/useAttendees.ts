import uniqBy from 'lodash/uniqBy';
import {useMemo} from 'react';
import {getAttendeeName, listAttendeeContacts} from '../../../core/calendar/attendees';
import type {Attendee} from '../../../core/calendar/types';
import type {Contact} from '../../../core/contacts/types';
import type {AvatarSubject} from '../../components/ContactAvatar';
import {useAppSelector} from '../../redux/hooks';
import {selectAttendeeMatcher} from '../../redux/selectors/calendarSelectors';

interface MatchedAttendees {
  contacts: Contact[];
  unmatchedAttendees: Attendee[];
  /** Everybody, contacts first. */
  avatars: AvatarSubject[];
}

export function useAttendees(attendees: Attendee[]): MatchedAttendees {
  const matchAttendee = useAppSelector(selectAttendeeMatcher);
  return useMemo(() => {
    const contacts = listAttendeeContacts(attendees, matchAttendee);
    const unmatchedAttendees = attendees.filter(attendee => !matchAttendee(attendee));
    const otherAvatars = unmatchedAttendees.map(attendee => ({
      id: attendee.contactId ?? attendee.email,
      name: getAttendeeName(attendee),
      photoUrl: null,
    }));
    return {contacts, unmatchedAttendees, avatars: uniqBy([...contacts, ...otherAvatars], 'id')};
  }, [attendees, matchAttendee]);
}
