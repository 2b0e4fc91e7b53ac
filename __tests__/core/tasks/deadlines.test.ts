import {
  createDayDeadline,
  getAdjustedRemindAt,
  NO_DEADLINE,
  setDeadlineDay,
} from '../../../core/tasks/deadlines';

function getLocalTime(day, hours, minutes = 0) {
  return new Date(2027, 0, day, hours, minutes).getTime();
}

const NOW = getLocalTime(12, 10);
const FRIDAY = createDayDeadline(getLocalTime(15, 0));
const MONDAY = createDayDeadline(getLocalTime(18, 0));

test('setDeadlineDay keeps the time of a deadline that has one', () => {
  const deadline = setDeadlineDay(
    {dueAt: getLocalTime(15, 14, 30), hasDueTime: true},
    getLocalTime(18, 0),
  );

  expect(deadline.dueAt).toBe(getLocalTime(18, 14, 30));
});

test.each([
  [
    'a first deadline gets a reminder that morning',
    {...NO_DEADLINE, remindAt: null},
    FRIDAY,
    getLocalTime(15, 9),
  ],
  [
    'a default reminder is never in the past',
    {...NO_DEADLINE, remindAt: null},
    createDayDeadline(NOW),
    null,
  ],
  [
    'a preset follows the deadline',
    {...FRIDAY, remindAt: getLocalTime(14, 9)},
    MONDAY,
    getLocalTime(17, 9),
  ],
  [
    'a preset is removed with the deadline',
    {...FRIDAY, remindAt: getLocalTime(15, 9)},
    NO_DEADLINE,
    null,
  ],
  [
    'a custom reminder is kept',
    {...FRIDAY, remindAt: getLocalTime(13, 16)},
    MONDAY,
    getLocalTime(13, 16),
  ],
  ['the choice of no reminder is kept', {...FRIDAY, remindAt: null}, MONDAY, null],
  [
    'a morning reminder moves before an early deadline',
    {...FRIDAY, remindAt: getLocalTime(15, 9)},
    {dueAt: getLocalTime(15, 8), hasDueTime: true},
    getLocalTime(15, 7),
  ],
])('%s', (_title, schedule, deadline, expectedRemindAt) => {
  expect(getAdjustedRemindAt(schedule, deadline, NOW)).toBe(expectedRemindAt);
});
