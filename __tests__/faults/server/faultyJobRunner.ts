import {AsyncLocalStorage} from 'node:async_hooks';
import fc from 'fast-check';
import {WriteBatch} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import noop from 'lodash/noop';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {createFunctions} from '../../../functions/src/createFunctions';
import {dispatchDueJobs} from '../../../functions/src/platform/dispatchDueJobs';
import type {Job} from '../../../functions/src/platform/jobs';
import {registerCleanup} from '../../support/cleanup';
import {isLongRun} from '../runParameters';

/** Longer than a pipeline lease. */
const LATENESS_MS = 15 * MINUTE_MS;
const TIMEOUT_MS = 3 * DAY_MS;

/** Stands for a document that an SDK quotes in the message of its error. */
export const QUOTED_DOCUMENT = 'quoted document';

export interface JobFault {
  /** After a `crash` no further write succeeds, so the handler cannot clean up. */
  type: 'crash' | 'failedWrite' | 'concurrentRun' | 'repeatedRun' | 'lateRun';
  /** The number of commits and enqueued jobs before a crash or a failed write. */
  writeCount: number;
}

/** The emulator takes seconds to resolve two transactions on one document. */
const SLOW_FAULT_TYPES = isLongRun ? ['concurrentRun'] : [];

export const jobFaultArbitrary = fc.record<JobFault>({
  type: fc.constantFrom(
    'crash',
    'crash',
    'failedWrite',
    'repeatedRun',
    'lateRun',
    ...SLOW_FAULT_TYPES,
  ),
  writeCount: fc.oneof(fc.nat(2), fc.nat(7)),
});

function interceptWrites({firestore, jobQueue}, beforeWrite: () => void) {
  for (const [target, method] of [
    [WriteBatch.prototype, 'commit'],
    [firestore, 'runTransaction'],
    [firestore, 'recursiveDelete'],
    [jobQueue, 'enqueue'],
  ]) {
    const write = target[method];
    const spy = jest.spyOn(target, method).mockImplementation(async function (...values) {
      beforeWrite();
      return write.apply(this, values);
    });
    registerCleanup(() => spy.mockRestore());
  }
}

/** Delivers jobs to the deployed queue function, applying the next of `faults[job.name]` to each. */
export function createFaultyJobRunner({services, modules, clock}) {
  const {runJob} = createFunctions(services);
  const dueJobSources = modules.flatMap(module => module.dueJobSources ?? []);
  const faults: Record<string, JobFault[]> = {};
  const activeFault = new AsyncLocalStorage<JobFault | undefined>();
  let delayedJobs: {job: Job; dueAt: number}[] = [];

  interceptWrites(services, () => {
    const fault = activeFault.getStore();
    const remainingCount = fault && fault.writeCount--;
    if (
      (fault?.type === 'crash' && remainingCount <= 0) ||
      (fault?.type === 'failedWrite' && remainingCount === 0)
    ) {
      throw new Error(`Cannot write ${QUOTED_DOCUMENT}.`);
    }
  });

  function delayJob(job: Job, delayMs: number) {
    delayedJobs.push({job, dueAt: clock.now + delayMs});
  }

  async function executeJob(job: Job, fault?: JobFault) {
    try {
      await activeFault.run(fault, () => runJob.run({data: job}));
    } catch (error) {
      logger.error('Unhandled error', job.name, error);
      delayJob(job, MINUTE_MS);
    }
  }

  async function deliverJob(job: Job) {
    const fault = faults[job.name]?.shift();
    if (fault?.type === 'lateRun' || fault?.type === 'repeatedRun') {
      delayJob(job, LATENESS_MS);
    }
    if (fault?.type !== 'lateRun') {
      await Promise.all([
        executeJob(job, fault),
        fault?.type === 'concurrentRun' && executeJob(job),
      ]);
    }
  }

  async function runDueJobs() {
    const {pendingJobs} = services.jobQueue;
    await activeFault.run(faults.dispatchDueJobs?.shift(), () =>
      dispatchDueJobs(services, dueJobSources, clock.now).catch(noop),
    );
    pendingJobs.push(...delayedJobs.filter(({dueAt}) => dueAt <= clock.now).map(({job}) => job));
    delayedJobs = delayedJobs.filter(({dueAt}) => dueAt > clock.now);
    while (pendingJobs.length > 0) {
      await deliverJob(pendingJobs.shift());
    }
  }

  /** Advances the clock until no job is left and `assertion` passes. It must still pass an hour later. */
  async function runUntil(assertion: () => Promise<void>) {
    const deadline = clock.now + TIMEOUT_MS;
    for (let stepMs = 4 * MINUTE_MS; ; stepMs = Math.min(2 * stepMs, 4 * HOUR_MS)) {
      await runDueJobs();
      try {
        expect(delayedJobs).toEqual([]);
        await assertion();
        break;
      } catch (error) {
        if (clock.now > deadline) {
          throw error;
        }
        clock.now += stepMs;
      }
    }
    clock.now += HOUR_MS;
    await runDueJobs();
    await assertion();
  }

  return {faults, runUntil};
}
