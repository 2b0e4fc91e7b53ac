import {
  buildDeadlineTimezoneWrites,
  buildTaskAcceptanceWrites,
  buildTaskCreationWrites,
  buildTaskDeletionWrites,
  buildTaskUpdateWrites,
} from '../../../core/tasks/taskWrites';
import {DAY_MS, HOUR_MS} from '../../../core/time/durations';
import {
  applyToRecords,
  buildContact,
  buildPing,
  buildRecords,
  buildTask,
  NOW,
} from '../../support/factories';

const RECORDS = buildRecords({
  contacts: [buildContact({id: 'maya', lastTouchAt: NOW - DAY_MS})],
  pings: [buildPing({at: NOW - DAY_MS})],
  tasks: [buildTask({id: 'task', contactId: 'maya'})],
});

function updateTask(records, changes) {
  return applyToRecords(records, buildTaskUpdateWrites(records, 'task', changes, NOW));
}

function travelToTokyo(records) {
  return applyToRecords(
    records,
    buildDeadlineTimezoneWrites([records.tasks.task], 'Europe/London', 'Asia/Tokyo', NOW),
  );
}

test('completion sets completedAt and lastTouchAt', () => {
  expect(updateTask(RECORDS, {status: 'done'})).toMatchObject({
    tasks: {task: {completedAt: NOW}},
    contacts: {maya: {lastTouchAt: NOW}},
  });
});

test('reopening reverses every effect of completion', () => {
  expect(updateTask(updateTask(RECORDS, {status: 'done'}), {status: 'todo'})).toEqual(RECORDS);
});

test('a changed remindAt is copied to reminderDueAt', () => {
  expect(updateTask(RECORDS, {remindAt: NOW + 1}).tasks.task.reminderDueAt).toBe(NOW + 1);
});

test('deleting a completed task removes its activity item', () => {
  const records = updateTask(RECORDS, {status: 'done'});

  expect(
    applyToRecords(records, buildTaskDeletionWrites(records.tasks.task)).activityItems,
  ).toEqual({});
});

test('a restored task does not repeat a past reminder', () => {
  const [write] = buildTaskCreationWrites(buildTask({remindAt: NOW - 1}), NOW);

  expect(write.record.reminderDueAt).toBeNull();
});

test('acceptance adds a reminder before the deadline', () => {
  const [write] = buildTaskAcceptanceWrites(
    buildTask({proposed: true, dueAt: NOW + 3 * HOUR_MS, hasDueTime: true}),
    NOW,
  );

  expect(write.fields).toMatchObject({proposed: false, remindAt: NOW + 2 * HOUR_MS});
});

describe('after a change of time zone', () => {
  const dueAt = Date.parse('2027-01-15T23:59Z');
  const records = updateTask(RECORDS, {dueAt, remindAt: Date.parse('2027-01-15T09:00Z')});

  test('a deadline without a time keeps its day and its reminder hour', () => {
    expect(travelToTokyo(records).tasks.task).toMatchObject({
      dueAt: Date.parse('2027-01-15T23:59+09:00'),
      remindAt: Date.parse('2027-01-15T09:00+09:00'),
    });
  });

  test('a second phone does not move the deadline again', () => {
    expect(travelToTokyo(travelToTokyo(records))).toEqual(travelToTokyo(records));
  });

  test('a deadline with a time keeps its instant', () => {
    expect(travelToTokyo(updateTask(records, {hasDueTime: true})).tasks.task.dueAt).toBe(dueAt);
  });
});
