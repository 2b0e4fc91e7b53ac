import {Query} from 'firebase-admin/firestore';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import {planLocalReminders} from '../../../core/notifications/planLocalReminders';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {pipelineFinishedJob} from '../../../functions/src/interactions/pipeline/pipelineRuns';
import {dispatchDueJobs} from '../../../functions/src/platform/dispatchDueJobs';
import {
  buildContact,
  buildInteraction,
  buildRecords,
  buildTask,
  buildUser,
  NOW,
} from '../../support/factories';
import {startNotificationFixture} from './notificationFixture';

const TOMORROW = NOW + DAY_MS;
const TASK = buildTask({id: 'task', remindAt: TOMORROW});
const MAYA = buildContact({id: 'maya', cadenceDays: 7, lastTouchAt: NOW - 20 * DAY_MS});
const BIRTHDAY = {
  id: 'birthday',
  contactId: 'maya',
  kind: 'birthday',
  label: null,
  month: 1,
  day: 14,
  year: null,
};
const RECORDS = {tasks: [TASK], contacts: [MAYA], importantDates: [BIRTHDAY]};
const ALL_TITLES = [
  'Maya Chen’s birthday is tomorrow',
  'Send the proposal',
  'Time to catch up with Maya Chen',
];

async function startWithRecords(records, userFields = {}) {
  const fixture = await startNotificationFixture(userFields);
  await fixture.account.saveRecords(records);
  return fixture;
}

test.each([
  ['Pacific/Auckland', '2027-01-13T09:00+13:00', '2027-01-14T09:00+13:00', {month: 1, day: 15}],
  ['Asia/Kolkata', '2027-01-30T09:00+05:30', '2027-01-31T09:00+05:30', {month: 2, day: 1}],
  ['America/Los_Angeles', '2027-03-13T09:00-08:00', '2027-03-14T09:00-07:00', {month: 3, day: 15}],
  ['Pacific/Auckland', '2027-04-03T09:00+13:00', '2027-04-04T09:00+12:00', {month: 4, day: 5}],
])('in %s, the daily run after %s is at %s', async (timezone, previousTime, expectedTime, date) => {
  const {backend, account, listPushTitles} = await startNotificationFixture({timezone});
  await backend.runDueJobs(Date.parse(previousTime));
  await account.saveRecords({contacts: [MAYA], importantDates: [{...BIRTHDAY, ...date}]});

  await backend.runDueJobs(Date.parse(expectedTime) - MINUTE_MS);
  expect(listPushTitles()).toEqual([]);
  await backend.runDueJobs(Date.parse(expectedTime));
  expect(listPushTitles()).toEqual([
    'Maya Chen’s birthday is tomorrow',
    'Time to catch up with Maya Chen',
  ]);
});

test('jobs that run twice deliver once', async () => {
  const {backend, listPushTitles} = await startWithRecords(RECORDS);
  await dispatchDueJobs(backend.services, backend.modules[0].dueJobSources, TOMORROW);
  const {pendingJobs} = backend.services.jobQueue;
  pendingJobs.push(...pendingJobs);

  await backend.runDueJobs(TOMORROW);

  expect(listPushTitles().sort()).toEqual(ALL_TITLES);
});

test('reminders catch up after an outage of three hours', async () => {
  const {backend, listPushTitles} = await startWithRecords(RECORDS);

  await backend.runDueJobs(TOMORROW + 3 * HOUR_MS);

  expect(listPushTitles().sort()).toEqual(ALL_TITLES);
});

test('an important date whose reminder is delayed past midnight says today', async () => {
  const {backend, listPushTitles} = await startWithRecords(RECORDS);

  await backend.runDueJobs(TOMORROW + 20 * HOUR_MS);

  expect(listPushTitles()).toContain('Maya Chen’s birthday is today');
});

test('pushes have the ids of the local reminders', async () => {
  const {backend, gateway} = await startWithRecords(RECORDS);
  const localIds = planLocalReminders(buildRecords(RECORDS), buildUser(), NOW).map(({id}) => id);

  await backend.runDueJobs(TOMORROW + MINUTE_MS);

  expect(gateway.pushes.map(({payload}) => payload.id).sort()).toEqual(localIds.sort());
});

