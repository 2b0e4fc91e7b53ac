import type {TZDate} from '@date-fns/tz';
import {parseISO, set} from 'date-fns';
import memoize from 'lodash/memoize';
import sortedLastIndex from 'lodash/sortedLastIndex';
import {MAX_DESCRIPTION_LENGTH, MAX_LABEL_LENGTH} from '../../../../core/eventMode/limits';
import type {RowError} from '../../../../core/eventMode/listImport';
import type {AgendaItemFields} from '../../../../core/eventMode/types';
import {HOUR_MS, MINUTE_MS} from '../../../../core/time/durations';
import {parseDurationMinutes, splitTimes} from './clockTimes';
import {shortenText} from './convertRows';
import {type EventPeriod, getDefaultDay, isNearEvent, parseEventDay} from './eventDays';
import type {CellReader} from './types';

export const DEFAULT_DURATION_MS = HOUR_MS;
const DAY_MINUTES = 24 * 60;
/** An evening item that ends before this time ends on the next day. */
const NIGHT_END_MINUTE = 6 * 60;
const EVENING_START_MINUTE = 17 * 60;
const ZONED_INSTANT = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|\+\d\d:?\d\d|(?<=T.*|:\d\d:\d\d)-\d\d:?\d\d)$/;

type DayParser = (text: string) => TZDate | null;

interface RowPeriod {
  startAt: number;
  /** Null when the row states neither an end nor a duration. */
  endAt: number | null;
}

function getInstant(day: TZDate, minutes: number): number {
  return set(day, {hours: Math.floor(minutes / 60), minutes: minutes % 60}).getTime();
}

/** Returns NaN for an end that cannot be read. */
function readEnd(
  readCell: CellReader,
  startAt: number,
  day: TZDate,
  parseDay: DayParser,
): number | null {
  const endText = readCell('end');
  if (ZONED_INSTANT.test(endText)) {
    return parseISO(endText).getTime();
  }
  const startText = readCell('start');
  const [startMinute, rangeEndMinute] = ZONED_INSTANT.test(startText)
    ? []
    : splitTimes(startText).times;
  const {times, remainder} = splitTimes(endText);
  const endMinute = times[0] ?? rangeEndMinute;
  const endDay = remainder ? parseDay(remainder) : day;
  if (!endDay || (endMinute === undefined && /^\d+$/.test(endText))) {
    return NaN;
  }
  if (endMinute === undefined) {
    const durationText = readCell('duration');
    return durationText ? startAt + parseDurationMinutes(durationText) * MINUTE_MS : null;
  }
  const isOvernight =
    !remainder && startMinute >= EVENING_START_MINUTE && endMinute <= NIGHT_END_MINUTE;
  return getInstant(endDay, endMinute + (isOvernight ? DAY_MINUTES : 0));
}

function readPeriod(readCell: CellReader, day: TZDate, parseDay: DayParser): RowPeriod | RowError {
  const startText = readCell('start');
  const startAt = ZONED_INSTANT.test(startText)
    ? parseISO(startText).getTime()
    : getInstant(day, splitTimes(startText).times[0]);
  const endAt = readEnd(readCell, startAt, day, parseDay);
  if (Number.isNaN(startAt) || Number.isNaN(endAt)) {
    return 'invalidTime';
  }
  return endAt !== null && endAt < startAt
    ? 'endBeforeStart'
    : {startAt, endAt: endAt === startAt ? null : endAt};
}

/** Returns null for a heading. A row without a date is on the day of the row or heading above. */
function readPeriods(rows: CellReader[], event: EventPeriod): (RowPeriod | RowError | null)[] {
  const parseDay = memoize((text: string) => parseEventDay(text, event));
  let currentDay: TZDate | RowError = getDefaultDay(event) ?? 'missingDay';

  return rows.map(readCell => {
    const [dateText, startText, title] = [readCell('date'), readCell('start'), readCell('title')];
    const {times, remainder} = splitTimes(startText);
    if (times.length === 0) {
      const texts = [dateText, startText, title].filter(Boolean);
      const headingDay = texts.length === 1 ? parseDay(texts[0]) : null;
      currentDay = headingDay ?? parseDay(dateText) ?? currentDay;
      const error = startText && title ? 'invalidTime' : 'missingTime';
      return headingDay ? null : error;
    }
    const ownDayText = ZONED_INSTANT.test(startText) ? startText : remainder;
    if (ownDayText && !parseDay(ownDayText)) {
      return 'invalidTime';
    }
    if (ownDayText || dateText) {
      currentDay = parseDay(ownDayText || dateText) ?? 'invalidDay';
    }
    return typeof currentDay === 'string' ? currentDay : readPeriod(readCell, currentDay, parseDay);
  });
}

/** An item without an end lasts until the next one starts, and at most an hour. */
export function convertAgendaRows(
  rows: CellReader[],
  event: EventPeriod,
): (AgendaItemFields | RowError | null)[] {
  const periods = readPeriods(rows, event);
  const startTimes = periods
    .flatMap(period => (period && typeof period === 'object' ? period.startAt : []))
    .sort((a, b) => a - b);

  return periods.map((period, index) => {
    if (period === null || typeof period === 'string') {
      return period;
    }
    const {startAt, endAt} = period;
    if (!isNearEvent(startAt, event)) {
      return 'outsideEvent';
    }
    const nextStartAt = startTimes[sortedLastIndex(startTimes, startAt)] ?? Infinity;
    const readCell = rows[index];
    return {
      title: readCell('title'),
      description: shortenText(readCell('description'), MAX_DESCRIPTION_LENGTH),
      location: shortenText(readCell('location'), MAX_LABEL_LENGTH),
      startAt,
      endAt: endAt ?? Math.min(nextStartAt, startAt + DEFAULT_DURATION_MS),
    };
  });
}
