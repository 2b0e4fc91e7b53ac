import once from 'lodash/once';
import range from 'lodash/range';
import {isValidDate} from '../../../core/contacts/importantDates';
import type {ImportantDateFields} from '../../../core/contacts/types';
import type {DateOrder} from '../../../core/import/columns';
import {addDetail} from '../../../core/import/rawContacts';
import type {RawContact} from '../../../core/import/types';
import {normalizeText} from '../../../core/text/normalizeText';
import {DAY_MS} from '../../../core/time/durations';

type CalendarDate = Pick<ImportantDateFields, 'month' | 'day' | 'year'>;

const MAX_DATE_LENGTH = 60;
const MONTH_NAME_LOCALES = 'en de fr es pt it nl sv da nb pl cs hu ro tr ru uk el id'.split(' ');
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
/** Outlook writes zeros, or the year 4501, for a date that is not set. */
const UNSET_DATE = /^[0\s./:-]*$|\b4501\b/;
const TIME_SUFFIX = /(?<=\d)(t\d{2}|,? +\d{1,2}:\d{2}).*$/;

const UNAMBIGUOUS_PATTERNS = [
  /^--(?<month>\d{2})-?(?<day>\d{2})$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<year>\d{4})[ ./-]+(?<month>\d{1,2})[ ./-]+(?<day>\d{1,2})[.z]?$/,
  /^((?<year>\d{4}) ?[年년] ?)?(?<month>\d{1,2}) ?[月월] ?(?<day>\d{1,2}) ?[日일]?$/,
  // Wherever dates have dots, the day comes first.
  /^(?<day>\d{1,2})\. ?(?<month>0?\d|1[0-2])(\. ?(?<year>\d{4}|\d{2})?)?$/,
];
const ORDER_DEPENDENT_PATTERN = /^(\d{1,2})[ ./-]+(\d{1,2})(?:[ ./-]+(\d{4}|\d{2}))?$/;

const getMonthsByName = once(() => {
  const monthsByName = new Map([['sept', 9]]);
  for (const locale of MONTH_NAME_LOCALES) {
    for (const month of ['long', 'short'] as const) {
      // With a day, languages that decline the month's name give the form that dates use.
      const format = new Intl.DateTimeFormat(locale, {month, day: 'numeric', timeZone: 'UTC'});
      for (const monthIndex of range(12)) {
        const part = format
          .formatToParts(Date.UTC(2000, monthIndex))
          .find(({type}) => type === 'month');
        monthsByName.set(normalizeText(part?.value ?? '').replace('.', ''), monthIndex + 1);
      }
    }
  }
  return monthsByName;
});

function normalizeDateText(text: string): string {
  return text.length > MAX_DATE_LENGTH ? '' : normalizeText(text).trim().replace(TIME_SUFFIX, '');
}

/** A two-digit year is the latest such year that is not in the future. */
function parseYear(text: string | undefined): number | null {
  if (text?.length !== 2) {
    return text ? Number(text) : null;
  }
  const year = 2000 + Number(text);
  return year > new Date().getFullYear() ? year - 100 : year;
}

function parseNamedMonthDate(text: string): CalendarDate | null {
  // The last name wins, because a weekday can precede it: Spanish `mar.` is also Tuesday.
  const month = text
    .match(/\p{L}+/gu)
    ?.map(word => getMonthsByName().get(word))
    .findLast(Boolean);
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers;
  return month && day && numbers.length <= 2
    ? {month, day: Number(day), year: parseYear(year)}
    : null;
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  for (const pattern of UNAMBIGUOUS_PATTERNS) {
    const parts = pattern.exec(text)?.groups;
    if (parts) {
      return {month: Number(parts.month), day: Number(parts.day), year: parseYear(parts.year)};
    }
  }
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const date = new Date(SPREADSHEET_EPOCH + parseInt(text, 10) * DAY_MS);
    return {month: date.getUTCMonth() + 1, day: date.getUTCDate(), year: date.getUTCFullYear()};
  }
  return parseNamedMonthDate(text);
}

/** Returns the date that `dateText` is in each order, or null where it is none. */
export function parseDateCandidates(dateText: string): Record<DateOrder, CalendarDate | null> {
  const text = normalizeDateText(dateText);
  const date = parseUnambiguousDate(text);
  const match = date ? null : ORDER_DEPENDENT_PATTERN.exec(text);

  function buildCandidate(dayIndex: number, monthIndex: number): CalendarDate | null {
    const candidate = match
      ? {month: Number(match[monthIndex]), day: Number(match[dayIndex]), year: parseYear(match[3])}
      : date;
    return candidate && isValidDate({...candidate, year: null}) ? candidate : null;
  }

  return {dayFirst: buildCandidate(1, 2), monthFirst: buildCandidate(2, 1)};
}

/** Returns null for text that is no date, or that is two different dates without `dateOrder`. */
function parseDateText(text: string, dateOrder: DateOrder | null): CalendarDate | null {
  const candidates = parseDateCandidates(text);
  const {dayFirst, monthFirst} = candidates;
  if (dayFirst && monthFirst && dayFirst.day !== monthFirst.day) {
    return dateOrder && candidates[dateOrder];
  }
  return dayFirst ?? monthFirst;
}

/** Adds `text` as an important date or, if it cannot be read, to the notes. */
export function addDateText(
  contact: RawContact,
  {kind, label}: Pick<ImportantDateFields, 'kind' | 'label'>,
  text: string,
  dateOrder: DateOrder | null = null,
): void {
  if (UNSET_DATE.test(text)) {
    return;
  }
  const date = parseDateText(text, dateOrder);
  if (date) {
    contact.importantDates.push({kind, label, ...date});
  } else {
    addDetail(contact, label ?? {key: kind}, text);
  }
}
