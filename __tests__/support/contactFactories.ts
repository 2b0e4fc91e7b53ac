import {createEvent} from '../../core/calendar/events';
import type {CalendarEvent} from '../../core/calendar/types';
import type {Enrichment, ImportantDate} from '../../core/contacts/types';
import {generateId} from '../../core/records/ids';
import {DAY_MS, HOUR_MS} from '../../core/time/durations';
import {NOW, OWNER_ID} from './factories';

/** By default, a birthday on the day after `NOW`. */
export function buildImportantDate(fields: Partial<ImportantDate> = {}): ImportantDate {
  return {
    id: generateId(),
    contactId: 'maya',
    kind: 'birthday',
    label: null,
    month: 1,
    day: 13,
    year: null,
    ...fields,
  };
}

export function buildEnrichment(fields: Partial<Enrichment> = {}): Enrichment {
  const id = fields.id ?? 'maya';
  return {id, contactId: id, dimensions: {}, roleChanges: [], capturedAt: NOW, ...fields};
}

export const ROLE_CHANGE = {
  previousRole: {title: 'Director', organization: 'Tessel', period: null},
  currentRole: {title: 'VP Product', organization: 'Northwind', period: null},
  capturedAt: NOW,
};

/** A local event on the day before `NOW`. */
export function buildPastEvent(contactIds: string[], fields: Partial<CalendarEvent> = {}) {
  return createEvent({
    id: 'review',
    ownerId: OWNER_ID,
    title: 'Review',
    startAt: NOW - DAY_MS,
    endAt: NOW - DAY_MS + HOUR_MS,
    timeZone: 'UTC',
    attendees: contactIds.map(id => ({name: id, email: `${id}@example.com`, contactId: id})),
    ...fields,
  });
}
