import {
  executeJob,
  type Job,
  type JobHandler,
  type JobQueue,
  type JobType,
} from '../../functions/src/platform/jobs';

/** Holds jobs in memory until its user runs them. */
export class FakeJobQueue implements JobQueue {
  readonly pendingJobs: Job[] = [];
  private readonly usedJobIds = new Set<string>();

  async enqueue<Payload>(
    {name}: JobType<Payload>,
    ownerId: string,
    payload: Payload,
    jobId?: string,
  ): Promise<void> {
    const key = `${name}/${ownerId}/${jobId}`;
    if (!jobId || !this.usedJobIds.has(key)) {
      this.usedJobIds.add(key);
      this.pendingJobs.push(JSON.parse(JSON.stringify({name, ownerId, payload})));
    }
  }

  /** Runs the jobs that `handlers` can handle. A job that throws stays pending, and its error is rethrown. */
  async runJobs(handlers: JobHandler[]): Promise<void> {
    const hasHandler = (job: Job): boolean => handlers.some(({name}) => name === job.name);
    while (this.pendingJobs.some(hasHandler)) {
      const [job] = this.pendingJobs.splice(this.pendingJobs.findIndex(hasHandler), 1);
      try {
        await executeJob(handlers, job);
      } catch (error) {
        this.pendingJobs.push(job);
        throw error;
      }
    }
  }
}
