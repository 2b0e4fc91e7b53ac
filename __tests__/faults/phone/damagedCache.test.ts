import fc from 'fast-check';
import {MINUTE_MS} from '../../../core/time/durations';
import {buildContact, buildSeedWrites} from '../../support/factories';
import {getRunParameters} from '../runParameters';
import {FakeServer} from './fakeServer';
import {performSteps, stepsArbitrary} from './ownerActions';
import {SimulatedPhone} from './simulatedPhone';
import {runInVirtualTime, sleep} from './virtualTime';

const CORRUPTIONS = {
  truncated: (json: string) => json.slice(0, json.length / 2),
  zeroed: (json: string) => '\0'.repeat(json.length),
  number: () => '-7',
  string: () => '"text"',
  otherShape: () => '{"key": null}',
};

function createDamageArbitrary(tableNames: string[]) {
  return fc.array(
    fc.record({
      tableName: fc.constantFrom(...tableNames),
      rowIndex: fc.nat(),
      corruption: fc.constantFrom(...Object.keys(CORRUPTIONS)),
    }),
    {minLength: 1, maxLength: 8},
  );
}

/** Syncs one contact, performs `steps` offline, and relaunches online with damaged rows. */
async function relaunchWithDamage(steps, damages) {
  const server = new FakeServer('alex');
  await server.commit('seed', buildSeedWrites({contacts: [buildContact({id: 'maya'})]}));
  const phone = new SimulatedPhone([server]);
  await sleep(2 * MINUTE_MS);
  const reconnect = phone.faults.start('offline');
  const expectDelivered = await performSteps(phone, steps);
  phone.faults.schedule([]);
  const relaunch = phone.faults.start('kill');
  const damagedKeys = [];
  for (const {tableName, rowIndex, corruption} of damages) {
    const keys = [...phone.rows.keys()].filter(key => key.includes(tableName));
    const key = keys[rowIndex % keys.length];
    if (key) {
      phone.rows.set(key, CORRUPTIONS[corruption](phone.rows.get(key)));
      damagedKeys.push(key);
    }
  }
  reconnect();
  relaunch();
  return {phone, expectDelivered, damagedKeys};
}

test('a damaged copy of the server is rebuilt, and unsent work is kept', () =>
  fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      createDamageArbitrary(['records', 'cursors', 'schemaVersion', 'lastAccount']),
      (steps, damages) =>
        runInVirtualTime(async () => {
          const {phone, expectDelivered} = await relaunchWithDamage(steps, damages);

          await phone.expectSettled();
          expectDelivered();
        }),
    ),
    getRunParameters({quick: 15, long: 200}),
  ));

/** When the row of a deletion is lost, the owner has to delete the interaction again. */
const stepsWithoutDeletions = stepsArbitrary.map(steps =>
  steps.filter(({action}) => action !== 'uploadAndDeleteAudio'),
);

test('damaged queue rows lose no audio, block nothing and are reported', () =>
  fc.assert(
    fc.asyncProperty(
      stepsWithoutDeletions,
      createDamageArbitrary(['operations', 'recordingDrafts', 'importJobs', 'importBatches']),
      (steps, damages) =>
        runInVirtualTime(async () => {
          const {phone, expectDelivered, damagedKeys} = await relaunchWithDamage(steps, damages);

          await phone.expectSettled();
          expectDelivered({hasLostRows: true});
          if (damagedKeys.some(key => key.includes('operations'))) {
            expect(phone.toastTexts).toContain('sync.damaged');
          }
        }),
    ),
    getRunParameters({quick: 15, long: 200}),
  ));
