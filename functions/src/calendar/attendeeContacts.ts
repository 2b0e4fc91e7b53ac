import type {Firestore} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import {createAttendeeMatcher, listAttendeeContacts} from '../../../core/calendar/attendees';
import type {Attendee} from '../../../core/calendar/types';
import type {Contact} from '../../../core/contacts/types';
import {recordIdSchema} from '../platform/http';
import {getCollectionRef, queryRecords, readRecord} from '../platform/records';

/** Firestore's limit for `in` and `array-contains-any`. */
export const MAX_FILTER_VALUE_COUNT = 30;

/** Returns the active contacts among `attendees`. It reads only the matching contacts. */
export async function readAttendeeContacts(
  firestore: Firestore,
  ownerId: string,
  attendees: Attendee[],
): Promise<Contact[]> {
  async function readContacts(ids: (string | null)[]): Promise<Contact[]> {
    // Rules cannot validate the items of `attendees`.
    const validIds = compact(ids).filter(id => !recordIdSchema.validate(id).error);
    return compact(
      await Promise.all(validIds.map(id => readRecord(firestore, ownerId, 'contacts', id))),
    );
  }

  const contactsRef = getCollectionRef(firestore, ownerId, 'contacts');
  const emailChunks = chunk(compact(attendees.map(({email}) => email)), MAX_FILTER_VALUE_COUNT);
  const [chosenContacts, ...emailMatches] = await Promise.all([
    readContacts(attendees.map(({contactId}) => contactId)),
    ...emailChunks.map(emails =>
      queryRecords(contactsRef.where('emails', 'array-contains-any', emails)),
    ),
  ]);
  const mergeTargets = await readContacts(chosenContacts.map(({mergedIntoId}) => mergedIntoId));
  const contacts = keyBy([...chosenContacts, ...mergeTargets, ...emailMatches.flat()], 'id');
  return listAttendeeContacts(attendees, createAttendeeMatcher(contacts));
}
