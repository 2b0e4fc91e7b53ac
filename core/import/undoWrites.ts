import groupBy from 'lodash/groupBy';
import {buildPhotoReplacement} from '../contacts/photos';
import type {Contact} from '../contacts/types';
import {buildActivityDeleteWrite} from '../feed/activityWrites';
import type {AccountRecords} from '../records/collections';
import {buildDeleteWrite, buildUpdateWrite, type Write} from '../records/writes';
import {MAX_BATCH_CONTACT_COUNT} from './batches';
import {getContentSuffix} from './importIds';
import type {ContactImport} from './types';

function listReferencedContactIds(records: AccountRecords): Set<string | null> {
  const contactIds = new Set<string | null>(Object.keys(records.enrichments));
  Object.values(records.tasks).forEach(({contactId}) => contactIds.add(contactId));
  Object.values(records.pings).forEach(({contactId}) => contactIds.add(contactId));
  Object.values(records.contacts).forEach(({mergedIntoId}) => contactIds.add(mergedIntoId));
  Object.values(records.interactions).forEach(interaction =>
    interaction.contactIds.forEach(id => contactIds.add(id)),
  );
  Object.values(records.events).forEach(({attendees}) =>
    attendees.forEach(({contactId}) => contactIds.add(contactId)),
  );
  return contactIds;
}

/**
 * Deletes one batch of the contacts that the import created, and that have neither been changed
 * nor linked to another record since. After the last batch, the import is `undone`.
 */
export function buildUndoBatchWrites(
  records: AccountRecords,
  {id, removedCount}: ContactImport,
): Write[] {
  const datesByContact = groupBy(records.importantDates, 'contactId');
  const referencedIds = listReferencedContactIds(records);
  const contacts: Contact[] = [];
  for (const contact of Object.values(records.contacts)) {
    const isRemovable =
      contact.id.startsWith(id) &&
      !referencedIds.has(contact.id) &&
      contact.id.endsWith(getContentSuffix(contact, datesByContact[contact.id] ?? []));
    if (isRemovable && contacts.push(contact) === MAX_BATCH_CONTACT_COUNT) {
      break;
    }
  }

  const isLast = contacts.length < MAX_BATCH_CONTACT_COUNT;
  return [
    buildUpdateWrite('imports', id, {
      status: isLast ? 'undone' : 'undoing',
      removedCount: removedCount + contacts.length,
    }),
    ...(isLast ? [buildActivityDeleteWrite('import', id)] : []),
    ...contacts.flatMap(contact => [
      buildDeleteWrite('contacts', contact.id),
      ...(datesByContact[contact.id] ?? []).map(date =>
        buildDeleteWrite('importantDates', date.id),
      ),
      ...buildPhotoReplacement(contact.photoUrl, null).writes,
    ]),
  ];
}
