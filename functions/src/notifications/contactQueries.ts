import type {Firestore} from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import {listDueContacts} from '../../../core/contacts/cadence';
import type {Contact} from '../../../core/contacts/types';
import {getCollectionRef, queryRecords, readRecord} from '../platform/records';

export async function readDueContacts(
  firestore: Firestore,
  ownerId: string,
  at: number,
): Promise<Contact[]> {
  const query = getCollectionRef(firestore, ownerId, 'contacts').where('cadenceDays', '>', 0);
  return listDueContacts(await queryRecords(query), at);
}

/** Returns the contacts that `records` refer to, by id. */
export async function readLinkedContacts(
  firestore: Firestore,
  ownerId: string,
  records: {contactId: string | null}[],
): Promise<Partial<Record<string, Contact>>> {
  const ids = uniq(compact(records.map(({contactId}) => contactId)));
  const contacts = await Promise.all(ids.map(id => readRecord(firestore, ownerId, 'contacts', id)));
  return keyBy(compact(contacts), 'id');
}
