import {generateId} from '../records/ids';
import {CONTACT_LIMITS} from './limits';
import {getDisplayName} from './names';
import type {Contact} from './types';

/** An empty `name` is stored as its fallback name, so every reader can show `name` as it is. */
export function createContact(
  fields: Pick<Contact, 'ownerId' | 'name' | 'createdAt'> & Partial<Contact>,
): Contact {
  return {
    id: generateId(),
    photoUrl: null,
    emails: [],
    phones: [],
    company: null,
    title: null,
    profileUrl: null,
    tags: [],
    notes: '',
    circle: null,
    cadenceDays: null,
    lastTouchAt: null,
    snoozedUntil: null,
    source: 'manual',
    deletedAt: null,
    purgeAt: null,
    mergedIntoId: null,
    ...fields,
    name: getDisplayName(fields).slice(0, CONTACT_LIMITS.textLength),
  };
}
