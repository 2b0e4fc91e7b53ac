import {TZDate} from '@date-fns/tz';
import {addDays, differenceInCalendarDays, startOfDay} from 'date-fns';
import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import once from 'lodash/once';
import range from 'lodash/range';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {normalizeText} from '../../../../core/text/normalizeText';
import {DAY_MS} from '../../../../core/time/durations';
import {parseDateCandidates} from '../../import/parseDateText';

/** Workshops and parties take place this long before or after the event itself. */
const MARGIN_MS = 7 * DAY_MS;
const WEEKDAY_LOCALES = ['sv', 'nl', 'pt', 'it', 'es', 'fr', 'de', 'en'];
const NUMBERED_DAY =
  /^(?:(?:day|tag|dia|jour|giorno|dag) ?)?([1-9])(?:$|(?<=[a-z] ?\d)[ ,:–—-]+(.*))/;

/** `timeZone` is the zone of the list's times. */
export type EventPeriod = Pick<CalendarEvent, 'startAt' | 'endAt' | 'timeZone'>;

const getWeekdaysByName = once(() => {
  const weekdaysByName = new Map<string, number>();
  for (const locale of WEEKDAY_LOCALES) {
    for (const weekday of ['long', 'short'] as const) {
      const format = new Intl.DateTimeFormat(locale, {weekday, timeZone: 'UTC'});
      for (const date of range(7).map(index => new Date(index * DAY_MS))) {
        weekdaysByName.set(normalizeText(format.format(date)).replace('.', ''), date.getUTCDay());
      }
    }
  }
  return weekdaysByName;
});

export function isNearEvent(at: number, {startAt, endAt}: EventPeriod): boolean {
  return at >= startAt - MARGIN_MS && at <= endAt + MARGIN_MS;
}

function getFirstDay({startAt, timeZone}: EventPeriod): TZDate {
  return startOfDay(new TZDate(startAt, timeZone));
}

/** Returns the day of an event that lasts at most 24 hours. A longer event has no default day. */
export function getDefaultDay(period: EventPeriod): TZDate | null {
  return period.endAt - period.startAt <= DAY_MS ? getFirstDay(period) : null;
}

/** The event settles a missing year and the order of day and month: the nearest reading wins. */
function parseCalendarDay(text: string, firstDay: TZDate): TZDate | null {
  const eventYear = firstDay.getFullYear();
  const nearYears = [eventYear - 1, eventYear, eventYear + 1];
  const days = compact(Object.values(parseDateCandidates(text))).flatMap(({year, month, day}) => {
    // `parseDateCandidates` reads a two-digit year as a past one.
    const years = year === null ? nearYears : [nearYears.includes(year + 100) ? year + 100 : year];
    return years.map(fullYear => new TZDate(fullYear, month - 1, day, firstDay.timeZone));
  });
  return minBy(days, day => Math.abs(differenceInCalendarDays(day, firstDay))) ?? null;
}

/** Reads a date, a weekday or `Day 2` as a local midnight. Returns null for other text. */
export function parseEventDay(text: string, period: EventPeriod): TZDate | null {
  const firstDay = getFirstDay(period);
  const getDayAt = (dayOffset: number): TZDate => addDays(firstDay, dayOffset);
  const plainText = normalizeText(text).replace(/[.:]$/, '');
  const weekday = getWeekdaysByName().get(plainText);
  if (weekday !== undefined) {
    return getDayAt((weekday - firstDay.getDay() + 7) % 7);
  }
  const [, dayNumber, dateText = ''] = NUMBERED_DAY.exec(plainText) ?? [];
  return dayNumber
    ? (parseCalendarDay(dateText, firstDay) ?? getDayAt(Number(dayNumber) - 1))
    : parseCalendarDay(plainText, firstDay);
}
