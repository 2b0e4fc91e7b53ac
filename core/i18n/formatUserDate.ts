import type {User} from '../account/types';

/** Formats `at` in the language and the time zone of `user`. */
export function formatUserDate(
  {language, timezone}: Pick<User, 'language' | 'timezone'>,
  at: number,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Intl.DateTimeFormat(language, {timeZone: timezone, ...options}).format(at);
}
