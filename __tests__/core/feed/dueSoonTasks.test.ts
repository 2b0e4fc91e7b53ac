import {listDueSoonTasks} from '../../../core/feed/dueSoonTasks';
import {DAY_MS} from '../../../core/time/durations';
import {buildTask, NOW} from '../../support/factories';

test.each([
  ['includes an overdue task', {dueAt: NOW - 9 * DAY_MS}, 1],
  ['includes a task completed today', {dueAt: NOW, status: 'done', completedAt: NOW}, 1],
  [
    'excludes a task completed yesterday',
    {dueAt: NOW, status: 'done', completedAt: NOW - DAY_MS},
    0,
  ],
  ['excludes a task due in four days', {dueAt: NOW + 4 * DAY_MS}, 0],
  ['excludes a proposed task', {dueAt: NOW, proposed: true}, 0],
])('listDueSoonTasks %s', (_description, fields, expectedCount) => {
  expect(listDueSoonTasks([buildTask(fields)], NOW)).toHaveLength(expectedCount);
});
