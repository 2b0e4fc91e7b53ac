import type {Firestore} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import {isRetentionExpired, RETENTION_MS} from '../../../core/contacts/deletion';
import {buildPhotoReplacement} from '../../../core/contacts/photos';
import {resolveContactId} from '../../../core/contacts/rebaseWrites';
import type {IdReplacements} from '../../../core/contacts/references';
import type {Contact} from '../../../core/contacts/types';
import {buildDeleteWrite, buildUpdateWrite, type Write} from '../../../core/records/writes';
import {commitWrites, getCollectionRef, queryRecords} from '../platform/records';
import {buildReferenceWrites} from './referenceWrites';

const WRITES_PER_COMMIT = 200;

/** A merged contact stays for the retention period, because an offline phone may still use its id. */
function buildContactWrites(
  {id, photoUrl, deletedAt}: Contact,
  mergedIntoId: string | null,
  now: number,
): Write[] {
  if (mergedIntoId && !isRetentionExpired(deletedAt, now)) {
    return [
      buildUpdateWrite('contacts', id, {mergedIntoId, purgeAt: (deletedAt ?? now) + RETENTION_MS}),
    ];
  }
  return [
    ...buildPhotoReplacement(photoUrl, null).writes,
    buildDeleteWrite('enrichments', id),
    buildDeleteWrite('contacts', id),
  ];
}

/**
 * Erases the contacts whose retention has expired, and points every reference to a merged contact
 * at its target. A contact is deleted last, so a retry finishes an interrupted run.
 */
export async function purgeContacts(
  firestore: Firestore,
  ownerId: string,
  now: number,
): Promise<void> {
  const deletedContacts = await queryRecords(
    getCollectionRef(firestore, ownerId, 'contacts').where('deletedAt', '>=', 0),
  );
  const contacts = deletedContacts.filter(
    ({deletedAt, mergedIntoId}) => mergedIntoId !== null || isRetentionExpired(deletedAt, now),
  );
  if (contacts.length === 0) {
    return;
  }
  const contactsById = keyBy(contacts, 'id');
  const replacements: IdReplacements = new Map();
  for (const {id} of contacts) {
    const targetId = await resolveContactId(id, async contactId => contactsById[contactId]);
    replacements.set(id, targetId in contactsById ? null : targetId);
  }
  const erasedNames = contacts.flatMap(({name, mergedIntoId}) => (mergedIntoId ? [] : name || []));
  const writes = [
    ...(await buildReferenceWrites({firestore, ownerId, replacements, erasedNames})),
    ...contacts.flatMap(contact =>
      buildContactWrites(contact, replacements.get(contact.id) ?? null, now),
    ),
  ];
  for (const writeChunk of chunk(writes, WRITES_PER_COMMIT)) {
    await commitWrites(firestore, ownerId, writeChunk);
  }
}
