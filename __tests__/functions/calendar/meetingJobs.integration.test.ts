import {listEventReminders} from '../../../core/calendar/reminders';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {buildEvent, buildFakeEvent} from '../../support/calendar';
import {buildContact, buildInteraction, buildTask, buildUser, NOW} from '../../support/factories';
import {startCalendarFixture} from './calendarFixture';

const START_AT = Date.parse('2027-01-12T12:00Z');
const FOLLOW_UP_AT = Date.parse('2027-01-12T13:30Z');
const MAYA = buildContact({id: 'maya', emails: ['maya@example.com']});

async function syncMeeting(fields = {}) {
  const fixture = await startCalendarFixture();
  const account = await fixture.connectAccount('ics', [buildFakeEvent(fields)]);
  return {
    ...fixture,
    account,
    runDueJobs: fixture.backend.runDueJobs,
    readEvent: async () => (await fixture.listEvents())[0],
    listNotifications: async kind =>
      (await fixture.owner.listRecords('notifications')).filter(
        notification => notification.kind === kind,
      ),
  };
}

test('there is no briefing 61 minutes before the start', async () => {
  const {runDueJobs, readEvent} = await syncMeeting();

  await runDueJobs(START_AT - 61 * MINUTE_MS);

  expect((await readEvent()).briefing).toBeNull();
});

test('the briefing is stored and announced 60 minutes before the start', async () => {
  const {owner, runDueJobs, readEvent, listNotifications} = await syncMeeting();
  await owner.saveRecords({
    contacts: [MAYA],
    tasks: [buildTask({contactId: 'maya'})],
    interactions: [
      buildInteraction({
        contactIds: ['maya'],
        summaryPoints: [{text: 'Start in February.', startMs: 0}],
      }),
    ],
  });
  const expectedText =
    'Maya Chen · You promised: Send the proposal · Last time: Start in February.';

  await runDueJobs(START_AT - 60 * MINUTE_MS);

  expect((await readEvent()).briefing).toBe(expectedText);
  expect(await listNotifications('briefing')).toMatchObject([{body: expectedText}]);
});

test('the briefing says "No prior context" for a contact without history', async () => {
  const {owner, runDueJobs, readEvent} = await syncMeeting();
  await owner.saveRecords({contacts: [MAYA]});

  await runDueJobs(START_AT - 60 * MINUTE_MS);

  expect((await readEvent()).briefing).toBe('No prior context');
});

test('notes on an earlier meeting count as history', async () => {
  const {owner, runDueJobs, listNotifications} = await syncMeeting();
  await owner.saveRecords({
    contacts: [MAYA],
    events: [buildEvent({startAt: NOW - DAY_MS, notes: 'Wants a discount'})],
  });

  await runDueJobs(START_AT - 60 * MINUTE_MS);

  expect(await listNotifications('briefing')).toMatchObject([
    {body: 'Maya Chen · Wants a discount'},
  ]);
});

test('an event that is moved inside the hour gets a briefing', async () => {
  const {account, runDueJobs, listNotifications} = await syncMeeting();
  await account.syncEvents([buildFakeEvent({startAt: NOW + 10 * MINUTE_MS})]);

  await runDueJobs(NOW + MINUTE_MS);

  expect(await listNotifications('briefing')).toHaveLength(1);
});

test('the follow-up is sent once, 30 minutes after the end', async () => {
  const {runDueJobs, readEvent, listNotifications} = await syncMeeting();

  for (const now of [FOLLOW_UP_AT - MINUTE_MS, FOLLOW_UP_AT, FOLLOW_UP_AT + HOUR_MS]) {
    await runDueJobs(now);
  }

  expect(await listNotifications('followUp')).toMatchObject([{createdAt: FOLLOW_UP_AT}]);
  expect((await readEvent()).followUpSent).toBe(true);
});

test('the follow-up adds the meeting to the Feed', async () => {
  const {owner, runDueJobs} = await syncMeeting();

  await runDueJobs(FOLLOW_UP_AT);

  expect(await owner.listRecords('activityItems')).toMatchObject([{type: 'event', at: START_AT}]);
});

test('the notifications have the ids of the reminders on the phone', async () => {
  const {owner, runDueJobs, readEvent} = await syncMeeting();
  const reminders = listEventReminders([await readEvent()], buildUser(), NOW);

  await runDueJobs(START_AT);
  await runDueJobs(FOLLOW_UP_AT);

  expect((await owner.listRecords('notifications')).map(({id}) => id)).toEqual(
    reminders.map(({id}) => id).sort(),
  );
});

test.each([
  ['a declined event', {isDeclined: true}],
  ['an event without attendees', {invitees: []}],
  ['an event that ended just before the first sync', {startAt: NOW - 70 * MINUTE_MS}],
])('%s sends nothing', async (_description, fields) => {
  const {owner, runDueJobs} = await syncMeeting(fields);

  await runDueJobs(START_AT);
  await runDueJobs(FOLLOW_UP_AT);

  expect(await owner.listRecords('notifications')).toEqual([]);
});

test.each([
  [1, {attendees: [], professional: true}],
  [0, {status: 'cancelled'}],
])('%i follow-ups are sent for an event with %j', async (expectedCount, fields) => {
  const {backend, owner} = await startCalendarFixture();
  await owner.saveRecords({events: [buildEvent(fields)]});

  await backend.runDueJobs(FOLLOW_UP_AT);

  expect(await owner.listRecords('notifications')).toHaveLength(expectedCount);
});
