import compact from 'lodash/compact';
import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import {getChangedFields} from '../records/applyWrites';
import {buildDeleteWrite, buildSetWrite, buildUpdateWrite, type Write} from '../records/writes';
import {formatPhone} from './phones';
import {buildContactPhotoWrites} from './photos';
import type {ContactTextValues} from './schemas';
import type {Contact, ImportantDate} from './types';

export interface ContactFormValues
  extends ContactTextValues, Pick<Contact, 'tags' | 'circle' | 'cadenceDays'> {
  importantDates: ImportantDate[];
  /** Null while the photo is unchanged. A null `dataUri` removes it. */
  photoChange: {dataUri: string | null} | null;
}

type ListField = 'emails' | 'phones' | 'tags';

/** An empty list gets one empty row to type in. */
function buildRows(values: string[]): {value: string}[] {
  return (values.length > 0 ? values : ['']).map(value => ({value}));
}

export function buildFormValues(contact: Contact, dates: ImportantDate[]): ContactFormValues {
  return {
    name: contact.name,
    company: contact.company ?? '',
    title: contact.title ?? '',
    profileUrl: contact.profileUrl ?? '',
    notes: contact.notes,
    emails: buildRows(contact.emails),
    phones: buildRows(contact.phones.map(formatPhone)),
    tags: contact.tags,
    circle: contact.circle,
    cadenceDays: contact.cadenceDays,
    importantDates: dates,
    photoChange: null,
  };
}

/**
 * Writes how the validated `values` differ from `contact` and `dates`, which the form opened with.
 * A concurrent change to anything else is kept.
 */
export function buildFormWrites(
  contact: Contact,
  dates: ImportantDate[],
  values: ContactFormValues,
): Write[] {
  const fields = getChangedFields(contact, {
    name: values.name,
    company: values.company || null,
    title: values.title || null,
    profileUrl: values.profileUrl || null,
    notes: values.notes,
    circle: values.circle,
    cadenceDays: values.cadenceDays,
  });
  const lists = {
    emails: compact(values.emails.map(({value}) => value)),
    phones: compact(values.phones.map(({value}) => value)),
    tags: values.tags,
  };
  return [
    buildUpdateWrite('contacts', contact.id, fields, {
      ...('notes' in fields && {baseNotes: contact.notes}),
      arrayUnion: mapValues(lists, (list, key) => difference(list, contact[key as ListField])),
      arrayRemove: mapValues(lists, (list, key) => difference(contact[key as ListField], list)),
    }),
    ...differenceBy(dates, values.importantDates, 'id').map(({id}) =>
      buildDeleteWrite('importantDates', id),
    ),
    ...differenceWith(values.importantDates, dates, isEqual).map(date =>
      buildSetWrite('importantDates', date),
    ),
    ...(values.photoChange ? buildContactPhotoWrites(contact, values.photoChange.dataUri) : []),
  ];
}
