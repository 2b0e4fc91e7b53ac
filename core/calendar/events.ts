import isEqual from 'lodash/isEqual';
import {generateId} from '../records/ids';
import {MINUTE_MS} from '../time/durations';
import type {CalendarEvent, EventDueTimes, Position} from './types';

export const MAX_EVENT_TITLE_LENGTH = 200;
export const MAX_EVENT_LOCATION_LENGTH = 500;
export const MAX_EVENT_NOTES_LENGTH = 20_000;
export const MAX_EVENT_GOALS_LENGTH = 2000;
export const MAX_ATTENDEE_COUNT = 200;

export function getBriefingTime({startAt}: Pick<CalendarEvent, 'startAt'>): number {
  return startAt - 60 * MINUTE_MS;
}

export function getFollowUpTime({endAt}: Pick<CalendarEvent, 'endAt'>): number {
  return endAt + 30 * MINUTE_MS;
}

/** Whether the event gets a briefing and a follow-up. */
export function isMeeting(event: CalendarEvent): boolean {
  return event.status === 'confirmed' && (event.attendees.length > 0 || event.professional);
}

/** Returns null when there is no briefing, or the event has moved since it was generated. */
export function getCurrentBriefing(event: CalendarEvent): string | null {
  return event.briefingStartAt === event.startAt ? event.briefing : null;
}

export function getEventPosition({customPosition, lat, lng}: CalendarEvent): Position | null {
  return customPosition ?? (lat !== null && lng !== null ? {lat, lng} : null);
}

export function hasOwnerContent({
  notes,
  goals,
  professional,
  customPosition,
}: CalendarEvent): boolean {
  return notes !== '' || goals !== '' || professional || customPosition !== null;
}

function getBriefingDueAt(
  event: Pick<CalendarEvent, 'startAt' | 'endAt'>,
  now: number,
): number | null {
  return event.endAt > now ? Math.max(getBriefingTime(event), now) : null;
}

type RequiredEventFields = 'ownerId' | 'title' | 'startAt' | 'endAt' | 'timeZone';

/** An event that has ended by `now` gets neither a briefing nor a follow-up. */
export function createEvent(
  fields: Pick<CalendarEvent, RequiredEventFields> & Partial<CalendarEvent>,
  now: number,
): CalendarEvent {
  return {
    id: generateId(),
    calendarAccountId: null,
    externalId: null,
    allDay: false,
    status: 'confirmed',
    location: null,
    description: '',
    lat: null,
    lng: null,
    attendees: [],
    notes: '',
    professional: false,
    goals: '',
    customPosition: null,
    briefing: null,
    briefingStartAt: null,
    followUpSent: false,
    briefingDueAt: getBriefingDueAt(fields, now),
    followUpDueAt: fields.endAt > now ? getFollowUpTime(fields) : null,
    ...fields,
  };
}

/** Returns the due times that must be written together with `changes`. */
export function getDueTimeChanges(
  event: CalendarEvent,
  changes: Partial<CalendarEvent>,
  now: number,
): Partial<EventDueTimes> {
  const nextEvent = {...event, ...changes};
  const hasChanged = (field: keyof CalendarEvent): boolean =>
    !isEqual(event[field], nextEvent[field]);
  const dueTimes: Partial<EventDueTimes> = {};

  if ((['startAt', 'status', 'attendees', 'professional'] as const).some(hasChanged)) {
    dueTimes.briefingDueAt = getBriefingDueAt(nextEvent, now);
  }
  if (hasChanged('endAt')) {
    const followUpTime = getFollowUpTime(nextEvent);
    // After its follow-up, only a meeting that is rescheduled into the future gets another.
    const isPending = event.followUpSent ? nextEvent.startAt > now : followUpTime > now;
    dueTimes.followUpDueAt = isPending ? followUpTime : null;
  }
  return dueTimes;
}
