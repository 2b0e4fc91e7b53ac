import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';
import {DEFAULT_LANGUAGE} from '../i18n/languages';
import {buildUpdateWrite, type Write} from '../records/writes';
import {fromWallClock, isValidTimeZone, toWallClock} from '../time/zones';
import {
  NOTIFICATION_CHANNELS,
  NOTIFICATION_KINDS,
  type NotificationChannel,
  type NotificationKind,
} from './types';

const MONDAY = 1;
export const DAILY_REMINDER_HOUR = 9;
export const WEEKLY_EMAIL_HOUR = 7;

export interface ScheduleFields {
  dailyReminderAt: number;
  weeklyEmailAt: number;
}

type Subscription = `${NotificationKind}:${NotificationChannel}`;

/** The contacts that were overdue at the server's latest daily run. */
export interface CadenceCheck {
  at: number;
  contactIds: string[];
}

export interface NotificationUserFields extends ScheduleFields {
  /** BCP 47 tag of the interface language, in which the server writes to the owner. */
  language: string;
  weeklyEmail: boolean;
  notificationSubscriptions: Subscription[];
  /** Only the server writes it. */
  lastCadenceCheck?: CadenceCheck;
}

function getNextLocalHour(hours: number, timezone: string, now: number, weekday?: number): number {
  // The dispatcher calls this for every user, so one user's invalid `timezone` must not stop it.
  const validTimezone = isValidTimeZone(timezone) ? timezone : 'UTC';
  const localNow = toWallClock(now, validTimezone);
  let date = set(localNow, {hours, minutes: 0, seconds: 0, milliseconds: 0});
  while (date <= localNow || (weekday !== undefined && date.getDay() !== weekday)) {
    date = addDays(date, 1);
  }
  return fromWallClock(date, validTimezone);
}

/** Returns the first 09:00 in `timezone` after `now`. */
export function getNextDailyReminderAt(timezone: string, now: number): number {
  return getNextLocalHour(DAILY_REMINDER_HOUR, timezone, now);
}

/** Returns the last 09:00 in `timezone` that is not after `now`. */
export function getLatestDailyReminderAt(timezone: string, now: number): number {
  const nextReminder = toWallClock(getNextDailyReminderAt(timezone, now), timezone);
  return fromWallClock(addDays(nextReminder, -1), timezone);
}

/** Returns the first Monday 07:00 in `timezone` after `now`. */
export function getNextWeeklyEmailAt(timezone: string, now: number): number {
  return getNextLocalHour(WEEKLY_EMAIL_HOUR, timezone, now, MONDAY);
}

export function buildScheduleFields(timezone: string, now: number): ScheduleFields {
  return {
    dailyReminderAt: getNextDailyReminderAt(timezone, now),
    weeklyEmailAt: getNextWeeklyEmailAt(timezone, now),
  };
}

export function buildNotificationUserFields(timezone: string, now: number): NotificationUserFields {
  return {
    language: DEFAULT_LANGUAGE,
    weeklyEmail: true,
    notificationSubscriptions: NOTIFICATION_KINDS.flatMap((kind): Subscription[] => [
      `${kind}:inApp`,
      `${kind}:push`,
    ]),
    ...buildScheduleFields(timezone, now),
  };
}

export function listEnabledChannels(
  {notificationSubscriptions}: NotificationUserFields,
  kind: NotificationKind,
): NotificationChannel[] {
  return NOTIFICATION_CHANNELS.filter(channel =>
    notificationSubscriptions.includes(`${kind}:${channel}`),
  );
}

export function buildSubscriptionWrite(
  userId: string,
  kind: NotificationKind,
  channel: NotificationChannel,
  isEnabled: boolean,
): Write {
  const notificationSubscriptions: Subscription[] = [`${kind}:${channel}`];
  return buildUpdateWrite(
    'users',
    userId,
    {},
    {[isEnabled ? 'arrayUnion' : 'arrayRemove']: {notificationSubscriptions}},
  );
}
