import memoize from 'lodash/memoize';
import type {User} from '../account/types';

// Constructing an `Intl.DateTimeFormat` takes milliseconds on Hermes.
const getDateFormat = memoize(
  (language: string, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, options),
  (...parameters) => JSON.stringify(parameters),
);

/** Formats `at` in the language and the time zone of `user`. */
export function formatUserDate(
  {language, timezone}: Pick<User, 'language' | 'timezone'>,
  at: number,
  options: Intl.DateTimeFormatOptions,
): string {
  return getDateFormat(language, {timeZone: timezone, ...options}).format(at);
}
