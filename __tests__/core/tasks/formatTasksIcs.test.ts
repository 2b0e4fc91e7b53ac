import fc from 'fast-check';
import ICAL from 'ical.js';
import {createDayDeadline} from '../../../core/tasks/deadlines';
import {formatTasksIcs} from '../../../core/tasks/formatTasksIcs';
import {buildTask, NOW} from '../../support/factories';

function parseTodos(tasks) {
  return new ICAL.Component(ICAL.parse(formatTasksIcs(tasks, NOW))).getAllSubcomponents('vtodo');
}

function parseTodo(fields) {
  return parseTodos([buildTask({dueAt: NOW, hasDueTime: true, ...fields})])[0];
}

test('only accepted tasks with dueAt are exported, with the id as UID', () => {
  const todos = parseTodos([
    buildTask({id: 'dated', dueAt: NOW}),
    buildTask({id: 'undated'}),
    buildTask({id: 'proposed', dueAt: NOW, proposed: true}),
  ]);

  expect(todos.map(todo => todo.getFirstPropertyValue('uid'))).toEqual(['dated']);
});

test('ical.js reads back any title and notes unchanged', () => {
  const unit = fc.constantFrom(
    'a',
    'n',
    ' ',
    ',',
    ';',
    ':',
    '"',
    '\\',
    '\n',
    'é',
    '日',
    '👩‍👩‍👧',
    'END:VTODO',
  );
  const text = fc.string({unit, minLength: 1, maxLength: 150, size: 'max'});

  fc.assert(
    fc.property(text, text, (title, notes) => {
      const todo = parseTodo({title, notes});

      expect([
        todo.getFirstPropertyValue('summary'),
        todo.getFirstPropertyValue('description'),
      ]).toEqual([title, notes]);
    }),
    {seed: 1},
  );
});

test.each([
  [{priority: 'urgent'}, 'priority', '1'],
  [{priority: 'low'}, 'priority', '9'],
  [{status: 'doing'}, 'status', 'IN-PROCESS'],
  [{status: 'done', completedAt: NOW}, 'completed', '2027-01-12T09:00:00Z'],
  [{dueAt: Date.parse('2027-01-15T23:59-08:00')}, 'due', '2027-01-16T07:59:00Z'],
  [createDayDeadline(new Date(2027, 0, 15)), 'due', '2027-01-15'],
])('%j is exported as %s %s', (fields, property, expectedValue) => {
  expect(String(parseTodo(fields).getFirstPropertyValue(property))).toBe(expectedValue);
});

test('remindAt is exported as an alarm', () => {
  const alarm = parseTodo({remindAt: NOW}).getFirstSubcomponent('valarm');

  expect(String(alarm.getFirstPropertyValue('trigger'))).toBe('2027-01-12T09:00:00Z');
});
