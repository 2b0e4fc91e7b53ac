import type {TZDate} from '@date-fns/tz';
import {add} from 'date-fns/add';
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {getISODay} from 'date-fns/getISODay';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {lastDayOfQuarter} from 'date-fns/lastDayOfQuarter';
import {lastDayOfYear} from 'date-fns/lastDayOfYear';
import {set} from 'date-fns/set';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import {anyOf, collapseSpaces, type Pattern} from '../languages/pattern';
import type {DateData, Language, RelativeDay} from '../languages/types';

export interface Deadline {
  dueAt: number;
  hasDueTime: boolean;
}

/** A date expression with its prepositions, and the text around it. */
interface DateSpan {
  before: string;
  expression: string;
  after: string;
}

interface DayMention extends DateSpan {
  day: TZDate;
  isExplicit?: boolean;
}

const FRIDAY = 5;
const SUNDAY = 7;
/** "At three" means the afternoon up to this hour. */
const LAST_IMPLIED_AFTERNOON_HOUR = 7;

function getDayOfWeek(now: TZDate, isoDay: number, weekOffset: number): TZDate {
  return addDays(now, isoDay - getISODay(now) + 7 * weekOffset);
}

/** A period resolves to its last day, and a week to its last working day. */
const RELATIVE_DAYS: Record<RelativeDay, (now: TZDate) => TZDate> = {
  dayAfterTomorrow: now => addDays(now, 2),
  tomorrow: now => addDays(now, 1),
  today: now => now,
  weekend: now => getDayOfWeek(now, SUNDAY, 0),
  nextWeek: now => getDayOfWeek(now, FRIDAY, 1),
  thisWeek: now => getDayOfWeek(now, FRIDAY, getISODay(now) > FRIDAY ? 1 : 0),
  nextMonth: now => lastDayOfMonth(addMonths(now, 1)),
  thisMonth: now => lastDayOfMonth(now),
  thisQuarter: now => lastDayOfQuarter(now),
  thisYear: now => lastDayOfYear(now),
};

const getAffixes = memoize(
  ({prefixes, suffixes, nextMarkers, relativeDays, weekdays}: DateData) => {
    const weekWords = anyOf`${relativeDays.nextWeek}, ${relativeDays.thisWeek}, ${nextMarkers}`;
    return {
      leading: anyOf`${weekWords}, ${weekdays.join('|')}, ${prefixes}`,
      trailing: anyOf`${suffixes}, ${weekWords}`,
    };
  },
);

function expandSpan(text: string, index: number, length: number, dates: DateData): DateSpan {
  const {leading, trailing} = getAffixes(dates);
  const before = leading.trimEnd(text.slice(0, index));
  const after = trailing.trimStart(text.slice(index + length));
  return {before, after, expression: text.slice(before.length, text.length - after.length)};
}

function parseNumber(word: string, {numbers}: DateData): number {
  return (
    Number(word.normalize('NFKC')) || numbers.findIndex(pattern => pattern.matchesWhole(word)) + 1
  );
}

function listRelativeMentions(text: string, now: TZDate, dates: DateData): DayMention[] {
  function findMentions(
    pattern: Pattern,
    resolveDay: (groups: Record<string, string>, span: DateSpan) => TZDate | null,
  ): DayMention[] {
    return pattern.findAll(text).flatMap(match => {
      const span = expandSpan(text, match.index, match[0].length, dates);
      const day = resolveDay(match.groups ?? {}, span);
      return day ? {...span, day} : [];
    });
  }

  return [
    ...findMentions(dates.dayOfMonth, ({day}) => {
      const date = parseNumber(day, dates);
      const month = addMonths(now, date < now.getDate() ? 1 : 0);
      const monthEnd = lastDayOfMonth(month);
      const dueDay = set(monthEnd, {date: Math.min(date, monthEnd.getDate())});
      return date > 0 && date <= 31 ? dueDay : null;
    }),
    ...dates.weekdays.flatMap((pattern, index) =>
      findMentions(pattern, (_groups, {expression}) => {
        const isNextWeek = index < getISODay(now) || dates.nextMarkers.occursIn(expression);
        return getDayOfWeek(now, index + 1, isNextWeek ? 1 : 0);
      }),
    ),
    ...findMentions(dates.offset, groups => {
      const count = parseNumber(groups.count ?? '1', dates);
      const unit = ['weeks', 'months'].find(name => groups[name]) ?? 'days';
      const dueDay = add(now, {[unit]: count});
      return count > 0 ? dueDay : null;
    }),
    ...Object.entries(RELATIVE_DAYS).flatMap(([name, resolveDay]) =>
      findMentions(dates.relativeDays[name as RelativeDay], () => resolveDay(now)),
    ),
  ];
}

