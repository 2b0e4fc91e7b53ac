import differenceBy from 'lodash/differenceBy';
import isEmpty from 'lodash/isEmpty';
import omitBy from 'lodash/omitBy';
import uniqBy from 'lodash/uniqBy';
import {getChangedFields} from '../records/applyWrites';
import {deriveId} from '../records/ids';
import {buildCreateWrite, buildUpdateWrite, type Write} from '../records/writes';
import {CONTACT_LIMITS} from './limits';
import {hasFallbackName} from './names';
import {buildContactPhotoWrites} from './photos';
import type {Contact, ImportantDate, ImportantDateFields} from './types';

type ScalarField = 'company' | 'title' | 'profileUrl' | 'circle' | 'cadenceDays';
type ListField = 'emails' | 'phones' | 'tags';

export interface IncomingFields extends Partial<
  Pick<Contact, 'name' | 'notes' | ListField | ScalarField>
> {
  importantDates?: ImportantDateFields[];
  photoDataUri?: string | null;
}

function listNewValues(values: string[], incomingValues: string[]): string[] {
  const getKey = (value: string): string => value.toLowerCase();
  return differenceBy(uniqBy(incomingValues, getKey), values, getKey);
}

/** Appends `incomingNotes` as a paragraph, unless `notes` already contains it. */
export function appendNotes(notes: string, incomingNotes: string): string {
  return notes.includes(incomingNotes.trim()) ? notes : `${notes}\n\n${incomingNotes}`.trim();
}

/** Whether `contact` stays within `CONTACT_LIMITS` when `incoming` is merged into it. */
export function canMergeFields(
  contact: Pick<Contact, 'notes' | ListField>,
  incoming: IncomingFields,
): boolean {
  const countValues = (field: ListField): number =>
    contact[field].length + listNewValues(contact[field], incoming[field] ?? []).length;
  return (
    appendNotes(contact.notes, incoming.notes ?? '').length <= CONTACT_LIMITS.notesLength &&
    countValues('emails') <= CONTACT_LIMITS.emailCount &&
    countValues('phones') <= CONTACT_LIMITS.phoneCount &&
    countValues('tags') <= CONTACT_LIMITS.tagCount
  );
}

function buildFieldWrites(contact: Contact, incoming: IncomingFields): Write[] {
  const {name = '', notes = '', emails = [], phones = [], tags = []} = incoming;
  const fields = getChangedFields(contact, {
    name: hasFallbackName(contact) && !hasFallbackName({...incoming, name}) ? name : contact.name,
    company: contact.company ?? (incoming.company || null),
    title: contact.title ?? (incoming.title || null),
    profileUrl: contact.profileUrl ?? (incoming.profileUrl || null),
    circle: contact.circle ?? incoming.circle ?? null,
    cadenceDays: contact.cadenceDays ?? incoming.cadenceDays ?? null,
    notes: appendNotes(contact.notes, notes),
  });
  const arrayUnion = omitBy(
    {
      emails: listNewValues(contact.emails, emails),
      phones: listNewValues(contact.phones, phones),
      tags: listNewValues(contact.tags, tags),
    },
    isEmpty,
  );
  return isEmpty(fields) && isEmpty(arrayUnion)
    ? []
    : [buildUpdateWrite('contacts', contact.id, fields, {arrayUnion})];
}

/** A missing year agrees with any year. */
function isSameDate(a: ImportantDateFields, b: ImportantDateFields): boolean {
  return (
    a.kind === b.kind &&
    a.month === b.month &&
    a.day === b.day &&
    (a.kind !== 'custom' || a.label === b.label) &&
    (a.year === null || b.year === null || a.year === b.year)
  );
}

function buildDateWrites(
  contactId: string,
  existingDates: ImportantDate[],
  incomingDate: ImportantDateFields,
): Write[] {
  const {kind, label, month, day, year} = incomingDate;
  const existingDate = existingDates.find(date => isSameDate(date, incomingDate));
  if (!existingDate) {
    const id = deriveId(contactId, kind, label ?? '', month, day, year ?? '');
    return [buildCreateWrite('importantDates', {id, contactId, kind, label, month, day, year})];
  }
  return existingDate.year === null && year !== null
    ? [buildUpdateWrite('importantDates', existingDate.id, {year})]
    : [];
}

/**
 * Adds what `contact` lacks, and replaces nothing but a fallback name. Check `canMergeFields` first.
 * `existingDates` are the contact's own. Returns no writes when `incoming` holds nothing new.
 */
export function buildMergeFieldWrites(
  contact: Contact,
  incoming: IncomingFields,
  existingDates: ImportantDate[] = [],
): Write[] {
  const {importantDates = [], photoDataUri} = incoming;
  return [
    ...buildFieldWrites(contact, incoming),
    ...importantDates.flatMap(date => buildDateWrites(contact.id, existingDates, date)),
    ...(photoDataUri && !contact.photoUrl ? buildContactPhotoWrites(contact, photoDataUri) : []),
  ];
}
