import {CONTACT_LIMITS} from '../contacts/limits';
import {appendNotes} from '../contacts/mergeFields';
import labels from './locales/en.json';
import {formatDetails} from './normalizeContact';
import type {ImportedContact} from './types';

export type StorableFields = Omit<ImportedContact, 'validationErrors' | 'rowNumber'>;

/** Moves the values that are still invalid to the notes, and lower-cases the e-mail addresses. */
export function getStorableFields({
  validationErrors,
  rowNumber,
  ...fields
}: ImportedContact): StorableFields {
  const invalidValues = validationErrors.flatMap(({field, value}) =>
    field === 'phone' || field === 'email' ? {label: labels[field], value} : [],
  );
  return {
    ...fields,
    emails: fields.emails.map(email => email.toLowerCase()),
    notes: appendNotes(fields.notes, formatDetails(invalidValues)).slice(
      0,
      CONTACT_LIMITS.notesLength,
    ),
  };
}
