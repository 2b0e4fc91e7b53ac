import {createEvent} from '../../core/calendar/events';
import type {Attendee, CalendarAccount, CalendarEvent} from '../../core/calendar/types';
import {HOUR_MS} from '../../core/time/durations';
import type {FakeEvent} from '../../dev/services/calendar/fakeCalendarAccount';
import {NOW, OWNER_ID} from './factories';

export const MAYA_ATTENDEE: Attendee = {
  name: 'Maya Chen',
  email: 'maya@example.com',
  contactId: null,
};

/** A local meeting with Maya that lasts an hour, by default from 12:00 UTC on the day of `NOW`. */
export function buildEvent(fields: Partial<CalendarEvent> = {}, now = NOW): CalendarEvent {
  const {startAt = NOW + 3 * HOUR_MS} = fields;
  return createEvent(
    {
      ownerId: OWNER_ID,
      title: 'Pilot review',
      startAt,
      endAt: startAt + HOUR_MS,
      timeZone: 'Europe/London',
      attendees: [MAYA_ATTENDEE],
      ...fields,
    },
    now,
  );
}

/** The same meeting as a provider holds it. */
export function buildFakeEvent(fields: Partial<FakeEvent> = {}): FakeEvent {
  const {startAt = NOW + 3 * HOUR_MS} = fields;
  return {
    uid: 'pilot@example.com',
    title: 'Pilot review',
    startAt,
    endAt: startAt + HOUR_MS,
    invitees: [MAYA_ATTENDEE],
    ...fields,
  };
}

export function buildCalendarAccount(fields: Partial<CalendarAccount> = {}): CalendarAccount {
  return {
    id: 'google',
    provider: 'google',
    externalAccountId: 'alex',
    label: 'alex.rossi@gmail.example',
    serverUrl: null,
    calendars: [
      {id: 'work', name: 'Work', isSelected: true},
      {id: 'family', name: 'Family', isSelected: false},
    ],
    state: 'active',
    lastSyncAt: NOW,
    error: null,
    failureCount: 0,
    syncDueAt: null,
    ...fields,
  };
}
