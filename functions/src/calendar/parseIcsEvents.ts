import {runInNewContext} from 'node:vm';
import groupBy from 'lodash/groupBy';
import isDate from 'lodash/isDate';
import {deriveId} from '../../../core/records/ids';
import {SECOND_MS} from '../../../core/time/durations';
import {assertOccurrenceCount, CalendarError} from './calendarError';
import {
  findPropertyValue,
  isProperty,
  listComponents,
  omitSubcomponents,
  parseEventLines,
  splitContentLines,
} from './ics/components';
import {type EventComponent, expandSeries} from './ics/expandSeries';
import {createZoneNormalizer} from './ics/timeZones';
import type {Occurrence, OccurrenceRange} from './occurrences';

const PARSE_TIMEOUT_MS = 30 * SECOND_MS;
const SUB_HOURLY_RULE = /FREQ=(SECONDLY|MINUTELY)|BYSECOND=\d+,/;

export interface IcsInput extends OccurrenceRange {
  icsText: string;
}

function parseAdditionalStarts(line: string): Date[] {
  const separatorIndex = line.lastIndexOf(':');
  const parameters = line.slice('RDATE'.length, separatorIndex);
  return line
    .slice(separatorIndex + 1)
    .split(',')
    .map(period => parseEventLines([`DTSTART${parameters}:${period.split('/')[0]}`]).start);
}

function parseComponent(
  sourceLines: string[],
  normalizeZone: (line: string) => string,
): EventComponent {
  if (SUB_HOURLY_RULE.test(findPropertyValue(sourceLines, 'RRULE') ?? '')) {
    throw new CalendarError('calendar_too_large', 'An RRULE repeats by the second or minute.');
  }
  const lines = sourceLines.filter(line => !/^[\w-]+:$/.test(line)).map(normalizeZone);
  const event = parseEventLines(lines);
  const additionalStarts = lines
    .filter(line => isProperty(line, 'RDATE'))
    .flatMap(parseAdditionalStarts);
  // node-ical keeps a date that it cannot parse as a string.
  const invalidDate = [event.start, event.end, event.recurrenceid, ...additionalStarts].find(
    date => date && !isDate(date),
  );
  if (invalidDate) {
    throw new CalendarError('calendar_invalid', `"${invalidDate}" is not an iCalendar date.`);
  }
  return {
    uid:
      findPropertyValue(lines, 'UID') ??
      deriveId(
        ...['SUMMARY', 'DTSTART', 'LOCATION'].map(name => findPropertyValue(lines, name) ?? ''),
      ),
    event,
    additionalStarts,
    appliesToFuture: sourceLines.some(line => /^RECURRENCE-ID.*;RANGE=THISANDFUTURE/.test(line)),
  };
}

function listOccurrences({icsText, ...range}: IcsInput): Occurrence[] {
  const lines = splitContentLines(icsText);
  const lastBoundary = lines.findLast(line => /^(BEGIN|END):/.test(line));
  if (!lines.includes('BEGIN:VCALENDAR') || lastBoundary !== 'END:VCALENDAR') {
    throw new CalendarError('calendar_invalid', 'icsText is not a complete VCALENDAR.');
  }
  const normalizeZone = createZoneNormalizer(
    lines,
    range.timeZone,
    new Date(range.rangeStart).getUTCFullYear(),
  );
  const components = listComponents(lines, 'VEVENT')
    .map(omitSubcomponents)
    .filter(eventLines => findPropertyValue(eventLines, 'DTSTART'))
    .map(eventLines => parseComponent(eventLines, normalizeZone));

  const occurrences: Occurrence[] = [];
  for (const series of Object.values(groupBy(components, 'uid'))) {
    const seriesOccurrences = expandSeries(series, range);
    assertOccurrenceCount(occurrences.length + seriesOccurrences.length);
    occurrences.push(...seriesOccurrences);
  }
  return occurrences.sort((a, b) => a.startAt - b.startAt);
}

/**
 * Returns the occurrences that overlap the range, by start time and without cancelled ones.
 * Throws a `CalendarError` for a text that is truncated, malformed or past a limit.
 */
export function parseIcsEvents(input: IcsInput): Occurrence[] {
  try {
    // Expansion is synchronous, and only `vm` can interrupt a rule that takes too long.
    return runInNewContext(
      'listOccurrences(input)',
      {listOccurrences, input},
      {timeout: PARSE_TIMEOUT_MS},
    );
  } catch (error) {
    if (error instanceof CalendarError) {
      throw error;
    }
    const {code, message} = error as NodeJS.ErrnoException;
    throw new CalendarError(
      code === 'ERR_SCRIPT_EXECUTION_TIMEOUT' ? 'calendar_too_large' : 'calendar_invalid',
      `icsText cannot be expanded: ${message}`,
    );
  }
}
