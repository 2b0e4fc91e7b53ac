import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {DAY_MS, MINUTE_MS} from '../time/durations';
import {toWallClock} from '../time/zones';
import {isMeeting} from './events';
import type {CalendarEvent} from './types';

/** A meeting that has just begun stays ahead of the following one for this long. */
const LATE_ARRIVAL_MS = 15 * MINUTE_MS;

type EventTimes = Pick<CalendarEvent, 'startAt' | 'endAt' | 'allDay' | 'timeZone'>;

/** Returns midnights in the device's zone. An all-day event keeps its dates in every zone. */
export function getEventDays({startAt, endAt, allDay, timeZone}: EventTimes): {
  firstDay: number;
  lastDay: number;
} {
  function getDayStart(at: number): number {
    const date = allDay ? toWallClock(at, timeZone) : new Date(at);
    return new Date(date.getFullYear(), date.getMonth(), date.getDate()).getTime();
  }
  return {firstDay: getDayStart(startAt), lastDay: getDayStart(Math.max(startAt, endAt - 1))};
}

export function getNextDayStart(day: number): number {
  return startOfDay(addDays(day, 1)).getTime();
}

/** Lists each event under every local midnight from `rangeStart` to `rangeEnd` that it covers. */
export function groupEventsByDay(
  events: CalendarEvent[],
  rangeStart: number,
  rangeEnd: number,
): Map<number, CalendarEvent[]> {
  const eventsByDay = new Map<number, CalendarEvent[]>();
  const nearbyEvents = events.filter(
    ({startAt, endAt}) => endAt > rangeStart - 2 * DAY_MS && startAt < rangeEnd + 2 * DAY_MS,
  );
  for (const event of nearbyEvents) {
    const {firstDay, lastDay} = getEventDays(event);
    for (
      let day = Math.max(firstDay, rangeStart);
      day <= Math.min(lastDay, rangeEnd);
      day = getNextDayStart(day)
    ) {
      const dayEvents = eventsByDay.get(day) ?? [];
      dayEvents.push(event);
      eventsByDay.set(day, dayEvents);
    }
  }
  return eventsByDay;
}

export type AgendaEntry = {key: string; day: number} & (
  {type: 'heading' | 'emptyDay'} | {type: 'event'; event: CalendarEvent}
);

/** Returns the rows of the first `eventCount` events from `firstDay`, which always has a heading. */
export function listAgendaEntries(
  sortedEvents: CalendarEvent[],
  firstDay: number,
  eventCount: number,
): AgendaEntry[] {
  const events = sortedEvents
    .filter(
      event =>
        event.endAt > firstDay + 2 * DAY_MS ||
        (event.endAt > firstDay - 2 * DAY_MS && getEventDays(event).lastDay >= firstDay),
    )
    .slice(0, eventCount);
  // Bounds the rows of an event that lasts for months.
  const rangeEnd = Math.max(firstDay, events[events.length - 1]?.startAt ?? 0) + 14 * DAY_MS;
  const eventsByDay = new Map([[firstDay, []], ...groupEventsByDay(events, firstDay, rangeEnd)]);
  return [...eventsByDay]
    .sort(([dayA], [dayB]) => dayA - dayB)
    .flatMap(([day, dayEvents]): AgendaEntry[] => [
      {type: 'heading', key: `heading-${day}`, day},
      ...dayEvents.map((event): AgendaEntry => ({
        type: 'event',
        key: `${day}-${event.id}`,
        day,
        event,
      })),
      ...(dayEvents.length === 0 ? [{type: 'emptyDay' as const, key: 'emptyDay', day}] : []),
    ]);
}

/** Returns the meeting that starts within the hour, or else the first that is in progress or within a day. */
export function findNextMeeting(
  sortedEvents: CalendarEvent[],
  now: number,
): CalendarEvent | undefined {
  const meetings = sortedEvents.filter(
    event => event.endAt > now && event.startAt < now + DAY_MS && isMeeting(event),
  );
  const imminentMeeting = meetings.find(
    ({startAt}) => startAt > now - LATE_ARRIVAL_MS && startAt <= now + 60 * MINUTE_MS,
  );
  return (
    imminentMeeting ??
    meetings.find(({allDay, professional}) => !allDay || professional) ??
    meetings[0]
  );
}
