import type {Contact} from '../contacts/types';
import type {RecordMap} from '../records/collections';
import type {Attendee} from './types';

export type AttendeeMatcher = (attendee: Attendee) => Contact | undefined;

/** The matcher follows a merge, and treats a deleted contact as missing. */
export function createAttendeeMatcher(contacts: RecordMap<'contacts'>): AttendeeMatcher {
  const contactsByEmail = new Map<string, Contact>();
  for (const contact of Object.values(contacts)) {
    if (contact.deletedAt === null) {
      contact.emails.forEach(email => contactsByEmail.set(email.toLowerCase(), contact));
    }
  }
  return ({contactId, email}) => {
    const chosenContact = contactId === null ? undefined : contacts[contactId];
    const contact = chosenContact?.mergedIntoId
      ? contacts[chosenContact.mergedIntoId]
      : chosenContact;
    return contact?.deletedAt === null ? contact : contactsByEmail.get(email);
  };
}

/** Returns each contact once, in the order of `attendees`. */
export function listAttendeeContacts(
  attendees: Attendee[],
  matchAttendee: AttendeeMatcher,
): Contact[] {
  return [...new Set(attendees.flatMap(attendee => matchAttendee(attendee) ?? []))];
}

export function createAttendee({id, name, emails}: Contact): Attendee {
  return {name, email: emails[0]?.toLowerCase() ?? '', contactId: id};
}

export function getAttendeeName({name, email}: Attendee): string {
  return name || email;
}
