import * as logger from 'firebase-functions/logger';
import type {Interaction, PipelineErrorCode} from '../../../../core/interactions/types';
import type {PlatformServices} from '../../platform/featureModule';
import {redactError} from '../../platform/redactError';
import type {InteractionKey} from '../interactionRefs';
import {PipelineError} from './pipelineError';
import {
  enqueueRun,
  getRunRef,
  ignoreSupersededRun,
  LEASE_MS,
  pipelineFinishedJob,
  type RunKey,
  type RunTransaction,
  transactRun,
} from './pipelineRuns';

const MAX_ATTEMPT_COUNT = 3;
const TRANSIENT_ERROR_CODES: PipelineErrorCode[] = ['transcriber_unavailable', 'internal'];

type StepServices = Pick<PlatformServices, 'firestore' | 'jobQueue' | 'getNow'>;

async function failRun(
  {transaction, run, runRef, updateInteraction}: RunTransaction,
  error: PipelineErrorCode,
): Promise<void> {
  await updateInteraction({status: 'failed', failedStep: run.step, error});
  transaction.update(runRef, {isFinished: true});
}

/** Deletes a finished run only after announcing it, so the retry of a crashed job still can. */
async function announceFinishedRun(
  {firestore, jobQueue}: StepServices,
  {ownerId, interactionId}: InteractionKey,
): Promise<void> {
  const runRef = getRunRef(firestore, {ownerId, interactionId});
  const run = (await runRef.get()).data();
  if (!run?.isFinished) {
    return;
  }
  const {runId} = run;
  await jobQueue.enqueue(pipelineFinishedJob, ownerId, {ownerId, interactionId, runId}, runId);
  await firestore.runTransaction(async transaction => {
    if ((await transaction.get(runRef)).get('runId') === runId) {
      transaction.delete(runRef);
    }
  });
}

/** Returns undefined when another delivery of the same job holds the lease. */
function acquireLease(
  {firestore, getNow}: StepServices,
  key: RunKey,
): Promise<Interaction | undefined> {
  return transactRun(
    firestore,
    key,
    async ({transaction, run, runRef, interaction, updateInteraction}) => {
      if (run.isStarted) {
        return undefined;
      }
      await updateInteraction({status: run.step});
      transaction.update(runRef, {
        isStarted: true,
        attemptCount: run.attemptCount + 1,
        leaseExpiresAt: getNow() + LEASE_MS,
      });
      return interaction;
    },
  );
}

/** Fails the interaction, or releases the lease and rethrows `error` so that the queue retries. */
async function handleStepError(
  {firestore}: StepServices,
  key: RunKey,
  error: Error,
): Promise<void> {
  const code = error instanceof PipelineError ? error.code : 'internal';
  const shouldRetry = await transactRun(firestore, key, async context => {
    if (TRANSIENT_ERROR_CODES.includes(code) && context.run.attemptCount < MAX_ATTEMPT_COUNT) {
      context.transaction.update(context.runRef, {isStarted: false});
      return true;
    }
    await failRun(context, code);
    return false;
  });
  if (shouldRetry) {
    throw error;
  }
  logger.warn('Pipeline step failed.', {
    interactionId: key.interactionId,
    code,
    cause: error instanceof PipelineError ? error.message : redactError(error).stack,
  });
}

/** Runs `step` under a lease, at most once at a time for `key`. */
export async function executeStep(
  services: StepServices,
  key: RunKey,
  step: (interaction: Interaction) => Promise<void>,
): Promise<void> {
  try {
    const interaction = await acquireLease(services, key);
    if (interaction) {
      await step(interaction).catch(error => handleStepError(services, key, error));
    }
  } catch (error) {
    ignoreSupersededRun(error);
  }
  await announceFinishedRun(services, key);
}

/** Fails a started step whose lease ended at `expiredAt`, and enqueues an unstarted one again. */
export async function handleExpiredLease(
  services: StepServices,
  key: InteractionKey,
  expiredAt: number,
): Promise<void> {
  const {firestore, jobQueue, getNow} = services;
  const expiredRun = (await getRunRef(firestore, key).get()).data();
  if (!expiredRun) {
    return;
  }
  const outcome = await transactRun(firestore, expiredRun, async context => {
    const {transaction, run, runRef} = context;
    if (run.leaseExpiresAt > expiredAt) {
      return 'renewed';
    }
    if (run.isStarted) {
      await failRun(context, 'stalled');
      return 'stalled';
    }
    transaction.update(runRef, {leaseExpiresAt: getNow() + LEASE_MS});
    return 'unstarted';
  }).catch(ignoreSupersededRun);
  if (outcome === 'unstarted') {
    await enqueueRun(jobQueue, expiredRun);
  }
  await announceFinishedRun(services, key);
}
