import type {CalendarErrorCode, CalendarSummary} from '../../../../core/calendar/types';
import {SECOND_MS} from '../../../../core/time/durations';
import {CalendarError} from '../calendarError';
import type {Occurrence, OccurrenceRange} from '../occurrences';

/** Fetches and maps for one sync of one account. A method returns everything, or throws. */
export interface CalendarClient {
  /** `isSelected` is the default for a new account. */
  listCalendars(): Promise<CalendarSummary[]>;
  listOccurrences(calendarId: string, range: OccurrenceRange): Promise<Occurrence[]>;
}

const ERROR_CODES_BY_STATUS: Partial<Record<number, CalendarErrorCode>> = {
  401: 'calendar_unauthorized',
  403: 'calendar_not_found',
  404: 'calendar_not_found',
  410: 'calendar_not_found',
};

export function createResponseError(
  {status, headers}: Response,
  code: CalendarErrorCode = ERROR_CODES_BY_STATUS[status] ?? 'calendar_unavailable',
): CalendarError {
  const retryAfterMs = (Number(headers.get('Retry-After')) || 0) * SECOND_MS;
  return new CalendarError(code, `The provider answered with status ${status}.`, retryAfterMs);
}
