import {MINUTE_MS} from '../../core/time/durations';
import {deriveId} from '../../core/records/ids';

export const isLongRun = process.env.FAULT_RUN === 'long';

jest.setTimeout((isLongRun ? 20 : 2) * MINUTE_MS);

/**
 * Returns the parameters of `fc.assert`, with a seed that follows from `FAULT_SEED` and the test's
 * name. `npm run test:faults` selects the `long` run count.
 */
export function getRunParameters(runCounts: {quick: number; long: number}) {
  return {
    seed: parseInt(
      deriveId(process.env.FAULT_SEED ?? '1', expect.getState().currentTestName).slice(0, 7),
      16,
    ),
    numRuns: isLongRun ? runCounts.long : runCounts.quick,
    includeErrorInReport: true,
  };
}
