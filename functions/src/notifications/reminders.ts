import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import pMap from 'p-map';
import type {User} from '../../../core/account/types';
import {listUpcomingDates} from '../../../core/contacts/importantDates';
import {listUnannouncedContacts} from '../../../core/notifications/cadenceAnnouncements';
import {
  buildCadenceReminder,
  buildImportantDateReminder,
  buildPipelineNotification,
  buildTaskReminder,
} from '../../../core/notifications/notificationContent';
import {getLatestDailyReminderAt} from '../../../core/notifications/userFields';
import {buildUpdateWrite} from '../../../core/records/writes';
import {isTaskOpen} from '../../../core/tasks/taskWrites';
import {DAY_MS} from '../../../core/time/durations';
import type {RunKey} from '../interactions/pipeline/pipelineRuns';
import type {DueJobPayload} from '../platform/dispatchDueJobs';
import {commitWrites, getCollectionRef, queryRecords, readRecord} from '../platform/records';
import {readDueContacts, readLinkedContacts} from './contactQueries';
import type {DeliveryServices} from './deliveries';
import {sendNotification} from './sendNotification';

const SEND_CONCURRENCY = 5;

export async function sendTaskReminder(
  services: DeliveryServices,
  user: User,
  {recordId, dueAt}: DueJobPayload,
): Promise<void> {
  const task = await readRecord(services.firestore, user.id, 'tasks', recordId);
  if (task?.remindAt === dueAt && isTaskOpen(task)) {
    const contacts = await readLinkedContacts(services.firestore, user.id, [task]);
    await sendNotification(
      services,
      user.id,
      buildTaskReminder(user, task, contacts[task.contactId ?? '']),
    );
  }
}

async function sendCadenceReminder(
  services: DeliveryServices,
  user: User,
  at: number,
): Promise<void> {
  if (at <= (user.lastCadenceCheck?.at ?? 0)) {
    return;
  }
  const dueContacts = await readDueContacts(services.firestore, user.id, at);
  const unannouncedContacts = listUnannouncedContacts(dueContacts, user.lastCadenceCheck);
  if (unannouncedContacts.length > 0) {
    await sendNotification(services, user.id, buildCadenceReminder(user, unannouncedContacts, at));
  }
  const lastCadenceCheck = {at, contactIds: dueContacts.map(({id}) => id)};
  await commitWrites(services.firestore, user.id, [
    buildUpdateWrite('users', user.id, {lastCadenceCheck}),
  ]);
}

/** Announces the dates of the daily runs from `firstRunAt` to `lastRunAt` that have not passed. */
async function sendImportantDateReminders(
  services: DeliveryServices,
  user: User,
  firstRunAt: number,
  lastRunAt: number,
): Promise<void> {
  const {firestore} = services;
  const today = new TZDate(services.getNow(), user.timezone);
  const months = [today, addDays(today, 1)].map(day => day.getMonth() + 1);
  const dates = await queryRecords(
    getCollectionRef(firestore, user.id, 'importantDates').where('month', 'in', months),
  );
  const occurrences = listUpcomingDates(dates, today.getTime(), user.timezone, 1).filter(
    ({startAt}) => startAt > firstRunAt && startAt < lastRunAt + DAY_MS,
  );
  const contacts = await readLinkedContacts(
    firestore,
    user.id,
    occurrences.map(({date}) => date),
  );
  const reminders = occurrences.flatMap(occurrence => {
    const contact = contacts[occurrence.date.contactId];
    return contact?.deletedAt === null
      ? buildImportantDateReminder(
          user,
          occurrence,
          contact,
          occurrence.daysUntil === 0 ? 'today' : 'tomorrow',
        )
      : [];
  });
  await pMap(reminders, reminder => sendNotification(services, user.id, reminder), {
    concurrency: SEND_CONCURRENCY,
  });
}

/** After an outage, one job covers every daily run from `dueAt` until now. */
export async function sendDailyReminders(
  services: DeliveryServices,
  user: User,
  {dueAt}: DueJobPayload,
): Promise<void> {
  const lastRunAt = getLatestDailyReminderAt(user.timezone, services.getNow());
  await sendImportantDateReminders(services, user, dueAt, lastRunAt);
  await sendCadenceReminder(services, user, lastRunAt);
}

export async function sendPipelineNotification(
  services: DeliveryServices,
  user: User,
  {interactionId, runId}: RunKey,
): Promise<void> {
  const interaction = await readRecord(services.firestore, user.id, 'interactions', interactionId);
  if (interaction?.status !== 'ready' && interaction?.status !== 'failed') {
    return;
  }
  const tasks = await queryRecords(
    getCollectionRef(services.firestore, user.id, 'tasks').where(
      'sourceInteractionId',
      '==',
      interactionId,
    ),
  );
  const proposalCount = tasks.filter(({proposed}) => proposed).length;
  await sendNotification(
    services,
    user.id,
    buildPipelineNotification(user, interaction, runId, proposalCount),
    // A bot replies in the chat with the result of its own interactions.
    interaction.channel.endsWith('_bot') ? ['messaging'] : [],
  );
}
