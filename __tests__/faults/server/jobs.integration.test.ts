import {inspect} from 'node:util';
import fc from 'fast-check';
import * as logger from 'firebase-functions/logger';
import cloneDeep from 'lodash/cloneDeep';
import {BOT_SETTINGS} from '../../../dev/services/integrations/settings';
import {runCleanups} from '../../support/cleanup';
import {productionModules} from '../../support/endpoints';
import {getRunParameters} from '../runParameters';
import {serviceFaultsArbitrary} from './faultProxy';
import {createFaultyJobRunner, jobFaultArbitrary, QUOTED_DOCUMENT} from './faultyJobRunner';
import {startProxiedBackend} from './outsideServices';
import {MAYA, SCENARIOS} from './scenarios';

jest.mock('firebase-functions/logger');

const PRIVATE_TEXTS = [
  BOT_SETTINGS.TELEGRAM_BOT_TOKEN,
  'Bearer',
  'apple-code',
  'the proposal',
  MAYA.name,
  ...MAYA.emails,
  ...MAYA.phones,
  QUOTED_DOCUMENT,
];

function createJobFaultsArbitrary(jobNames: string[]) {
  const faults = fc.array(jobFaultArbitrary, {minLength: 1, maxLength: 3});
  return fc.record(
    Object.fromEntries([...jobNames, 'dispatchDueJobs'].map(name => [name, faults])),
  );
}

async function runScenario(run, variant, jobFaults, serviceFaults) {
  const context = await startProxiedBackend();
  const owner = await context.backend.createAccount();
  const {faults, runUntil} = createFaultyJobRunner(context.backend);
  function startFaults() {
    Object.assign(faults, cloneDeep(jobFaults));
    Object.values(context.proxies).forEach(proxy => proxy.faults.push(...serviceFaults));
  }

  await run({...context, owner, startFaults, runUntil}, variant);

  const log = inspect(
    Object.values(logger).map(method => method.mock?.calls),
    {depth: 6, maxArrayLength: null, maxStringLength: null},
  );
  expect([...PRIVATE_TEXTS, owner.email, owner.idToken].filter(text => log.includes(text))).toEqual(
    [],
  );
}

describe.each(SCENARIOS)(
  '$title, and the log holds nothing private',
  ({jobNames, run, variants = ['all']}) => {
    test.each(variants)('under faults of the jobs and of %s services', variant =>
      fc.assert(
        fc
          .asyncProperty(
            createJobFaultsArbitrary(jobNames),
            serviceFaultsArbitrary,
            (jobFaults, serviceFaults) => runScenario(run, variant, jobFaults, serviceFaults),
          )
          .beforeEach(() => jest.clearAllMocks())
          .afterEach(runCleanups),
        // Shrinking would repeat a slow run many times.
        {...getRunParameters({quick: 1, long: 5}), endOnFailure: true, unbiased: true},
      ),
    );
  },
);

test('every job gets faults in a scenario', () => {
  const jobNames = productionModules.flatMap(({jobHandlers = []}) =>
    jobHandlers.map(({name}) => name),
  );

  expect(new Set(SCENARIOS.flatMap(scenario => scenario.jobNames))).toEqual(new Set(jobNames));
});
