import {buildActivityDeleteWrite, buildActivityWrite} from '../feed/activityWrites';
import {buildCreateWrite, buildDeleteWrite, buildUpdateWrite, type Write} from '../records/writes';
import {getDueTimeChanges, isMeeting} from './events';
import type {CalendarEvent} from './types';

export function buildEventActivityWrite({id, ownerId, startAt}: CalendarEvent): Write {
  return buildActivityWrite({ownerId, type: 'event', refId: id, at: startAt});
}

/** A meeting enters the Feed with its follow-up, or at once when it is entered afterwards. */
export function buildEventCreationWrites(event: CalendarEvent, now: number): Write[] {
  const isPastMeeting = isMeeting(event) && event.endAt <= now;
  return [
    buildCreateWrite('events', event),
    ...(isPastMeeting ? [buildEventActivityWrite(event)] : []),
  ];
}

/** Every change to an event uses this, so that its due times and its Feed row follow. */
export function buildEventUpdateWrites(
  event: CalendarEvent,
  changes: Partial<CalendarEvent>,
  now: number,
): Write[] {
  const nextEvent = {...event, ...changes};
  const writes = [
    buildUpdateWrite('events', event.id, {...changes, ...getDueTimeChanges(event, changes, now)}),
  ];
  if (nextEvent.startAt === event.startAt) {
    return writes;
  }
  if (isMeeting(nextEvent) && nextEvent.endAt <= now) {
    writes.push(buildEventActivityWrite(nextEvent));
  } else if (event.endAt <= now) {
    writes.push(buildActivityDeleteWrite('event', event.id));
  }
  return writes;
}

export function buildEventDeletionWrites(event: CalendarEvent, now: number): Write[] {
  return [
    buildDeleteWrite('events', event.id),
    ...(event.startAt <= now ? [buildActivityDeleteWrite('event', event.id)] : []),
  ];
}
