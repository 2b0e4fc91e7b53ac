import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import {createContact} from '../contacts/createContact';
import {buildMergeFieldWrites, canMergeFields} from '../contacts/mergeFields';
import {buildPhotoReplacement} from '../contacts/photos';
import type {Contact} from '../contacts/types';
import {buildActivityWrite} from '../feed/activityWrites';
import type {AccountRecords} from '../records/collections';
import {buildSetWrite, buildUpdateWrite, type Write} from '../records/writes';
import {getContentSuffix} from './importIds';
import {CONTACT_FIELDS, type ImportEntry} from './planImport';
import type {ContactImport} from './types';

export interface ImportBatch {
  index: number;
  entries: ImportEntry[];
  isLast: boolean;
}

export function createContactImport(
  fields: Pick<ContactImport, 'id' | 'source' | 'totalCount' | 'createdAt'> &
    Partial<ContactImport>,
): ContactImport {
  return {
    status: 'importing',
    createdCount: 0,
    mergedCount: 0,
    skippedCount: 0,
    removedCount: 0,
    nextBatchIndex: 0,
    ...fields,
  };
}

export function buildImportStartWrites(ownerId: string, contactImport: ContactImport): Write[] {
  return [
    buildSetWrite('imports', contactImport),
    buildActivityWrite({
      ownerId,
      type: 'import',
      refId: contactImport.id,
      at: contactImport.createdAt,
    }),
  ];
}

/** The ids belong to this import alone, so the writes need no read. */
function buildCreationWrites(
  ownerId: string,
  {id: importId, createdAt}: ContactImport,
  {rowIndex, fields}: ImportEntry,
): Write[] {
  const rowId = `${importId}-${rowIndex}`;
  const photo = buildPhotoReplacement(null, fields.photoDataUri, rowId);
  const contact = createContact({
    ...pick(fields, CONTACT_FIELDS),
    ownerId,
    createdAt,
    photoUrl: photo.photoUrl,
    source: 'import',
  });
  const contactId = rowId + getContentSuffix(contact, fields.importantDates);
  return [
    buildSetWrite('contacts', {...contact, id: contactId}),
    ...fields.importantDates.map((date, index) =>
      buildSetWrite('importantDates', {...date, id: `${rowId}-${index}`, contactId}),
    ),
    ...photo.writes,
  ];
}

/** The contact can have been merged or deleted since the preview, or lack room for the entry. */
function findMergeTarget(
  {contacts}: AccountRecords,
  {contactId, fields}: ImportEntry,
): Contact | undefined {
  const contact: Contact | undefined = contacts[contactId ?? ''];
  const target = contacts[contact?.mergedIntoId ?? ''] ?? contact;
  return target?.deletedAt === null && canMergeFields(target, fields) ? target : undefined;
}

/** Returns the writes of one batch, including the import's progress. */
export function buildImportBatchWrites(
  records: AccountRecords,
  ownerId: string,
  contactImport: ContactImport,
  {index, entries, isLast}: ImportBatch,
): Write[] {
  const getDatesByContact = once(() => groupBy(records.importantDates, 'contactId'));
  const createdCount = entries.filter(entry => !findMergeTarget(records, entry)).length;
  return [
    buildUpdateWrite('imports', contactImport.id, {
      ...(isLast && {status: 'done'}),
      nextBatchIndex: index + 1,
      createdCount: contactImport.createdCount + createdCount,
      mergedCount: contactImport.mergedCount + sumBy(entries, 'rowCount') - createdCount,
    }),
    ...entries.flatMap(entry => {
      const target = findMergeTarget(records, entry);
      return target
        ? buildMergeFieldWrites(target, entry.fields, getDatesByContact()[target.id])
        : buildCreationWrites(ownerId, contactImport, entry);
    }),
  ];
}
