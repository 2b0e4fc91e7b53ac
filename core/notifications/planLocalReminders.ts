import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import type {User} from '../account/types';
import {listEventReminders} from '../calendar/reminders';
import {listDueContacts} from '../contacts/cadence';
import {listUpcomingDates} from '../contacts/importantDates';
import {listAgendaReminders} from '../eventMode/agenda';
import type {AccountRecords} from '../records/collections';
import {isTaskOpen} from '../tasks/taskWrites';
import {DAY_MS} from '../time/durations';
import {listUnannouncedContacts} from './cadenceAnnouncements';
import type {LocalReminder} from './localReminders';
import {
  buildCadenceReminder,
  buildImportantDateReminder,
  buildTaskReminder,
} from './notificationContent';
import {getNextDailyReminderAt, listEnabledChannels} from './userFields';

/** Notifee allows 50 pending triggers on Android and 64 on iOS. */
const MAX_PENDING_REMINDER_COUNT = 48;
const DAILY_REMINDER_DAY_COUNT = 30;

function listTaskReminders(
  {tasks, contacts}: AccountRecords,
  user: User,
  now: number,
): LocalReminder[] {
  const pendingTasks = Object.values(tasks).filter(
    task => (task.remindAt ?? 0) > now && isTaskOpen(task),
  );
  return sortBy(pendingTasks, 'remindAt')
    .slice(0, MAX_PENDING_REMINDER_COUNT)
    .map(task => ({
      ...buildTaskReminder(user, task, contacts[task.contactId ?? '']),
      at: task.remindAt ?? 0,
    }));
}

function listImportantDateReminders(
  {importantDates, contacts}: AccountRecords,
  user: User,
  now: number,
): LocalReminder[] {
  const dates = Object.values(importantDates).filter(
    ({contactId}) => contacts[contactId]?.deletedAt === null,
  );
  const firstReminderAt = getNextDailyReminderAt(user.timezone, now);
  const getReminderAt = memoize((dayStart: number) =>
    getNextDailyReminderAt(user.timezone, dayStart - DAY_MS),
  );
  return listUpcomingDates(dates, firstReminderAt, user.timezone, DAILY_REMINDER_DAY_COUNT)
    .filter(({daysUntil}) => daysUntil > 0)
    .slice(0, MAX_PENDING_REMINDER_COUNT)
    .map(occurrence => ({
      ...buildImportantDateReminder(
        user,
        occurrence,
        contacts[occurrence.date.contactId],
        'tomorrow',
      ),
      at: getReminderAt(occurrence.startAt),
    }));
}

/**
 * Replays the server's daily runs from its last known one, so a phone that stays offline does not
 * announce a contact on two days.
 */
function listCadenceReminders(
  {contacts}: AccountRecords,
  user: User,
  now: number,
): LocalReminder[] {
  const {lastCadenceCheck, timezone, createdAt} = user;
  const rangeMs = DAILY_REMINDER_DAY_COUNT * DAY_MS;
  const reminders: LocalReminder[] = [];
  let at = Math.max(lastCadenceCheck?.at ?? createdAt, now - rangeMs);
  const pendingContacts = new Set(
    listDueContacts(
      listUnannouncedContacts(Object.values(contacts), lastCadenceCheck),
      now + rangeMs,
    ),
  );
  while (pendingContacts.size > 0) {
    at = getNextDailyReminderAt(timezone, at);
    const dueContacts = listDueContacts([...pendingContacts], at);
    dueContacts.forEach(contact => pendingContacts.delete(contact));
    if (dueContacts.length > 0) {
      reminders.push({...buildCadenceReminder(user, dueContacts, at), at});
    }
  }
  return reminders;
}

/** Returns the nearest reminders after `now`, of the kinds for which the push channel is on. */
export function planLocalReminders(
  records: AccountRecords,
  user: User,
  now: number,
): LocalReminder[] {
  const reminders = [
    ...listTaskReminders(records, user, now),
    ...listImportantDateReminders(records, user, now),
    ...listCadenceReminders(records, user, now),
    ...listEventReminders(Object.values(records.events), user, now),
    ...listAgendaReminders(records, user, now),
  ].filter(({at, kind}) => at > now && listEnabledChannels(user, kind).includes('push'));
  return sortBy(reminders, 'at').slice(0, MAX_PENDING_REMINDER_COUNT);
}
