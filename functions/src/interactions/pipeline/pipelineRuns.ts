import type {DocumentReference, Firestore, Transaction} from 'firebase-admin/firestore';
import type {Interaction} from '../../../../core/interactions/types';
import {getRecordPath} from '../../../../core/records/collections';
import {generateId} from '../../../../core/records/ids';
import {buildUpdateWrite} from '../../../../core/records/writes';
import {MINUTE_MS} from '../../../../core/time/durations';
import {defineJob, type JobQueue} from '../../platform/jobs';
import {stageWrites} from '../../platform/records';
import {getInteractionRef, type InteractionKey} from '../interactionRefs';

export const PIPELINE_RUNS = 'pipelineRuns';

/** Longer than one transcription request. A started step renews its lease after each request. */
export const LEASE_MS = 10 * MINUTE_MS;

export type ServerStep = 'transcribing' | 'summarizing';

export interface RunKey extends InteractionKey {
  /** Changes whenever a step is scheduled, so that a superseded job can write nothing. */
  runId: string;
}

/** The server-only state of a scheduled step. It exists until the pipeline ends. */
export interface PipelineRun extends RunKey {
  step: ServerStep;
  isStarted: boolean;
  /** The interaction is `ready` or `failed`, and `pipelineFinishedJob` has yet to be enqueued. */
  isFinished: boolean;
  attemptCount: number;
  leaseExpiresAt: number;
}

export const STEP_JOBS = {
  transcribing: defineJob<RunKey>('transcribeInteraction', 'runTranscriptionJob'),
  summarizing: defineJob<RunKey>('summarizeInteraction'),
};

/** Enqueued when an interaction has become `ready` or `failed`, for other features to handle. */
export const pipelineFinishedJob = defineJob<RunKey>('pipelineFinished');

/** The interaction was deleted, or another run replaced this one. */
class RunSupersededError extends Error {}

export function getRunRef(
  firestore: Firestore,
  key: InteractionKey,
): DocumentReference<PipelineRun> {
  return firestore.doc(
    getRecordPath(key.ownerId, PIPELINE_RUNS, key.interactionId),
  ) as DocumentReference<PipelineRun>;
}

export function createRun(
  {ownerId, interactionId}: InteractionKey,
  step: ServerStep,
  now: number,
): PipelineRun {
  return {
    ownerId,
    interactionId,
    runId: generateId(),
    step,
    isStarted: false,
    isFinished: false,
    attemptCount: 0,
    leaseExpiresAt: now + LEASE_MS,
  };
}

export function enqueueRun(
  jobQueue: JobQueue,
  {ownerId, interactionId, runId, step}: PipelineRun,
): Promise<void> {
  return jobQueue.enqueue(STEP_JOBS[step], ownerId, {ownerId, interactionId, runId});
}

export interface RunTransaction {
  transaction: Transaction;
  run: PipelineRun;
  runRef: DocumentReference<PipelineRun>;
  interaction: Interaction;
  /** Reads, so call it before any write to `transaction`. */
  updateInteraction: (fields: Partial<Interaction>) => Promise<void>;
}

/** Runs `callback` in a transaction, or throws `RunSupersededError` when `key` is not current. */
export function transactRun<Result>(
  firestore: Firestore,
  key: RunKey,
  callback: (context: RunTransaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async transaction => {
    const runRef = getRunRef(firestore, key);
    const run = (await transaction.get(runRef)).data();
    const interaction = (await transaction.get(getInteractionRef(firestore, key))).data();
    if (!interaction || run?.runId !== key.runId || run.isFinished) {
      throw new RunSupersededError(`Run ${key.runId} is not the current run.`);
    }
    return callback({
      transaction,
      run,
      runRef,
      interaction,
      updateInteraction: fields =>
        stageWrites(firestore, transaction, key.ownerId, [
          buildUpdateWrite('interactions', key.interactionId, fields),
        ]),
    });
  });
}

export function ignoreSupersededRun(error: unknown): void {
  if (!(error instanceof RunSupersededError)) {
    throw error;
  }
}
