import {buildMergeFieldWrites} from '../contacts/mergeFields';
import type {Contact, ImportantDate} from '../contacts/types';
import {CONTACT_FIELDS} from './planImport';
import {getStorableFields} from './storableFields';
import type {ImportedContact} from './types';

const ADDITIONS = [...CONTACT_FIELDS, 'importantDates', 'photos'] as const;

/** Returns what merging `row` would add to `contact`, whose own dates are `dates`. */
export function listMergeAdditions(
  contact: Contact,
  dates: ImportantDate[],
  row: ImportedContact,
): (typeof ADDITIONS)[number][] {
  const changedNames = buildMergeFieldWrites(contact, getStorableFields(row), dates).flatMap(
    write =>
      write.type === 'update' && write.collection === 'contacts'
        ? Object.keys({...write.fields, ...write.arrayUnion})
        : write.collection,
  );
  return ADDITIONS.filter(addition => changedNames.includes(addition));
}
