import type {Contact, ImportantDateFields} from '../contacts/types';
import type {RecordMap} from '../records/collections';
import {deriveId} from '../records/ids';
import {CONTACT_FIELDS} from './planImport';

const IMPORT_ID_LENGTH = 16;
const CHECKSUM_MODULUS = 2 ** 31 - 1;
const CHECKSUM_BASE = 65_599;
const CHECKSUM_FIELDS = [
  ...CONTACT_FIELDS,
  'photoUrl',
  'circle',
  'cadenceDays',
  'lastTouchAt',
  'deletedAt',
] as const;

/** A polynomial hash. SHA-256 in JavaScript is too slow for thousands of contacts on a phone. */
export function computeChecksum(text: string): string {
  let checksum = 0;
  for (let index = 0; index < text.length; index++) {
    checksum = (checksum * CHECKSUM_BASE + text.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return checksum.toString(36);
}

/** The same content gets the same id, unless an earlier import has it, whose records must stay. */
export function deriveImportId(contentId: string, imports: RecordMap<'imports'>): string {
  for (let attemptIndex = 0; ; attemptIndex++) {
    const id = deriveId(contentId, attemptIndex).slice(0, IMPORT_ID_LENGTH);
    if (!imports[id]) {
      return id;
    }
  }
}

/** An imported contact's id ends with this, so that Undo can tell whether it has been changed. */
export function getContentSuffix(contact: Contact, dates: ImportantDateFields[]): string {
  const dateKeys = dates.map(({kind, label, month, day, year}) =>
    [kind, label, month, day, year].join(),
  );
  return `-${computeChecksum(JSON.stringify([CHECKSUM_FIELDS.map(field => contact[field]), dateKeys.sort()]))}`;
}