function listCalendarMentions(
  text: string,
  now: TZDate,
  language: Language,
  dates: DateData,
): DayMention[] {
  if (!/\d/.test(text) && !language.anyMonth.occursIn(text)) {
    return [];
  }
  const localMidnight = new Date(now.getFullYear(), now.getMonth(), now.getDate());
  const explicitMentions = dates.calendarParser
    .parse(text, localMidnight, {forwardDate: true})
    .filter(result => result.start.isCertain('day') && result.start.isCertain('month'))
    .filter(
      result =>
        language.anyMonth.occursIn(result.text) ||
        (/\d/.test(result.text) && !result.start.isCertain('year')) ||
        /\d{4}/.test(result.text),
    )
    .map(result => {
      const date = result.date();
      const day = set(now, {
        year: date.getFullYear(),
        month: date.getMonth(),
        date: date.getDate(),
      });
      const length = dates.clockTime.find(result.text)?.index || result.text.length;
      return {...expandSpan(text, result.index, length, dates), day, isExplicit: true};
    });
  const monthEndMentions = language.months.flatMap((pattern, monthIndex) => {
    const match = pattern.find(text);
    const start = dates.monthEndPrefixes.trimEnd(text.slice(0, match?.index ?? 0)).length;
    if (!match || start === match.index) {
      return [];
    }
    const month: TZDate = addMonths(now, (monthIndex - now.getMonth() + 12) % 12);
    const day: TZDate = lastDayOfMonth(month);
    return {...expandSpan(text, start, match.index + match[0].length - start, dates), day};
  });
  return [...explicitMentions.filter(({day}) => day >= now), ...monthEndMentions];
}

function findClockTime(
  text: string,
  clause: string,
  dates: DateData,
): (DateSpan & {hours: number; minutes: number}) | null {
  const match = dates.clockTime.find(text);
  if (!match?.groups) {
    return null;
  }
  const hour = parseNumber(match.groups.hour, dates);
  const minutes = match.groups.half ? 30 : Number(match.groups.minute ?? 0);
  if (hour === 0 || hour > 23 || minutes > 59) {
    return null;
  }
  const isAfternoon =
    dates.eveningMarkers.occursIn(clause) ||
    (hour <= LAST_IMPLIED_AFTERNOON_HOUR &&
      !match.groups.hour.startsWith('0') &&
      !dates.morningMarkers.occursIn(clause));
  return {
    ...expandSpan(text, match.index, match[0].length, dates),
    hours: isAfternoon && hour < 12 ? hour + 12 : hour,
    minutes,
  };
}

/** Resolves the deadline in `clause` from `now`, and returns the clause without its words. */
export function extractDeadline(
  clause: string,
  now: TZDate,
  language: Language,
  dates: DateData,
): {deadline: Deadline | null; remainder: string} {
  function isRetained({before}: DateSpan): boolean {
    return dates.retainingPrefixes?.matchesEnd(before) ?? false;
  }
  function removeSpan({before, after}: DateSpan): string {
    return collapseSpaces(before + language.wordSeparator + after);
  }

  const mentions = [
    ...listCalendarMentions(clause, now, language, dates),
    ...listRelativeMentions(clause, now, dates),
  ].filter(
    ({before, after}) =>
      !dates.excludingPrefixes.matchesEnd(before) && !dates.excludingSuffixes.matchesStart(after),
  );
  const mention = sortBy(
    mentions,
    isRetained,
    ({isExplicit}) => !isExplicit,
    ({before}) => before.length,
  ).at(0);
  const remainder = mention && !isRetained(mention) ? removeSpan(mention) : clause;
  const time = findClockTime(remainder, clause, dates);
  if (!time) {
    const dueAt =
      mention && set(mention.day, {hours: 23, minutes: 59, seconds: 0, milliseconds: 0}).getTime();
    return {deadline: dueAt ? {dueAt, hasDueTime: false} : null, remainder};
  }
  const dueDate = set(mention?.day ?? now, {
    hours: time.hours,
    minutes: time.minutes,
    seconds: 0,
    milliseconds: 0,
  });
  return {
    deadline: {
      dueAt: addDays(dueDate, !mention && dueDate < now ? 1 : 0).getTime(),
      hasDueTime: true,
    },
    remainder: mention && isRetained(mention) ? remainder : removeSpan(time),
  };
}
