import {TZDate} from '@date-fns/tz';

export interface Invitee {
  name: string;
  email: string;
  /** Set where the provider itself identifies the account's holder. */
  isOwner: boolean;
  /** A room or equipment. */
  isResource: boolean;
  hasDeclined: boolean;
}

/** One occurrence that is not cancelled, in the shape that every provider maps to. */
export interface Occurrence {
  /** The iCalendar UID, which every copy of an invitation shares. */
  uid: string;
  /**
   * The original start of an occurrence in a series: epoch milliseconds, or `YYYY-MM-DD` in an
   * all-day series. Null for a single event.
   */
  recurrenceId: number | string | null;
  title: string;
  startAt: number;
  endAt: number;
  allDay: boolean;
  location: string | null;
  description: string;
  lat: number | null;
  lng: number | null;
  /** Includes the organizer. */
  invitees: Invitee[];
}

export interface OccurrenceRange {
  rangeStart: number;
  /** Exclusive. */
  rangeEnd: number;
  /** Applies to floating times and to the midnight of all-day events. */
  timeZone: string;
}

export function isInRange(
  {startAt, endAt}: Pick<Occurrence, 'startAt' | 'endAt'>,
  {rangeStart, rangeEnd}: OccurrenceRange,
): boolean {
  return startAt < rangeEnd && (endAt > rangeStart || startAt >= rangeStart);
}

/** `isoDate` starts with `YYYY-MM-DD`. */
export function getMidnight(isoDate: string, timeZone: string): number {
  const [year, month, day] = isoDate.slice(0, 10).split('-').map(Number);
  return new TZDate(year, month - 1, day, timeZone).getTime();
}

/** Sets `isOwner` on the invitees who have one of `ownerEmails`. */
export function markOwner(occurrence: Occurrence, ownerEmails: string[]): Occurrence {
  const emails = ownerEmails.map(email => email.toLowerCase());
  const invitees = occurrence.invitees.map(invitee =>
    emails.includes(invitee.email.toLowerCase()) ? {...invitee, isOwner: true} : invitee,
  );
  return {...occurrence, invitees};
}
