import {startOfDay} from 'date-fns/startOfDay';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {addDays} from 'date-fns/addDays';
import {getFormChanges} from '../records/formChanges';
import {HOUR_MS} from '../time/durations';
import {getEventDays, getNextDayStart} from './agenda';
import type {EventFormValues} from './schemas';
import type {CalendarEvent} from './types';

const DEFAULT_START_HOUR = 9;

/** In the device's zone. */
export type EventPeriod = Pick<CalendarEvent, 'startAt' | 'endAt' | 'allDay'>;

/** A new event starts at the next full hour today, and in the morning on any other day. */
export function getNewEventValues(day: number, now: number): EventFormValues {
  const isToday = differenceInCalendarDays(day, now) === 0;
  const startAt = new Date(day).setHours(
    isToday ? new Date(now).getHours() + 1 : DEFAULT_START_HOUR,
    0,
    0,
    0,
  );
  return {
    title: '',
    startAt,
    endAt: startAt + HOUR_MS,
    allDay: false,
    location: null,
    attendees: [],
    notes: '',
    professional: false,
  };
}

export function getEventValues(event: CalendarEvent): EventFormValues {
  const {title, startAt, endAt, allDay, location, attendees, notes, professional} = event;
  const {firstDay, lastDay} = getEventDays(event);
  const times = allDay ? {startAt: firstDay, endAt: getNextDayStart(lastDay)} : {startAt, endAt};
  return {title, ...times, allDay, location, attendees, notes, professional};
}

export function setAllDay({startAt, endAt}: EventPeriod, allDay: boolean): EventPeriod {
  const lastInstant = Math.max(startAt, endAt - 1);
  return allDay
    ? {allDay, startAt: startOfDay(startAt).getTime(), endAt: getNextDayStart(lastInstant)}
    : {
        allDay,
        startAt: new Date(startAt).setHours(DEFAULT_START_HOUR, 0, 0, 0),
        endAt: new Date(lastInstant).setHours(DEFAULT_START_HOUR + 1, 0, 0, 0),
      };
}

/** Keeps the duration. */
export function moveStart(period: EventPeriod, startAt: number): EventPeriod {
  const endAt = period.allDay
    ? addDays(startAt, differenceInCalendarDays(period.endAt, period.startAt)).getTime()
    : startAt + period.endAt - period.startAt;
  return {...period, startAt, endAt};
}

/** The fields of the period change together, so that edits from two devices cannot invert it. */
export function getEventChanges(
  initialValues: EventFormValues,
  currentEvent: CalendarEvent,
  values: EventFormValues,
  timeZone: string,
): Partial<CalendarEvent> {
  const changes = getFormChanges(initialValues, currentEvent, values);
  const {startAt, endAt, allDay} = values;
  const hasMoved = 'startAt' in changes || 'endAt' in changes || 'allDay' in changes;
  return hasMoved ? {...changes, startAt, endAt, allDay, timeZone} : changes;
}
