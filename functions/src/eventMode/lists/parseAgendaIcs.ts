import {MAX_DESCRIPTION_LENGTH, MAX_LABEL_LENGTH} from '../../../../core/eventMode/limits';
import {ListRefusedError, type RowError} from '../../../../core/eventMode/listImport';
import type {AgendaItemFields} from '../../../../core/eventMode/types';
import {DAY_MS} from '../../../../core/time/durations';
import {CalendarError} from '../../calendar/calendarError';
import type {Occurrence} from '../../calendar/occurrences';
import {parseIcsEvents} from '../../calendar/parseIcsEvents';
import {DEFAULT_DURATION_MS} from './agendaRows';
import {shortenText} from './convertRows';
import {type EventPeriod, isNearEvent} from './eventDays';
import type {ParsedRow} from './types';

/** Wide enough to tell the owner that a file holds last year's programme. */
const SEARCH_MARGIN_MS = 400 * DAY_MS;

function convertOccurrence(
  {title, description, location, startAt, endAt, allDay}: Occurrence,
  event: EventPeriod,
): AgendaItemFields | RowError {
  if (!isNearEvent(startAt, event)) {
    return 'outsideEvent';
  }
  return allDay
    ? 'missingTime'
    : {
        title: title.trim(),
        description: shortenText(description, MAX_DESCRIPTION_LENGTH),
        location: shortenText(location ?? '', MAX_LABEL_LENGTH),
        startAt,
        endAt: endAt > startAt ? endAt : startAt + DEFAULT_DURATION_MS,
      };
}

export function parseAgendaIcs(icsText: string, event: EventPeriod): ParsedRow[] {
  try {
    return parseIcsEvents({
      icsText,
      rangeStart: event.startAt - SEARCH_MARGIN_MS,
      rangeEnd: event.endAt + SEARCH_MARGIN_MS,
      timeZone: event.timeZone,
    }).map(occurrence => ({
      rowNumber: null,
      excerpt: occurrence.title,
      result: convertOccurrence(occurrence, event),
    }));
  } catch (error) {
    if (error instanceof CalendarError) {
      throw new ListRefusedError(
        error.code === 'calendar_too_large' ? 'list_too_long' : 'list_damaged',
      );
    }
    throw error;
  }
}
