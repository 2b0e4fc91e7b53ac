import {DAY_MS} from '../time/durations';
import {fromWallClock, toWallClock} from '../time/zones';
import type {ImportantDate} from './types';

/** A year that has every month and day. */
export const LEAP_YEAR = 2000;

type CalendarDate = Pick<ImportantDate, 'month' | 'day' | 'year'>;

export interface DateOccurrence {
  date: ImportantDate;
  /** The start of the day in the given time zone. */
  startAt: number;
  /** 0 is today and 1 is tomorrow. */
  daysUntil: number;
  /** The age or the number of the anniversary; null without an earlier `date.year`. */
  yearCount: number | null;
}

/** `month` is 1 to 12. */
export function getMonthLength(month: number, year: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function isValidDate({month, day, year}: CalendarDate): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= getMonthLength(month, year ?? LEAP_YEAR);
}

/** Returns the day of the month in `year`. 29 February falls on the 28th in a non-leap year. */
function getObservedDay({month, day}: CalendarDate, year: number): number {
  return Math.min(day, getMonthLength(month, year));
}

/** Returns each date's next occurrence, from today until `maxDaysUntil`, soonest first. */
export function listUpcomingDates(
  dates: ImportantDate[],
  now: number,
  timeZone: string,
  maxDaysUntil: number = Infinity,
): DateOccurrence[] {
  const today = toWallClock(now, timeZone);
  const currentYear = today.getFullYear();
  const todayUtc = Date.UTC(currentYear, today.getMonth(), today.getDate());

  function getDaysUntil(date: ImportantDate, year: number): number {
    return (Date.UTC(year, date.month - 1, getObservedDay(date, year)) - todayUtc) / DAY_MS;
  }

  const occurrences: DateOccurrence[] = [];
  for (const date of dates) {
    const firstYear = Math.max(currentYear, date.year ?? 0);
    const year = getDaysUntil(date, firstYear) < 0 ? firstYear + 1 : firstYear;
    const daysUntil = getDaysUntil(date, year);
    if (daysUntil <= maxDaysUntil) {
      occurrences.push({
        date,
        daysUntil,
        startAt: fromWallClock(
          new Date(year, date.month - 1, getObservedDay(date, year)),
          timeZone,
        ),
        yearCount: date.year !== null && date.year < year ? year - date.year : null,
      });
    }
  }
  return occurrences.sort((a, b) => a.daysUntil - b.daysUntil);
}
