import type {TableLayout} from '../../../core/import/columns';
import {assertContactCount, ImportRefusedError} from '../../../core/import/limits';
import {normalizeContact} from '../../../core/import/normalizeContact';
import type {ImportSource, ParsedContacts, RawContact} from '../../../core/import/types';

export interface RawContactList {
  source: ImportSource;
  rawContacts: RawContact[];
  table?: TableLayout;
}

export function normalizeContactList(
  {source, rawContacts, table}: RawContactList,
  region: string,
  language?: string,
): ParsedContacts {
  assertContactCount(rawContacts.length);
  const contacts = rawContacts.flatMap(
    (raw, index) => normalizeContact(raw, index, region, language) ?? [],
  );
  if (contacts.length === 0) {
    throw new ImportRefusedError('no_contacts');
  }
  return {source, contacts, table: table ?? null};
}