test.each([{status: 'done'}, {proposed: true}, {remindAt: null}])(
  'a task with %j sends no reminder',
  async fields => {
    const {backend, listPushTitles} = await startWithRecords({tasks: [{...TASK, ...fields}]});

    await backend.runDueJobs(TOMORROW);

    expect(listPushTitles()).toEqual([]);
  },
);

test('a rescheduled reminder is sent again', async () => {
  const {backend, account, listPushTitles} = await startWithRecords({tasks: [TASK]});
  await backend.runDueJobs(TOMORROW);
  await account.saveRecords({tasks: [buildTask({id: 'task', remindAt: TOMORROW + HOUR_MS})]});

  await backend.runDueJobs(TOMORROW + HOUR_MS);

  expect(listPushTitles()).toEqual(['Send the proposal', 'Send the proposal']);
});

test('overdue contacts share one message, which is not repeated on the next day', async () => {
  const {backend, listPushTitles} = await startWithRecords({
    contacts: [MAYA, {...MAYA, id: 'elin', name: 'Elin'}],
  });

  await backend.runDueJobs(TOMORROW);
  await backend.runDueJobs(TOMORROW + DAY_MS);

  expect(listPushTitles()).toEqual(['Time to catch up with 2 people']);
});

test('a contact that is overdue again after a touch is announced again', async () => {
  const {backend, account, listPushTitles} = await startWithRecords({contacts: [MAYA]});
  await backend.runDueJobs(TOMORROW);
  await account.saveRecords({contacts: [{...MAYA, lastTouchAt: TOMORROW + HOUR_MS}]});

  await backend.runDueJobs(TOMORROW + 8 * DAY_MS);

  expect(listPushTitles()).toHaveLength(2);
});

test('a deleted contact causes no reminder', async () => {
  const {backend, listPushTitles} = await startWithRecords({
    contacts: [{...MAYA, deletedAt: NOW}],
    importantDates: [BIRTHDAY],
  });

  await backend.runDueJobs(TOMORROW);

  expect(listPushTitles()).toEqual([]);
});

test('the dispatcher advances a user whose timezone is invalid', async () => {
  const {backend, account} = await startNotificationFixture({timezone: 'Nowhere'});

  await dispatchDueJobs(backend.services, backend.modules[0].dueJobSources, NOW + DAY_MS);

  expect(await account.readRecord('users', account.ownerId)).toMatchObject({
    dailyReminderAt: Date.parse('2027-01-14T09:00Z'),
  });
});

test.each([
  ['ready', {kind: 'summaryReady', body: 'Coffee · 1 task to review'}],
  ['failed', {kind: 'processingFailed', link: 'afterword://interactions/coffee'}],
])('an interaction that ends as %s is announced', async (status, expectedNotification) => {
  const {backend, account} = await startWithRecords({
    interactions: [buildInteraction({id: 'coffee', title: 'Coffee', status})],
    tasks: [buildTask({proposed: true, sourceInteractionId: 'coffee'})],
  });

  await backend.services.jobQueue.enqueue(pipelineFinishedJob, account.ownerId, {
    interactionId: 'coffee',
    runId: 'run',
  });
  await backend.runJobs();

  expect(await account.listRecords('notifications')).toMatchObject([expectedNotification]);
});

test('a minute with nothing due costs the same reads for 1,000 users as for one', async () => {
  const {backend} = await startNotificationFixture();
  const {firestore} = backend.services;

  async function countIdleReads() {
    const getSpy = jest.spyOn(Query.prototype, 'get');
    await backend.runDueJobs(NOW + MINUTE_MS);
    const snapshots = await Promise.all(getSpy.mock.results.map(({value}) => value));
    getSpy.mockRestore();
    // Firestore bills one read for a query without results.
    return sumBy(snapshots, ({size}) => Math.max(size, 1));
  }

  const singleUserReadCount = await countIdleReads();
  const batch = firestore.batch();
  const user = buildUser();
  times(999, index => batch.set(firestore.doc(`users/user-${index}`), user));
  await batch.commit();

  expect([singleUserReadCount, await countIdleReads()]).toEqual([5, 5]);
});
