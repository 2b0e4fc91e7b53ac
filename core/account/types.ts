import type {NotificationUserFields} from '../notifications/userFields';

export type ThemeMode = 'dark' | 'light' | 'system';

export interface User extends NotificationUserFields {
  id: string;
  email: string;
  name: string;
  /** ISO 639-1 codes of the languages that the owner speaks in recordings. */
  locales: string[];
  /** IANA time zone. */
  timezone: string;
  /** Whether `timezone` follows the phone. */
  isTimezoneAutomatic: boolean;
  /** ISO 3166-1 region assumed for phone numbers without a country code. */
  phoneRegion: string;
  theme: ThemeMode;
  isOnboarded: boolean;
  /** Schools, past employers and interests, separated by commas. Event mode matches people by them. */
  background?: string;
  createdAt: number;
}
