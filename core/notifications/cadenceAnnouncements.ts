import {listDueContacts} from '../contacts/cadence';
import type {Contact} from '../contacts/types';
import type {CadenceCheck} from './userFields';

/**
 * Returns the contacts that `lastCheck` has not announced. A touch or a snooze since that check
 * makes a contact unannounced again.
 */
export function listUnannouncedContacts(
  contacts: Contact[],
  lastCheck: CadenceCheck | undefined,
): Contact[] {
  const checkedIds = new Set(lastCheck?.contactIds);
  const announcedContacts = new Set(
    listDueContacts(
      contacts.filter(({id}) => checkedIds.has(id)),
      lastCheck?.at ?? 0,
    ),
  );
  return contacts.filter(contact => !announcedContacts.has(contact));
}
