import type {Functions} from 'firebase-admin/functions';
import {deriveId} from '../../../core/records/ids';
import type {Job, JobQueue} from './jobs';

/** The entry points export the functions as this group, which prefixes their deployed names. */
const FUNCTION_GROUP = 'afterword';

export const JOB_TIMEOUT_SECONDS = 1800;

export function createCloudTasksJobQueue(functions: Functions): JobQueue {
  return {
    async enqueue(type, ownerId, payload, jobId) {
      const job: Job = {name: type.name, ownerId, payload};
      try {
        await functions.taskQueue<Job>(`${FUNCTION_GROUP}-${type.queue}`).enqueue(job, {
          dispatchDeadlineSeconds: JOB_TIMEOUT_SECONDS,
          ...(jobId && {id: deriveId(type.name, ownerId, jobId)}),
        });
      } catch (error) {
        if ((error as {code?: string}).code !== 'functions/task-already-exists') {
          throw error;
        }
      }
    },
  };
}
