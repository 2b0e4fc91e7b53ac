import times from 'lodash/times';
import {planLocalReminders} from '../../../core/notifications/planLocalReminders';
import {DAY_MS, HOUR_MS} from '../../../core/time/durations';
import {buildContact, buildRecords, buildTask, buildUser, NOW} from '../../support/factories';

const OVERDUE_CONTACT = buildContact({id: 'maya', cadenceDays: 7, lastTouchAt: NOW - 20 * DAY_MS});
const CHECK = {at: NOW, contactIds: ['maya']};

function planReminderTimes(recordLists, userFields = {}, now = NOW) {
  return planLocalReminders(buildRecords(recordLists), buildUser(userFields), now).map(
    ({at}) => at,
  );
}

function buildBirthdayRecords(month, day) {
  return {
    contacts: [buildContact({id: 'maya'})],
    importantDates: [
      {id: 'date', contactId: 'maya', kind: 'birthday', label: null, month, day, year: null},
    ],
  };
}

test('only the nearest 48 reminders are planned', () => {
  const tasks = times(100, index => buildTask({remindAt: NOW + 100 - index}));

  expect(planReminderTimes({tasks})).toEqual(times(48, index => NOW + 1 + index));
});

test.each([{status: 'done'}, {proposed: true}, {remindAt: NOW}])(
  'a task with %j gets no reminder',
  fields => {
    expect(planReminderTimes({tasks: [buildTask({remindAt: NOW + HOUR_MS, ...fields})]})).toEqual(
      [],
    );
  },
);

test('a kind whose push channel is off gets no reminder', () => {
  const tasks = [buildTask({remindAt: NOW + HOUR_MS})];

  expect(planReminderTimes({tasks}, {notificationSubscriptions: ['taskReminder:inApp']})).toEqual(
    [],
  );
});

test('an important date is planned for 09:00 local time on the day before', () => {
  expect(planReminderTimes(buildBirthdayRecords(1, 20), {timezone: 'Pacific/Auckland'})).toEqual([
    Date.parse('2027-01-19T09:00+13:00'),
  ]);
});

test.each([
  ['2027-02-20', '2027-02-27T09:00Z'],
  ['2028-02-20', '2028-02-28T09:00Z'],
])('on %s, 29 February is planned for %s', (today, expectedTime) => {
  expect(planReminderTimes(buildBirthdayRecords(2, 29), {}, Date.parse(today))).toEqual([
    Date.parse(expectedTime),
  ]);
});

test('an overdue contact is planned once, for the next 09:00', () => {
  expect(planReminderTimes({contacts: [OVERDUE_CONTACT]})).toEqual([NOW + DAY_MS]);
});

test('a contact that the server has announced is not planned', () => {
  expect(planReminderTimes({contacts: [OVERDUE_CONTACT]}, {lastCadenceCheck: CHECK})).toEqual([]);
});

test('an offline phone does not plan a contact again on the next day', () => {
  const lastCadenceCheck = {at: NOW, contactIds: []};

  expect(
    planReminderTimes({contacts: [OVERDUE_CONTACT]}, {lastCadenceCheck}, NOW + DAY_MS + HOUR_MS),
  ).toEqual([]);
});

test('a touch after the announcement plans the next cadence period', () => {
  const contacts = [{...OVERDUE_CONTACT, lastTouchAt: NOW + HOUR_MS}];

  expect(planReminderTimes({contacts}, {lastCadenceCheck: CHECK})).toEqual([NOW + 8 * DAY_MS]);
});
