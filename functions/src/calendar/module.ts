import type {DueJobPayload} from '../platform/dispatchDueJobs';
import type {FeatureModule} from '../platform/featureModule';
import {createJobHandler, defineJob} from '../platform/jobs';
import {sendBriefing, sendFollowUp} from './meetingJobs';
import {createCalendarRoutes} from './routes';
import type {SyncServices} from './services';
import {SYNC_INTERVAL_MS, syncAccount} from './sync/syncAccount';

const SYNC_JOB = defineJob<DueJobPayload>('syncCalendarAccount');
const BRIEFING_JOB = defineJob<DueJobPayload>('sendBriefing');
const FOLLOW_UP_JOB = defineJob<DueJobPayload>('sendFollowUp');

export function createCalendarModule(services: SyncServices): FeatureModule {
  return {
    ownerRoutes: createCalendarRoutes(services),
    capabilities: services.secretCipher ? ['calendarSync'] : [],
    dueJobSources: [
      {
        collection: 'calendarAccounts',
        dueField: 'syncDueAt',
        job: SYNC_JOB,
        getNextDueAt: ({state}, now) => (state === 'active' ? now + SYNC_INTERVAL_MS : null),
      },
      {collection: 'events', dueField: 'briefingDueAt', job: BRIEFING_JOB},
      {collection: 'events', dueField: 'followUpDueAt', job: FOLLOW_UP_JOB},
    ],
    jobHandlers: [
      createJobHandler(SYNC_JOB, async (ownerId, {recordId}) => {
        await syncAccount(services, ownerId, recordId);
      }),
      createJobHandler(BRIEFING_JOB, (ownerId, payload) =>
        sendBriefing(services, ownerId, payload),
      ),
      createJobHandler(FOLLOW_UP_JOB, (ownerId, payload) =>
        sendFollowUp(services, ownerId, payload),
      ),
    ],
  };
}
