/** The task queue functions. Each has its own memory and concurrency. */
export type QueueName = 'runJob' | 'runAudioJob' | 'runTranscriptionJob';

export interface JobType<Payload> {
  name: string;
  queue: QueueName;
  /** Never set: it only carries the payload's type. */
  payloadType?: Payload;
}

export interface Job<Payload = unknown> {
  name: string;
  ownerId: string;
  payload: Payload;
}

export interface JobQueue {
  /** Runs the job at least once. A job whose `jobId` was enqueued recently is dropped. */
  enqueue<Payload>(
    type: JobType<Payload>,
    ownerId: string,
    payload: Payload,
    jobId?: string,
  ): Promise<void>;
}

export interface JobHandler {
  name: string;
  handle: (job: Job) => Promise<void>;
  /** Only such a handler runs while the account has a deletion marker. */
  isAccountDeletionStep?: boolean;
}

export function defineJob<Payload>(name: string, queue: QueueName = 'runJob'): JobType<Payload> {
  return {name, queue};
}

/** `handle` must be idempotent. The queue retries it, with backoff, when it throws. */
export function createJobHandler<Payload>(
  type: JobType<Payload>,
  handle: (ownerId: string, payload: Payload) => Promise<void>,
): JobHandler {
  return {name: type.name, handle: job => handle(job.ownerId, job.payload as Payload)};
}

/** Several features can handle one job. A failure in one does not prevent the others. */
export async function executeJob(handlers: JobHandler[], job: Job): Promise<void> {
  const matchingHandlers = handlers.filter(({name}) => name === job.name);
  if (matchingHandlers.length === 0) {
    throw new Error(`No handler is registered for job name "${job.name}".`);
  }
  const executions = matchingHandlers.map(handler => handler.handle(job));
  await Promise.allSettled(executions);
  await Promise.all(executions);
}
