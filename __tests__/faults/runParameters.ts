import {MINUTE_MS} from '../../core/time/durations';

const isLongRun = process.env.FAULT_RUN === 'long';

jest.setTimeout((isLongRun ? 20 : 2) * MINUTE_MS);

/** Returns the parameters of `fc.assert`. `npm run test:faults` selects the `long` run count. */
export function getRunParameters(runCounts: {quick: number; long: number}) {
  return {
    seed: Number(process.env.FAULT_SEED ?? 1),
    numRuns: isLongRun ? runCounts.long : runCounts.quick,
    includeErrorInReport: true,
  };
}
