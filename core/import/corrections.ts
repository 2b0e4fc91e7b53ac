import {CONTACT_LIMITS} from '../contacts/limits';
import {normalizeContact} from './normalizeContact';
import {parseEmails, parsePhones} from './parseValues';
import {createRawContact} from './rawContacts';
import type {ImportedContact, ValidationError} from './types';

/** An empty phone or e-mail address is valid: it removes the value. */
export function isValidCorrection({field, value}: ValidationError, region: string): boolean {
  const text = value.trim();
  switch (field) {
    case 'name':
      return text !== '';
    case 'phone':
      return text === '' || parsePhones(text, region) !== null;
    case 'email':
      return text === '' || parseEmails(text) !== null;
    case 'notes':
      return text.length <= CONTACT_LIMITS.notesLength;
  }
}

/** `corrections` are the contact's `validationErrors` with the values that the owner has typed. */
export function applyCorrections(
  contact: ImportedContact,
  corrections: ValidationError[],
  region: string,
  language?: string,
): ImportedContact {
  const listValues = (field: ValidationError['field']): string[] =>
    corrections.filter(correction => correction.field === field).map(({value}) => value);
  const raw = createRawContact({
    name: listValues('name')[0] ?? contact.name,
    company: contact.company ?? '',
    title: contact.title ?? '',
    emails: [...contact.emails, ...listValues('email')],
    phones: [...contact.phones, ...listValues('phone')],
    urls: [contact.profileUrl ?? ''],
    tags: contact.tags,
    notes: [listValues('notes')[0] ?? contact.notes],
    importantDates: contact.importantDates,
    photoUri: contact.photoDataUri ?? contact.pendingPhotoUri,
  });
  return normalizeContact(raw, contact.rowNumber - 1, region, language) ?? contact;
}
