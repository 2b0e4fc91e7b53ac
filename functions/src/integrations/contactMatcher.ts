import type {Firestore, Query, Transaction} from 'firebase-admin/firestore';
import once from 'lodash/once';
import {createDuplicateIndex, type IdentityFields} from '../../../core/contacts/duplicates';
import type {Contact} from '../../../core/contacts/types';
import {getCollectionRef} from '../platform/records';

export type ContactMatcher = (
  transaction: Transaction,
  identity: IdentityFields,
) => Promise<Contact | undefined>;

function buildExactQuery(
  contacts: Query<Contact>,
  {name, profileUrl, emails = [], phones = []}: IdentityFields,
): Query<Contact> {
  if (profileUrl) {
    return contacts.where('profileUrl', '==', profileUrl);
  }
  if (emails.length > 0) {
    return contacts.where('emails', 'array-contains', emails[0]);
  }
  return phones.length > 0
    ? contacts.where('phones', 'array-contains', phones[0])
    : contacts.where('name', '==', name);
}

/**
 * Returns a function that finds the stored duplicate of an identity. Its exact query runs in the
 * transaction, so two concurrent saves cannot both create the contact. Only when that finds nothing
 * are all contacts read, once for each matcher.
 */
export function createContactMatcher(firestore: Firestore, ownerId: string): ContactMatcher {
  const contactsRef = getCollectionRef(firestore, ownerId, 'contacts');
  const activeContacts = contactsRef.where('deletedAt', '==', null);
  const loadIndex = once(async () => {
    const {docs} = await activeContacts
      .select('id', 'name', 'company', 'emails', 'phones', 'profileUrl')
      .get();
    return createDuplicateIndex(
      docs.map(document => document.data() as IdentityFields & {id: string}),
    );
  });

  return async (transaction, identity) => {
    const {docs} = await transaction.get(buildExactQuery(activeContacts, identity));
    const exactMatch = createDuplicateIndex(docs.map(document => document.data())).findDuplicate(
      identity,
    );
    if (exactMatch) {
      return exactMatch.item;
    }
    const match = (await loadIndex()).findDuplicate(identity);
    return match ? (await transaction.get(contactsRef.doc(match.item.id))).data() : undefined;
  };
}
