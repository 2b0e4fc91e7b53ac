import {CONTACT_LIMITS} from '../contacts/limits';
import {appendNotes} from '../contacts/mergeFields';
import {DEFAULT_LANGUAGE} from '../i18n/languages';
import {formatDetails} from './normalizeContact';
import type {ImportedContact} from './types';

export type StorableFields = Omit<ImportedContact, 'validationErrors' | 'rowNumber'>;

/** Moves the values that are still invalid to the notes, and lower-cases the e-mail addresses. */
export function getStorableFields(
  {validationErrors, rowNumber, ...fields}: ImportedContact,
  language: string = DEFAULT_LANGUAGE,
): StorableFields {
  const invalidValues = validationErrors.flatMap(({field, value}) =>
    field === 'phone' || field === 'email' ? {label: {key: field}, value} : [],
  );
  return {
    ...fields,
    emails: fields.emails.map(email => email.toLowerCase()),
    notes: appendNotes(fields.notes, formatDetails(invalidValues, language)).slice(
      0,
      CONTACT_LIMITS.notesLength,
    ),
  };
}
