import type {DueJobPayload} from '../platform/dispatchDueJobs';
import type {FeatureModule} from '../platform/featureModule';
import {createJobHandler, defineJob} from '../platform/jobs';
import {encodePlaybackCopy, encodePlaybackCopyJob} from './audio/playbackCopy';
import {
  getInteractionRef,
  getOriginalFileKey,
  getPlaybackFileKey,
  type InteractionKey,
  readInteraction,
} from './interactionRefs';
import {executeStep, handleExpiredLease} from './pipeline/executeStep';
import {getRunRef, PIPELINE_RUNS, STEP_JOBS} from './pipeline/pipelineRuns';
import {summarizeInteraction} from './pipeline/summarizeStep';
import {transcribeInteraction} from './pipeline/transcribeStep';
import {createInteractionRoutes} from './routes';
import type {PipelineServices} from './services';

const expireLeaseJob = defineJob<DueJobPayload>('expirePipelineLease');

async function deleteInteractionContent(
  {firestore, fileStore}: PipelineServices,
  key: InteractionKey,
): Promise<void> {
  // An upload's id follows from its content, so the id can be in use again before this runs.
  if (await readInteraction(firestore, key)) {
    return;
  }
  const subcollections = await getInteractionRef(firestore, key).listCollections();
  await Promise.all([
    ...subcollections.map(subcollection => firestore.recursiveDelete(subcollection)),
    getRunRef(firestore, key).delete(),
    fileStore.deleteFile(getOriginalFileKey(key)),
    fileStore.deleteFile(getPlaybackFileKey(key)),
  ]);
}

export function createInteractionsModule(services: PipelineServices): FeatureModule {
  return {
    ownerRoutes: createInteractionRoutes(services),
    jobHandlers: [
      createJobHandler(STEP_JOBS.transcribing, (_ownerId, key) =>
        executeStep(services, key, interaction =>
          transcribeInteraction(services, key, interaction),
        ),
      ),
      createJobHandler(STEP_JOBS.summarizing, (_ownerId, key) =>
        executeStep(services, key, interaction => summarizeInteraction(services, key, interaction)),
      ),
      createJobHandler(encodePlaybackCopyJob, (ownerId, {interactionId}) =>
        encodePlaybackCopy(services, {ownerId, interactionId}),
      ),
      createJobHandler(expireLeaseJob, (ownerId, {recordId, dueAt}) =>
        handleExpiredLease(services, {ownerId, interactionId: recordId}, dueAt),
      ),
    ],
    dueJobSources: [{collection: PIPELINE_RUNS, dueField: 'leaseExpiresAt', job: expireLeaseJob}],
    deletionHandlers: [
      {
        collection: 'interactions',
        handle: (ownerId, interactionId) =>
          deleteInteractionContent(services, {ownerId, interactionId}),
      },
    ],
  };
}
