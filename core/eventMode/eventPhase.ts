import type {CalendarEvent} from '../calendar/types';

export type EventPhase = 'upcoming' | 'live' | 'over';

export function getEventPhase(
  {startAt, endAt}: Pick<CalendarEvent, 'startAt' | 'endAt'>,
  now: number,
): EventPhase {
  if (now < startAt) {
    return 'upcoming';
  }
  return now < endAt ? 'live' : 'over';
}
