import {onDocumentDeleted} from 'firebase-functions/firestore';
import {onRequest} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import {
  onTaskDispatched,
  type TaskQueueFunction,
  type TaskQueueOptions,
} from 'firebase-functions/tasks';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import {createModules} from './createModules';
import type {Services} from './createServices';
import {JOB_TIMEOUT_SECONDS} from './platform/cloudTasksJobQueue';
import {createApi} from './platform/createApi';
import {isAccountDeleted, skipDeletedAccounts} from './platform/deletionMarker';
import {dispatchDueJobs} from './platform/dispatchDueJobs';
import {executeJob, type Job} from './platform/jobs';
import {throwRedactedError} from './platform/redactError';
import {SECRETS_NAME} from './platform/settings';

export interface DeploymentOptions {
  secrets: string[];
  minBackoffSeconds: number;
  /** How many jobs of one queue run at a time. */
  maxConcurrentDispatches: number;
}

const PRODUCTION_OPTIONS: DeploymentOptions = {
  secrets: [SECRETS_NAME],
  minBackoffSeconds: 30,
  maxConcurrentDispatches: 1000,
};

/** Each job sends up to `segmentConcurrency` requests; the product is the recognizer's load. */
const MAX_CONCURRENT_TRANSCRIPTION_JOBS = 4;

/** About a day of attempts, so that a bot's voice note outlasts an outage of its provider. */
const MAX_JOB_ATTEMPT_COUNT = 30;

export function createFunctions(
  services: Services,
  {secrets, minBackoffSeconds, maxConcurrentDispatches}: DeploymentOptions = PRODUCTION_OPTIONS,
): object {
  const modules = createModules(services);
  const jobHandlers = modules
    .flatMap(module => module.jobHandlers ?? [])
    .map(handler => skipDeletedAccounts(services.firestore, handler));
  const dueJobSources = modules.flatMap(module => module.dueJobSources ?? []);
  const deletionHandlers = modules.flatMap(module => module.deletionHandlers ?? []);

  function createQueueFunction(options: TaskQueueOptions): TaskQueueFunction<Job> {
    const retryConfig = {maxAttempts: MAX_JOB_ATTEMPT_COUNT, minBackoffSeconds};
    return onTaskDispatched<Job>(
      {
        secrets,
        retryConfig,
        rateLimits: {maxConcurrentDispatches},
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
        memory: '1GiB',
        ...options,
      },
      request => executeJob(jobHandlers, request.data).catch(throwRedactedError),
    );
  }

  return {
    api: onRequest(
      {secrets, memory: '1GiB', timeoutSeconds: 300, concurrency: 20},
      createApi(services, modules),
    ),
    runJob: createQueueFunction({concurrency: 10}),
    runAudioJob: createQueueFunction({concurrency: 1}),
    runTranscriptionJob: createQueueFunction({
      concurrency: 1,
      rateLimits: {maxConcurrentDispatches: MAX_CONCURRENT_TRANSCRIPTION_JOBS},
    }),
    dispatchDueJobs: onSchedule(
      {schedule: 'every 1 minutes', secrets, memory: '512MiB', timeoutSeconds: 540},
      () => dispatchDueJobs(services, dueJobSources, services.getNow()),
    ),
    onDeleted: mapValues(groupBy(deletionHandlers, 'collection'), (handlers, collection) =>
      onDocumentDeleted(
        {
          document: `users/{ownerId}/${collection}/{recordId}`,
          secrets,
          memory: '512MiB',
          retry: true,
        },
        async ({params: {ownerId, recordId}}) => {
          if (!(await isAccountDeleted(services.firestore, ownerId))) {
            await Promise.all(handlers.map(({handle}) => handle(ownerId, recordId))).catch(
              throwRedactedError,
            );
          }
        },
      ),
    ),
  };
}
