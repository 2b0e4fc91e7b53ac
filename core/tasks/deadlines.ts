import {subDays} from 'date-fns/subDays';
import {DAILY_REMINDER_HOUR} from '../notifications/userFields';
import {HOUR_MS} from '../time/durations';
import {fromWallClock, toWallClock} from '../time/zones';
import type {Task} from './types';

export type Deadline = Pick<Task, 'dueAt' | 'hasDueTime'>;
export type TaskSchedule = Deadline & Pick<Task, 'remindAt'>;

export const NO_DEADLINE: Deadline = {dueAt: null, hasDueTime: false};

export interface ReminderPreset {
  name: 'hourBefore' | 'atDeadline' | 'sameMorning' | 'dayBefore';
  remindAt: number;
}

/** Returns a deadline without a time on the local day of `at`. */
export function createDayDeadline(at: number | Date): Deadline {
  return {dueAt: new Date(at).setHours(23, 59, 0, 0), hasDueTime: false};
}

export function isDayDeadlineInZone(dueAt: number, timezone: string): boolean {
  const date = toWallClock(dueAt, timezone);
  return date.getHours() === 23 && date.getMinutes() === 59;
}

/** Returns `deadline` on the local day of `day`, with its time if it has one. */
export function setDeadlineDay({dueAt, hasDueTime}: Deadline, day: number | Date): Deadline {
  if (dueAt === null || !hasDueTime) {
    return createDayDeadline(day);
  }
  const time = new Date(dueAt);
  return {dueAt: new Date(day).setHours(time.getHours(), time.getMinutes(), 0, 0), hasDueTime};
}

/** Returns the reminders that suit `deadline`, in order of preference. */
export function listReminderPresets({dueAt, hasDueTime}: Deadline): ReminderPreset[] {
  if (dueAt === null) {
    return [];
  }
  const morningAt = new Date(dueAt).setHours(DAILY_REMINDER_HOUR, 0, 0, 0);
  const timePresets: ReminderPreset[] = [
    {name: 'hourBefore', remindAt: dueAt - HOUR_MS},
    {name: 'atDeadline', remindAt: dueAt},
  ];
  const dayPresets: ReminderPreset[] = [
    {name: 'sameMorning', remindAt: morningAt},
    {name: 'dayBefore', remindAt: subDays(morningAt, 1).getTime()},
  ];
  return hasDueTime
    ? [...timePresets, ...dayPresets.filter(({remindAt}) => remindAt < dueAt - HOUR_MS)]
    : dayPresets;
}

export function findReminderPreset(schedule: TaskSchedule): ReminderPreset | undefined {
  return listReminderPresets(schedule).find(({remindAt}) => remindAt === schedule.remindAt);
}

export function getDefaultRemindAt(deadline: Deadline, now: number): number | null {
  return listReminderPresets(deadline).find(({remindAt}) => remindAt > now)?.remindAt ?? null;
}

/**
 * Returns the reminder for a changed `deadline`. A first deadline gets the default reminder, a
 * preset follows the deadline, and a pending custom reminder or the choice of none is kept.
 */
export function getAdjustedRemindAt(
  previous: TaskSchedule,
  deadline: Deadline,
  now: number,
): number | null {
  if (previous.remindAt === null) {
    return previous.dueAt === null ? getDefaultRemindAt(deadline, now) : null;
  }
  const presetName = findReminderPreset(previous)?.name;
  if (!presetName && previous.remindAt > now) {
    return previous.remindAt;
  }
  const preset = listReminderPresets(deadline).find(
    ({name, remindAt}) => name === presetName && remindAt > now,
  );
  return preset?.remindAt ?? getDefaultRemindAt(deadline, now);
}

/** Returns the instant that has in `nextZone` the wall-clock time that `at` has in `previousZone`. */
export function transposeInstant(at: number, previousZone: string, nextZone: string): number {
  return fromWallClock(toWallClock(at, previousZone), nextZone);
}
