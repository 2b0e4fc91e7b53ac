import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {TFunction} from 'i18next';
import memoize from 'lodash/memoize';
import upperFirst from 'lodash/upperFirst';

export interface Formatters {
  /** Formats `at` with any `Intl` options, in the interface's locale. */
  formatDate(at: number, options: Intl.DateTimeFormatOptions): string;
  /** `8:50` */
  formatTime(at: number): string;
  /** `Today`, `Tomorrow`, `Yesterday`, `Friday` within the next week, or else `26 Dec` */
  formatDay(at: number): string;
  /** `Tuesday, 12 January` */
  formatLongDay(at: number): string;
  /** `Today`, `Tomorrow`, `Yesterday`, or else `Tuesday, 12 January` */
  formatDayHeading(at: number): string;
  /** `Today, 8:50` */
  formatDayAndTime(at: number): string;
  /** `45 sec`, `32 min`, `1 h 5 min` */
  formatDuration(durationSec: number): string;
}

interface FormatterOptions {
  t: TFunction;
  locale: string;
  uses24HourClock: boolean;
  todayStart: number;
}

export function createFormatters({
  t,
  locale,
  uses24HourClock,
  todayStart,
}: FormatterOptions): Formatters {
  // Constructing an `Intl.DateTimeFormat` takes milliseconds on Hermes.
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
    options => JSON.stringify(options),
  );

  function formatDate(at: number, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat(options).format(at);
  }

  function getYearOption(at: number): Intl.DateTimeFormatOptions {
    return new Date(at).getFullYear() === new Date(todayStart).getFullYear()
      ? {}
      : {year: 'numeric'};
  }

  function getAdjacentDayName(at: number): string | undefined {
    const key = (['time.yesterday', 'time.today', 'time.tomorrow'] as const)[
      differenceInCalendarDays(at, todayStart) + 1
    ];
    return key && t(key);
  }

  function formatTime(at: number): string {
    return formatDate(at, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
  }

  function formatDay(at: number): string {
    const dayCount = differenceInCalendarDays(at, todayStart);
    const isWithinNextWeek = dayCount > 0 && dayCount < 7;
    return (
      getAdjacentDayName(at) ??
      formatDate(
        at,
        isWithinNextWeek
          ? {weekday: 'long'}
          : {day: 'numeric', month: 'short', ...getYearOption(at)},
      )
    );
  }

  function formatLongDay(at: number): string {
    return formatDate(at, {weekday: 'long', day: 'numeric', month: 'long', ...getYearOption(at)});
  }

  function formatDuration(durationSec: number): string {
    const totalMinutes = Math.round(durationSec / 60);
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    if (durationSec < 60) {
      return t('time.seconds', {seconds: durationSec});
    }
    return [hours > 0 && t('time.hours', {hours}), minutes > 0 && t('time.minutes', {minutes})]
      .filter(Boolean)
      .join(' ');
  }

  return {
    formatDate,
    formatTime,
    formatDay,
    formatLongDay,
    formatDayHeading: at => getAdjacentDayName(at) ?? upperFirst(formatLongDay(at)),
    formatDayAndTime: at => t('time.dayAndTime', {day: formatDay(at), time: formatTime(at)}),
    formatDuration,
  };
}
