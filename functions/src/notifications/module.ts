import {Router} from 'express';
import type {User} from '../../../core/account/types';
import {getNextDailyReminderAt, getNextWeeklyEmailAt} from '../../../core/notifications/userFields';
import {buildDeleteWrite} from '../../../core/records/writes';
import {formatUserDate} from '../../../core/i18n/formatUserDate';
import {pipelineFinishedJob} from '../interactions/pipeline/pipelineRuns';
import type {DueJobPayload, DueJobSource} from '../platform/dispatchDueJobs';
import type {FeatureModule} from '../platform/featureModule';
import {createJobHandler, defineJob, type JobHandler, type JobType} from '../platform/jobs';
import {commitWrites, readRecord} from '../platform/records';
import {type ChannelServices, sendMessage} from './channelSenders';
import {
  attemptDelivery,
  attemptDeliveryJob,
  DELIVERIES,
  type DeliveryServices,
  enqueueDelivery,
} from './deliveries';
import {createEmailLinkRoutes} from './email/emailLinks';
import {createVerificationRoutes} from './email/ownerEmails';
import {createPushTokenRoutes, registerPushTokenJob} from './push/pushTokens';
import {sendDailyReminders, sendPipelineNotification, sendTaskReminder} from './reminders';

const taskReminderJob = defineJob<DueJobPayload>('sendTaskReminder');
const dailyRemindersJob = defineJob<DueJobPayload>('sendDailyReminders');
const weeklyEmailJob = defineJob<DueJobPayload>('sendWeeklyEmail');
const expireNotificationJob = defineJob<DueJobPayload>('expireNotification');

const DUE_JOB_SOURCES: DueJobSource[] = [
  {collection: 'tasks', dueField: 'reminderDueAt', job: taskReminderJob},
  {
    collection: 'users',
    dueField: 'dailyReminderAt',
    job: dailyRemindersJob,
    getNextDueAt: ({timezone}, now) => getNextDailyReminderAt(timezone, now),
  },
  {
    collection: 'users',
    dueField: 'weeklyEmailAt',
    job: weeklyEmailJob,
    getNextDueAt: ({timezone}, now) => getNextWeeklyEmailAt(timezone, now),
  },
  {collection: DELIVERIES, dueField: 'retryAt', job: attemptDeliveryJob},
  {collection: 'notifications', dueField: 'expiresAt', job: expireNotificationJob},
];

async function enqueueWeeklyEmail(
  services: DeliveryServices,
  user: User,
  {dueAt}: DueJobPayload,
): Promise<void> {
  // The id is the local date, because an owner who travels west has a second Monday 07:00.
  const messageId = formatUserDate({...user, language: 'en'}, dueAt, {dateStyle: 'short'});
  await enqueueDelivery(services, user.id, messageId, {channel: 'weeklyEmail'});
}

export function createNotificationsModule(services: ChannelServices): FeatureModule {
  const {firestore, pushGateway, mailer} = services;

  function createUserJobHandler<Payload>(
    job: JobType<Payload>,
    handle: (deliveryServices: DeliveryServices, user: User, payload: Payload) => Promise<void>,
  ): JobHandler {
    return createJobHandler(job, async (ownerId, payload) => {
      const user = await readRecord(firestore, ownerId, 'users', ownerId);
      if (user) {
        await handle(services, user, payload);
      }
    });
  }

  return {
    ownerRoutes: Router().use(createPushTokenRoutes(services), createVerificationRoutes(services)),
    publicRoutes: createEmailLinkRoutes(firestore),
    jobHandlers: [
      createUserJobHandler(taskReminderJob, sendTaskReminder),
      createUserJobHandler(dailyRemindersJob, sendDailyReminders),
      createUserJobHandler(weeklyEmailJob, enqueueWeeklyEmail),
      createUserJobHandler(pipelineFinishedJob, sendPipelineNotification),
      createJobHandler(attemptDeliveryJob, (ownerId, {recordId}) =>
        attemptDelivery(services, ownerId, recordId, message =>
          sendMessage(services, ownerId, message),
        ),
      ),
      createJobHandler(registerPushTokenJob, async (_ownerId, {token}) =>
        pushGateway?.register(token),
      ),
      createJobHandler(expireNotificationJob, (ownerId, {recordId}) =>
        commitWrites(firestore, ownerId, [buildDeleteWrite('notifications', recordId)]),
      ),
    ],
    dueJobSources: DUE_JOB_SOURCES,
    capabilities: mailer ? ['email'] : [],
  };
}
