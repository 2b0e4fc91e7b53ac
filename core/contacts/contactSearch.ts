import {normalizeText, splitQuery} from '../text/normalizeText';
import {
  createDuplicateIndex,
  type Duplicate,
  getProfileKey,
  type IdentityFields,
} from './duplicates';
import type {Contact} from './types';

export const OTHER_INDEX_LETTER = '#';

/** Latin, Greek and Cyrillic letters, after `normalizeText`. */
const INDEX_LETTER_PATTERN = /^[a-zα-ωа-яєії]/;
const PHONE_QUERY_PATTERN = /^[\d\s()+.-]+$/;
const SEARCHED_FIELDS = ['name', 'company', 'title', 'emails', 'phones', 'tags'] as const;

/** The normalized text of one contact. */
export interface ContactEntry {
  id: string;
  indexLetter: string;
  sortKey: string;
  /** Each searched value between two line feeds. */
  searchText: string;
}

export function createContactEntry(contact: Contact): ContactEntry {
  const {id, name, company, title, emails, phones, tags} = contact;
  const text = normalizeText([name, company, title].concat(emails, phones, tags).join('\n'));
  const hasIndexLetter = INDEX_LETTER_PATTERN.test(text);
  return {
    id,
    indexLetter: hasIndexLetter ? text[0].toUpperCase() : OTHER_INDEX_LETTER,
    sortKey: hasIndexLetter ? text : `\uffff${text}`,
    searchText: `\n${text}\n`,
  };
}

/** Whether `createContactEntry` returns equal entries for `a` and `b`. */
export function hasSameEntry(a: Contact, b: Contact): boolean {
  return (
    a === b || (a.id === b.id && SEARCHED_FIELDS.every(key => String(a[key]) === String(b[key])))
  );
}

export function compareEntries(a: ContactEntry, b: ContactEntry): number {
  return a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey);
}

/** Returns the entries that contain every term of `query`, or the phone number that it spells. */
export function searchEntries(entries: ContactEntry[], query: string): ContactEntry[] {
  const terms = splitQuery(query);
  if (terms.length === 0) {
    return entries;
  }
  // E.164 has no separators and no leading trunk zero.
  const digits = PHONE_QUERY_PATTERN.test(query) && query.replace(/\D/g, '').replace(/^0+/, '');
  return entries.filter(
    ({searchText}) =>
      terms.every(term => searchText.includes(term)) || (digits && searchText.includes(digits)),
  );
}

/**
 * Returns a contact that `fields` may duplicate, down to an equal name. It indexes only the
 * contacts that share a value with `fields`, so that it can run on each keystroke.
 */
export function findSimilarContact(
  entries: ContactEntry[],
  contacts: Record<string, Contact>,
  fields: IdentityFields & {id: string},
): Duplicate<Contact> | null {
  const {name = '', emails = [], phones = []} = fields;
  const values = [name, ...emails, ...phones]
    .filter(value => value.trim())
    .map(value => `\n${normalizeText(value.trim())}\n`);
  const profileKey = getProfileKey(fields.profileUrl ?? '');
  const candidates = entries
    .filter(
      ({id, searchText}) =>
        values.some(value => searchText.includes(value)) ||
        (profileKey && contacts[id].profileUrl?.toLowerCase().includes(profileKey)),
    )
    .flatMap(({id}) => (id === fields.id ? [] : contacts[id]));
  const index = createDuplicateIndex(candidates);
  return index.findDuplicate(fields) ?? index.findDuplicate({name});
}
