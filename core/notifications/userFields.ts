import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';

const MONDAY = 1;
const DAILY_REMINDER_HOUR = 9;
const WEEKLY_EMAIL_HOUR = 7;

export interface ScheduleFields {
  dailyReminderAt: number;
  weeklyEmailAt: number;
}

export interface NotificationUserFields extends ScheduleFields {
  weeklyEmail: boolean;
}

function getNextLocalHour(hours: number, timezone: string, now: number, weekday?: number): number {
  let date = set(new TZDate(now, timezone), {hours, minutes: 0, seconds: 0, milliseconds: 0});
  while (date.getTime() <= now || (weekday !== undefined && date.getDay() !== weekday)) {
    date = addDays(date, 1);
  }
  return date.getTime();
}

/** Returns the next 09:00 and the next Monday 07:00 in `timezone` after `now`. */
export function buildScheduleFields(timezone: string, now: number): ScheduleFields {
  return {
    dailyReminderAt: getNextLocalHour(DAILY_REMINDER_HOUR, timezone, now),
    weeklyEmailAt: getNextLocalHour(WEEKLY_EMAIL_HOUR, timezone, now, MONDAY),
  };
}

export function buildNotificationUserFields(timezone: string, now: number): NotificationUserFields {
  return {weeklyEmail: true, ...buildScheduleFields(timezone, now)};
}
