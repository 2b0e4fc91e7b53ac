import type {Firestore} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import {isRetentionExpired, RETENTION_MS} from '../../../core/contacts/deletion';
import {buildPhotoReplacement} from '../../../core/contacts/photos';
import type {IdReplacements} from '../../../core/contacts/references';
import type {Contact} from '../../../core/contacts/types';
import {buildDeleteWrite, buildUpdateWrite, type Write} from '../../../core/records/writes';
import {commitWrites, getCollectionRef, queryRecords} from '../platform/records';
import {buildReferenceWrites} from './referenceWrites';

const WRITES_PER_COMMIT = 200;

/** A merged contact stays for the retention period, because an offline phone may still use its id. */
function buildContactWrites({id, photoUrl, deletedAt}: Contact, now: number): Write[] {
  if (!isRetentionExpired(deletedAt, now)) {
    return [buildUpdateWrite('contacts', id, {purgeAt: (deletedAt ?? now) + RETENTION_MS})];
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
  const replacements: IdReplacements = new Map(
    contacts.map(({id, mergedIntoId}) => [id, mergedIntoId]),
  );
  const erasedNames = contacts.flatMap(({name, mergedIntoId}) => (mergedIntoId ? [] : name || []));
  const writes = [
    ...(await buildReferenceWrites({firestore, ownerId, replacements, erasedNames})),
    ...contacts.flatMap(contact => buildContactWrites(contact, now)),
  ];
  for (const writeChunk of chunk(writes, WRITES_PER_COMMIT)) {
    await commitWrites(firestore, ownerId, writeChunk);
  }
}
