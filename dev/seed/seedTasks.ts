import {buildAppLink} from '../../core/navigation/links';
import {buildTaskReminder} from '../../core/notifications/notificationContent';
import {getLatestDailyReminderAt} from '../../core/notifications/userFields';
import {buildCreateWrite, buildUpdateWrite} from '../../core/records/writes';
import {createTask} from '../../core/tasks/taskWrites';
import type {Task} from '../../core/tasks/types';
import {DAY_MS, MINUTE_MS} from '../../core/time/durations';
import {sendDailyReminders} from '../../functions/src/notifications/reminders';
import {sendNotification} from '../../functions/src/notifications/sendNotification';
import {getCollectionRef, queryRecords, readRecord} from '../../functions/src/platform/records';
import type {SeedContext} from './seedContext';

function buildTasks({ownerId, getInstant}: SeedContext): Task[] {
  const taskFields: (Pick<Task, 'id' | 'title'> & Partial<Task>)[] = [
    {
      id: 'book-venue',
      title: 'Book the venue for Elin’s 40th',
      notes: 'Thirty guests. Ask about the terrace.',
      contactId: 'elin',
      priority: 'urgent',
      dueAt: getInstant(-1, '23:59'),
      remindAt: getInstant(-1, '09:00'),
      reminderDueAt: null,
    },
    {
      id: 'send-proposal',
      title: 'Send the revised proposal',
      contactId: 'maya',
      priority: 'high',
      dueAt: getInstant(1, '23:59'),
      remindAt: getInstant(1, '09:00'),
    },
    {
      id: 'review-deck',
      title: 'Review the Kumo Labs pitch deck',
      contactId: 'hiro',
      priority: 'high',
      status: 'doing',
      dueAt: getInstant(4, '15:00'),
      hasDueTime: true,
      remindAt: getInstant(4, '14:00'),
    },
    {
      id: 'draft-reference',
      title: 'Draft a reference for Amara',
      contactId: 'amara',
      status: 'doing',
    },
    {
      id: 'sign-off-budget',
      title: 'Sign off the pilot budget',
      contactId: 'david',
      assignee: 'contact',
      dueAt: getInstant(6, '23:59'),
    },
    {
      id: 'return-rope',
      title: 'Return the climbing rope',
      contactId: 'jonas',
      priority: 'low',
      dueAt: getInstant(11, '23:59'),
    },
  ];
  return taskFields.map(fields =>
    createTask({ownerId, createdAt: getInstant(-5, '09:00'), ...fields}),
  );
}

/** The seeded interactions were all processed just now, so their notifications are moved back. */
async function backdateSummaryNotifications({
  services: {firestore},
  ownerId,
  now,
  commit,
}: SeedContext): Promise<void> {
  const notifications = await queryRecords(getCollectionRef(firestore, ownerId, 'notifications'));
  const interactions = await queryRecords(getCollectionRef(firestore, ownerId, 'interactions'));
  await commit(
    interactions.flatMap(interaction => {
      const createdAt = Math.min(interaction.occurredAt + 5 * MINUTE_MS, now);
      const readAt = createdAt < now - DAY_MS ? createdAt : null;
      return notifications
        .filter(({link}) => link === buildAppLink('interactions', interaction.id))
        .map(({id}) => buildUpdateWrite('notifications', id, {createdAt, readAt}));
    }),
  );
}

export async function seedTasks(context: SeedContext): Promise<void> {
  const {services, ownerId, timezone, now, getInstant, commit} = context;
  const tasks = buildTasks(context);
  await commit(tasks.map(task => buildCreateWrite('tasks', task)));
  await backdateSummaryNotifications(context);

  const user = await readRecord(services.firestore, ownerId, 'users', ownerId);
  if (user) {
    const dueAt = getLatestDailyReminderAt(timezone, now);
    await sendDailyReminders({...services, getNow: () => dueAt}, user, {recordId: ownerId, dueAt});
    await sendNotification(
      {...services, getNow: () => getInstant(-1, '09:00')},
      ownerId,
      buildTaskReminder(user, tasks[0], undefined),
    );
  }
}
