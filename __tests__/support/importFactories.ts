import {normalizeContact} from '../../core/import/normalizeContact';
import {createRawContact} from '../../core/import/rawContacts';
import type {ImportedContact, RawContact} from '../../core/import/types';

export function buildImportedContact(fields: Partial<RawContact> = {}) {
  return normalizeContact(
    createRawContact({name: 'Maya Chen', ...fields}),
    0,
    'GB',
  ) as ImportedContact;
}
