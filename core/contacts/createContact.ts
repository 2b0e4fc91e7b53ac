import {generateId} from '../records/ids';
import type {Contact} from './types';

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
    mergedIntoId: null,
    ...fields,
  };
}
