import {buildNotificationUserFields, buildScheduleFields} from '../notifications/userFields';
import {buildUpdateWrite, type Write} from '../records/writes';
import type {User} from './types';

export const MAX_NAME_LENGTH = 200;

type NewUserFields = Pick<User, 'id' | 'email' | 'name' | 'locales' | 'timezone' | 'phoneRegion'>;

export function createUser(fields: NewUserFields, now: number): User {
  return {
    ...fields,
    ...buildNotificationUserFields(fields.timezone, now),
    isTimezoneAutomatic: true,
    theme: 'dark',
    isOnboarded: false,
    createdAt: now,
  };
}

/** Sets the time zone and recomputes the due times that depend on it. */
export function buildTimezoneWrites(user: User, timezone: string, now: number): Write[] {
  return [buildUpdateWrite('users', user.id, {timezone, ...buildScheduleFields(timezone, now)})];
}
