import findKey from 'lodash/findKey';
import {filterTasks, groupTasks, sortTasks} from '../../../core/tasks/taskGroups';
import {buildTask} from '../../support/factories';

const NOW = new Date(2027, 0, 12, 10).getTime();

test.each([
  ['overdue', {dueAt: NOW - 1}],
  ['today', {dueAt: new Date(2027, 0, 12, 23, 59).getTime()}],
  ['upcoming', {dueAt: new Date(2027, 0, 13).getTime()}],
  ['noDeadline', {}],
  ['done', {dueAt: NOW - 1, status: 'done'}],
  ['proposed', {dueAt: NOW - 1, proposed: true}],
])('groupTasks selects %s for %j', (expectedGroup, fields) => {
  expect(findKey(groupTasks([buildTask(fields)], NOW), 'length')).toBe(expectedGroup);
});

test('sortTasks orders by deadline, then priority, with completed tasks last', () => {
  const tasks = [
    buildTask({id: 'done', status: 'done', dueAt: 1}),
    buildTask({id: 'undated'}),
    buildTask({id: 'low', dueAt: 3, priority: 'low'}),
    buildTask({id: 'urgent', dueAt: 3, priority: 'urgent'}),
    buildTask({id: 'earliest', dueAt: 2}),
  ];

  expect(sortTasks(tasks).map(({id}) => id)).toEqual([
    'earliest',
    'urgent',
    'low',
    'undated',
    'done',
  ]);
});

test('filterTasks requires every field of the filter to match', () => {
  const filter = {priority: 'high', contactId: 'maya', assignee: 'contact'};
  const tasks = [{}, {priority: 'low'}, {contactId: null}, {assignee: 'owner'}].map(fields =>
    buildTask({...filter, ...fields}),
  );

  expect(filterTasks(tasks, filter)).toEqual([tasks[0]]);
});
