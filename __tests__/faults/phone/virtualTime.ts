import {HOUR_MS, SECOND_MS} from '../../../core/time/durations';
import {NOW} from '../../support/factories';

const TIMEOUT_MS = 2 * HOUR_MS;

export function sleep(durationMs: number) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Runs `simulate` on fake timers and with repeatable record ids, so a seed fixes the whole run. */
export async function runInVirtualTime(simulate: () => Promise<void>) {
  const {random} = Math;
  let randomState = 1;
  Math.random = () => (randomState = (randomState * 48_271) % (2 ** 31 - 1)) / 2 ** 31;
  jest.useFakeTimers({now: NOW, doNotFake: ['nextTick', 'queueMicrotask']});
  let isSettled = false;
  const simulation = simulate();
  Promise.allSettled([simulation]).then(() => (isSettled = true));
  try {
    while (!isSettled) {
      if (Date.now() > NOW + TIMEOUT_MS) {
        throw new Error(`The simulation did not end within ${TIMEOUT_MS} virtual milliseconds.`);
      }
      await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    }
    await simulation;
  } finally {
    jest.useRealTimers();
    Math.random = random;
  }
}
