import {MINUTE_MS} from '../../core/time/durations';

const MIN_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = MINUTE_MS;

export interface QueueWorker {
  /** Processes the queue now, without waiting for the backoff. */
  run(): void;
  stop(): void;
}

/**
 * Calls `processNext` until it resolves to false, which means that the queue is empty. When it
 * throws, the worker tries again with exponential backoff.
 */
export function createQueueWorker(processNext: () => Promise<boolean>): QueueWorker {
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;
  let backoffMs = MIN_BACKOFF_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function drainQueue(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      while (!isStopped && (await processNext())) {
        backoffMs = MIN_BACKOFF_MS;
      }
    } catch {
      if (!isStopped) {
        retryTimer = setTimeout(runWorker, backoffMs);
        backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
      }
    }
  }

  async function runWorker(): Promise<void> {
    isRunRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRunRequested) {
      isRunRequested = false;
      await drainQueue();
    }
    isRunning = false;
  }

  return {
    run: runWorker,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
