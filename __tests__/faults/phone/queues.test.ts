import fc from 'fast-check';
import {getRunParameters} from '../runParameters';
import {faultArbitrary} from './appProcess';
import {FakeServer} from './fakeServer';
import {performSteps, stepsArbitrary} from './ownerActions';
import {SimulatedPhone} from './simulatedPhone';
import {runInVirtualTime} from './virtualTime';

test('recordings, uploads, imports and writes arrive exactly once under any faults', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, steps =>
      runInVirtualTime(async () => {
        const phone = new SimulatedPhone([new FakeServer('alex')]);

        const expectDelivered = await performSteps(phone, steps);

        await phone.expectSettled();
        expectDelivered();
      }),
    ),
    getRunParameters({quick: 40, long: 1000}),
  ));

test('an account neither sees nor sends the work that another account has queued', () =>
  fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      fc.array(faultArbitrary, {maxLength: 4}),
      stepsArbitrary,
      (firstSteps, switchFaults, secondSteps) =>
        runInVirtualTime(async () => {
          const phone = new SimulatedPhone([new FakeServer('alex'), new FakeServer('blake')]);
          const expectFirstDelivered = await performSteps(phone, firstSteps);

          phone.faults.schedule(switchFaults);
          await phone.switchAccount('blake');
          phone.openedAccountIds.length = 0;
          const expectSecondDelivered = await performSteps(phone, secondSteps);

          await phone.expectSettled();
          expectSecondDelivered();
          expect(phone.openedAccountIds).not.toContain('alex');
          const state = (await phone.waitForSession()).store.getState();
          expect(JSON.stringify([state, ...phone.server.files.keys()])).not.toContain('-alex');

          await phone.switchAccount('alex');
          await phone.expectSettled();
          expectFirstDelivered();
        }),
    ),
    getRunParameters({quick: 10, long: 200}),
  ));
