import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import {createContact} from '../contacts/createContact';
import {CONTACT_LIMITS} from '../contacts/limits';
import {appendNotes, buildMergeFieldWrites, canMergeFields} from '../contacts/mergeFields';
import {getDisplayName} from '../contacts/names';
import {getTagKey} from '../contacts/tags';
import type {Contact} from '../contacts/types';
import {DEFAULT_LANGUAGE} from '../i18n/languages';
import {applyWrites} from '../records/applyWrites';
import {haveConflictingNames, type MergeTarget, type RowDuplicate} from './matchRows';
import {formatDetails, getDateKey} from './normalizeContact';
import {getStorableFields, type StorableFields} from './storableFields';
import type {ImportedContact} from './types';

export const CONTACT_FIELDS = [
  'name',
  'emails',
  'phones',
  'company',
  'title',
  'profileUrl',
  'tags',
  'notes',
] as const;

export type RowAction = 'create' | 'merge' | 'skip';

export interface PreviewRow {
  index: number;
  contact: ImportedContact;
  duplicate: RowDuplicate | null;
}

/** All selected rows that end up in one contact. */
export interface ImportEntry {
  /** The index of the first of those rows. */
  rowIndex: number;
  rowCount: number;
  /** The existing contact to merge into, or null to create one. */
  contactId: string | null;
  fields: StorableFields;
}

export interface ImportPlanner {
  addRow(row: PreviewRow, action: RowAction): void;
  listEntries(): ImportEntry[];
}

export function getDefaultAction({contact, duplicate}: PreviewRow): RowAction {
  if (duplicate) {
    return duplicate.isSharedValue ? 'create' : 'merge';
  }
  return contact.validationErrors.length > 0 ? 'skip' : 'create';
}

/** A row without a name, a company, an e-mail address and a phone cannot be stored as it is. */
export function isImportable({validationErrors}: ImportedContact): boolean {
  return validationErrors.every(({field}) => field !== 'name');
}

/** Returns null when one contact has no room for both. */
function combineFields(
  first: StorableFields,
  second: StorableFields,
  language: string,
): StorableFields | null {
  const contact = createContact({...pick(first, CONTACT_FIELDS), ownerId: '', createdAt: 0});
  const otherName = haveConflictingNames(first, second)
    ? formatDetails([{label: {key: 'name'}, value: second.name}], language)
    : '';
  const incoming = {...pick(second, CONTACT_FIELDS), notes: appendNotes(second.notes, otherName)};
  if (!canMergeFields(contact, incoming)) {
    return null;
  }
  const writes = buildMergeFieldWrites(contact, incoming);
  return {
    ...pick(applyWrites(contact, writes) as Contact, CONTACT_FIELDS),
    importantDates: uniqBy([...first.importantDates, ...second.importantDates], getDateKey),
    photoDataUri: first.photoDataUri ?? second.photoDataUri,
    pendingPhotoUri: first.pendingPhotoUri ?? second.pendingPhotoUri,
  };
}

/** Groups rows by the contact that they end up in. Tags take the spelling of `existingTags`. */
export function createImportPlanner(
  addedTags: string[],
  existingTags: string[],
  language: string = DEFAULT_LANGUAGE,
): ImportPlanner {
  const entries = new Map<MergeTarget, ImportEntry>();
  const tagsByKey = new Map(existingTags.map(tag => [getTagKey(tag), tag]));

  function resolveTag(tag: string): string {
    const spelling = tagsByKey.get(getTagKey(tag)) ?? tag;
    tagsByKey.set(getTagKey(tag), spelling);
    return spelling;
  }

  return {
    addRow({index, contact, duplicate}, action) {
      if (action === 'skip') {
        return;
      }
      const tags = [...new Set([...addedTags, ...contact.tags].map(resolveTag))];
      const fields = {
        ...getStorableFields(contact, language),
        tags: tags.slice(0, CONTACT_LIMITS.tagCount),
      };
      const target = action === 'merge' && duplicate ? duplicate.target : index;
      const entry = entries.get(target);
      const combinedFields = entry && combineFields(entry.fields, fields, language);
      if (combinedFields) {
        entries.set(target, {...entry, rowCount: entry.rowCount + 1, fields: combinedFields});
      } else {
        const key = entry ? index : target;
        const contactId = typeof key === 'string' ? key : null;
        entries.set(key, {rowIndex: index, rowCount: 1, contactId, fields});
      }
    },
    listEntries: () =>
      [...entries.values()].filter(({contactId, fields}) => contactId ?? getDisplayName(fields)),
  };
}
