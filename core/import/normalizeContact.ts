import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {isValidDate} from '../contacts/importantDates';
import {CONTACT_LIMITS} from '../contacts/limits';
import {isValidPhoto} from '../contacts/photos';
import {getTagKey, normalizeTag} from '../contacts/tags';
import type {ImportantDateFields} from '../contacts/types';
import {DEFAULT_LANGUAGE, resolveLanguage} from '../i18n/languages';
import {IMPORT_STRINGS} from './locales';
import {parseEmails, parsePhones, parseWebUrl} from './parseValues';
import {joinParts} from './rawContacts';
import type {
  DetailLabel,
  ImportedContact,
  LabeledValue,
  RawContact,
  ValidationError,
} from './types';

/** Earlier years stand for "no year": Apple writes 1604, and others 0 or 1. */
const MIN_YEAR = 1800;
/** Control characters other than tab and line feed, direction marks and byte order marks. */
const INVISIBLE_CHARACTERS =
  /(?![\t\n])[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const PLACEHOLDER = /^([-–—?.0]+|#?n\/?a|none|null|unknown)$/i;
const SYSTEM_GROUP = /^(system group: )?my ?contacts$/i;

/** What does not fit the contact's fields. */
interface Remainder {
  details: LabeledValue[];
  validationErrors: ValidationError[];
}

export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '').trim();
}

function cleanValues(values: string[]): string[] {
  return uniq(values.map(cleanText)).filter(value => value && !PLACEHOLDER.test(value));
}

function normalizeLine(text: string, label: DetailLabel, {details}: Remainder): string {
  const line = cleanText(text).replace(/[\t\n\u00a0]+/g, ' ');
  if (line.length <= CONTACT_LIMITS.textLength) {
    return line;
  }
  details.push({label, value: line});
  return cleanText(line.slice(0, CONTACT_LIMITS.textLength));
}

function limitCount(
  values: string[],
  maxCount: number,
  label: DetailLabel,
  {details}: Remainder,
): string[] {
  values.slice(maxCount).forEach(value => details.push({label, value}));
  return values.slice(0, maxCount);
}

function normalizeEmails(values: string[], remainder: Remainder): string[] {
  const emails = cleanValues(values).flatMap(value => {
    const addresses = parseEmails(value);
    if (!addresses) {
      remainder.validationErrors.push({field: 'email', value});
    }
    return addresses ?? [];
  });
  return limitCount(
    uniqBy(emails, email => email.toLowerCase()),
    CONTACT_LIMITS.emailCount,
    {key: 'email'},
    remainder,
  );
}

function normalizePhones(values: string[], region: string, remainder: Remainder): string[] {
  const phones = limitCount(
    cleanValues(values),
    CONTACT_LIMITS.phoneCount,
    {key: 'phone'},
    remainder,
  ).flatMap(value => {
    const parsedPhones = parsePhones(value, region);
    if (!parsedPhones) {
      remainder.validationErrors.push({field: 'phone', value});
    } else if (parsedPhones.hasRemainder) {
      remainder.details.push({label: {key: 'phone'}, value});
    }
    return parsedPhones?.numbers ?? [];
  });
  return limitCount(uniq(phones), CONTACT_LIMITS.phoneCount, {key: 'phone'}, remainder);
}

function selectProfileUrl(values: string[], {details}: Remainder): string | null {
  const links = cleanValues(values).map(value => ({value, url: parseWebUrl(value)}));
  const profileLink =
    links.find(({url}) => /linkedin\.com\//i.test(url ?? '')) ?? links.find(({url}) => url);
  links
    .filter(link => link !== profileLink)
    .forEach(({value}) => details.push({label: {key: 'website'}, value}));
  return profileLink?.url ?? null;
}

function normalizeTags(values: string[], remainder: Remainder): string[] {
  // Google marks its own groups with an asterisk.
  const tags = cleanValues(values)
    .map(value => cleanText(normalizeTag(value.replace(/^\* /, ''))))
    .filter(tag => !SYSTEM_GROUP.test(tag));
  return limitCount(uniqBy(tags, getTagKey), CONTACT_LIMITS.tagCount, {key: 'tag'}, remainder);
}

export function getDateKey({kind, label, month, day}: ImportantDateFields): string {
  return [kind, label, month, day].join('/');
}

function formatLabel(label: DetailLabel, language: string): string {
  return typeof label === 'string' ? label : IMPORT_STRINGS[resolveLanguage(language)][label.key];
}

function normalizeDates(
  dates: ImportantDateFields[],
  {details}: Remainder,
  language: string,
): ImportantDateFields[] {
  return uniqBy(dates, getDateKey).flatMap(({kind, label, month, day, year}) => {
    const defaultLabel = kind === 'custom' ? formatLabel({key: kind}, language) : null;
    const date = {
      kind,
      label: label ? cleanText(label.slice(0, CONTACT_LIMITS.dateLabelLength)) : defaultLabel,
      month,
      day,
      year: year && year >= MIN_YEAR ? year : null,
    };
    if (isValidDate(date)) {
      return date;
    }
    details.push({
      label: label ?? {key: kind},
      value: [date.year, month, day].filter(Boolean).join('-'),
    });
    return [];
  });
}

export function formatDetails(details: LabeledValue[], language: string): string {
  const lines = details.map(
    ({label, value}) =>
      cleanText(value) && cleanText(joinParts([formatLabel(label, language), value], ': ')),
  );
  return joinParts(uniq(lines), '\n');
}

/** Validates `raw`, and moves what fits no field to the notes. Returns null if it holds nothing. */
export function normalizeContact(
  raw: RawContact,
  index: number,
  region: string,
  language: string = DEFAULT_LANGUAGE,
): ImportedContact | null {
  const remainder: Remainder = {details: [...raw.details], validationErrors: []};
  const {details, validationErrors} = remainder;
  const fields = {
    name: normalizeLine(raw.name, {key: 'name'}, remainder),
    phones: normalizePhones(raw.phones, region, remainder),
    emails: normalizeEmails(raw.emails, remainder),
    company: normalizeLine(raw.company, {key: 'company'}, remainder) || null,
    title: normalizeLine(raw.title, {key: 'title'}, remainder) || null,
    profileUrl: selectProfileUrl(raw.urls, remainder),
    tags: normalizeTags(raw.tags, remainder),
    importantDates: normalizeDates(raw.importantDates, remainder, language),
  };
  const notes = joinParts(
    [...uniq(raw.notes.map(cleanText)), formatDetails(details, language)],
    '\n\n',
  );

  if (!(fields.name || fields.company || fields.emails[0] || fields.phones[0])) {
    if (!(
      notes ||
      fields.title ||
      fields.profileUrl ||
      fields.importantDates[0] ||
      validationErrors[0]
    )) {
      return null;
    }
    validationErrors.push({field: 'name', value: ''});
  }
  if (notes.length > CONTACT_LIMITS.notesLength) {
    validationErrors.push({field: 'notes', value: notes});
  }
  const isPhotoReady = isValidPhoto(raw.photoUri ?? '');
  return {
    ...fields,
    notes: cleanText(notes.slice(0, CONTACT_LIMITS.notesLength)),
    photoDataUri: isPhotoReady ? raw.photoUri : null,
    pendingPhotoUri: isPhotoReady ? null : raw.photoUri,
    rowNumber: raw.rowNumber ?? index + 1,
    validationErrors,
  };
}
