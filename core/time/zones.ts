// Phone code uses date-fns-tz: `@date-fns/tz` needs the `longOffset` format, which Hermes lacks.
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import {toZonedTime} from 'date-fns-tz/toZonedTime';

export function isValidTimeZone(timeZone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(timeZone));
}

/** Returns a date whose local fields are the wall-clock time of `at` in `timeZone`. */
export function toWallClock(at: number, timeZone: string): Date {
  return toZonedTime(at, timeZone);
}

/** Returns the instant at which clocks in `timeZone` show the local fields of `wallClock`. */
export function fromWallClock(wallClock: Date, timeZone: string): number {
  return fromZonedTime(wallClock, timeZone).getTime();
}
