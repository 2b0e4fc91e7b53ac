import {createEvent} from '../../../core/calendar/events';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {buildContact, buildTask, NOW, OWNER_ID} from '../../support/factories';
import {startNotificationFixture} from './notificationFixture';

const MONDAY = Date.parse('2027-01-18T07:00Z');
const DUE_TASK = buildTask({dueAt: MONDAY + DAY_MS});
const OVERDUE_CONTACT = buildContact({cadenceDays: 7, lastTouchAt: MONDAY - 20 * DAY_MS});

function buildEvent(fields = {}) {
  const startAt = MONDAY + 3 * HOUR_MS;
  return createEvent(
    {
      ownerId: OWNER_ID,
      title: 'Pilot review',
      startAt,
      endAt: startAt + HOUR_MS,
      timeZone: 'Europe/London',
      ...fields,
    },
    NOW,
  );
}

async function runMonday(records, userFields = {}) {
  const {backend, account, smtpServer} = await startNotificationFixture({
    language: 'en-GB',
    ...userFields,
  });
  await account.saveRecords(records);
  await backend.runDueJobs(MONDAY);
  return {emails: smtpServer.emails, readUser: () => account.readRecord('users', account.ownerId)};
}

function getUnsubscribeUrl(email) {
  return /<(.+)>/.exec(email.headers['list-unsubscribe'])[1];
}

test.each([
  ['Pacific/Auckland', '2027-01-18T07:00+13:00'],
  ['Asia/Kolkata', '2027-01-18T07:00+05:30'],
  ['America/Los_Angeles', '2027-03-15T07:00-07:00'],
])('in %s, the weekly e-mail is sent at %s', async (timezone, expectedTime) => {
  const sendAt = Date.parse(expectedTime);
  const {backend, account, smtpServer} = await startNotificationFixture({
    timezone,
    createdAt: sendAt - 6 * DAY_MS,
  });
  await account.saveRecords({tasks: [buildTask({dueAt: sendAt + DAY_MS})]});

  await backend.runDueJobs(sendAt - MINUTE_MS);
  expect(smtpServer.emails).toHaveLength(0);
  await backend.runDueJobs(sendAt);
  expect(smtpServer.emails).toHaveLength(1);
});

test('both parts list the due tasks, the events and the overdue cadences', async () => {
  const {emails} = await runMonday({
    tasks: [DUE_TASK],
    events: [buildEvent()],
    contacts: [OVERDUE_CONTACT],
  });

  const expectedBody = expect.stringMatching(
    /Send the proposal.*Due Tue,? 19 Jan.*Pilot review.*10:00.*Maya Chen.*20 days ago/s,
  );
  expect(emails).toMatchObject([
    {
      subject: 'Your week ahead: 1 task, 1 event, 1 person to catch up with',
      text: expectedBody,
      html: expectedBody,
    },
  ]);
});

test('no e-mail is sent when the week has nothing', async () => {
  const {emails} = await runMonday({
    tasks: [
      buildTask({dueAt: MONDAY + 8 * DAY_MS}),
      buildTask({dueAt: MONDAY + DAY_MS, proposed: true}),
      buildTask({dueAt: MONDAY + DAY_MS, status: 'done', completedAt: NOW}),
    ],
    events: [buildEvent({status: 'declined'})],
  });

  expect(emails).toEqual([]);
});

test('no e-mail is sent when weeklyEmail is false', async () => {
  expect((await runMonday({tasks: [DUE_TASK]}, {weeklyEmail: false})).emails).toEqual([]);
});

test('markup in a title stays text', async () => {
  const {emails} = await runMonday({tasks: [{...DUE_TASK, title: '<b>Q&A</b>'}]});

  expect(emails[0].html).toContain('>&lt;b&gt;Q&amp;A&lt;/b&gt;<');
});

test.each([
  ['POST', false],
  ['GET', true],
])(
  'after a %s of the List-Unsubscribe address, weeklyEmail is %s',
  async (method, expectedValue) => {
    const {emails, readUser} = await runMonday({tasks: [DUE_TASK]});

    await fetch(getUnsubscribeUrl(emails[0]), {method});

    expect((await readUser()).weeklyEmail).toBe(expectedValue);
  },
);

test('an unknown unsubscribe token gets a 404 page', async () => {
  const {backend} = await startNotificationFixture();

  const response = await fetch(`${backend.url}/unsubscribe/weekly/${'0'.repeat(64)}`, {
    method: 'POST',
  });

  expect(response.status).toBe(404);
});

test("a task's link redirects to the app", async () => {
  const {emails} = await runMonday({tasks: [DUE_TASK]});

  const response = await fetch(/href="(.+?)"/.exec(emails[0].html)[1], {redirect: 'manual'});

  expect(response.headers.get('location')).toBe(`afterword://tasks/${DUE_TASK.id}`);
});

test('the weekly e-mail is written in user.language', async () => {
  const {emails} = await runMonday({tasks: [DUE_TASK]}, {language: 'de-AT'});

  expect(emails).toMatchObject([{subject: 'Deine Woche: 1 Aufgabe'}]);
});
