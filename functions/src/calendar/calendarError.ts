import type {CalendarErrorCode} from '../../../core/calendar/types';

/** A failure that the calendar or its provider caused. `message` holds no address or credential. */
export class CalendarError extends Error {
  constructor(
    readonly code: CalendarErrorCode,
    message: string,
    /** The delay that the provider asked for. */
    readonly retryAfterMs: number = 0,
  ) {
    super(message);
  }
}

const MAX_OCCURRENCE_COUNT = 5000;

export function assertOccurrenceCount(occurrenceCount: number): void {
  if (occurrenceCount > MAX_OCCURRENCE_COUNT) {
    throw new CalendarError(
      'calendar_too_large',
      `The range has more than ${MAX_OCCURRENCE_COUNT} occurrences.`,
    );
  }
}
