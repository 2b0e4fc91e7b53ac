import {HOUR_MS} from '../../../core/time/durations';
import type {DueJobPayload} from '../platform/dispatchDueJobs';
import type {FeatureModule, PlatformServices} from '../platform/featureModule';
import {createJobHandler, defineJob} from '../platform/jobs';
import {purgeContacts} from './purgeContacts';

const requestPurgeJob = defineJob<DueJobPayload>('requestContactPurge');
const purgeContactsJob = defineJob<object>('purgeContacts');

export function createContactsModule({
  firestore,
  jobQueue,
  getNow,
}: Pick<PlatformServices, 'firestore' | 'jobQueue' | 'getNow'>): FeatureModule {
  return {
    dueJobSources: [
      {
        collection: 'contacts',
        dueField: 'purgeAt',
        job: requestPurgeJob,
        // The purge replaces this value, so only a contact that it missed is due again.
        getNextDueAt: ({deletedAt}, now) => (deletedAt === null ? null : now + HOUR_MS),
      },
    ],
    jobHandlers: [
      // Contacts that were deleted together share `dueAt`, and so one scan of the account.
      createJobHandler(requestPurgeJob, (ownerId, {dueAt}) =>
        jobQueue.enqueue(purgeContactsJob, ownerId, {}, String(dueAt)),
      ),
      createJobHandler(purgeContactsJob, ownerId => purgeContacts(firestore, ownerId, getNow())),
    ],
  };
}
