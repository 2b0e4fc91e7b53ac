import {buildFollowUpReminder} from '../../../core/calendar/reminders';
import {findOverlaps} from '../../../core/eventMode/agenda';
import {planLocalReminders} from '../../../core/notifications/planLocalReminders';
import {HOUR_MS} from '../../../core/time/durations';
import {buildAgendaItem, buildSummit} from '../../support/eventMode';
import {buildRecords, buildUser, NOW} from '../../support/factories';

function buildSelectedItem(id: string, startHour: number, endHour: number) {
  return buildAgendaItem({
    id,
    selected: true,
    startAt: startHour * HOUR_MS,
    endAt: endHour * HOUR_MS,
  });
}

function planAgendaReminders(itemFields = {}, events = [buildSummit()]) {
  const records = buildRecords({
    events,
    agendaItems: [buildAgendaItem({selected: true, location: 'Room 2', ...itemFields})],
  });
  return planLocalReminders(records, buildUser(), NOW).filter(({kind}) => kind === 'agendaItem');
}

test('findOverlaps reports a long item and each item inside it', () => {
  const items = [
    buildSelectedItem('workshop', 9, 13),
    buildSelectedItem('talk', 10, 11),
    buildSelectedItem('panel', 12, 13),
  ];

  expect([...findOverlaps(items).keys()].sort()).toEqual(['panel', 'talk', 'workshop']);
});

test('findOverlaps ignores an item that starts when another ends', () => {
  expect(findOverlaps([buildSelectedItem('a', 9, 10), buildSelectedItem('b', 10, 11)]).size).toBe(
    0,
  );
});

test('findOverlaps ignores an item that is not selected', () => {
  expect(findOverlaps([buildAgendaItem({selected: true}), buildAgendaItem()]).size).toBe(0);
});

test('a selected item has a local reminder ten minutes before its start', () => {
  expect(planAgendaReminders()).toMatchObject([
    {
      title: 'Keynote',
      body: expect.stringMatching(/^Starts at 0?9:00.* · Room 2$/),
      at: Date.parse('2027-01-14T08:50Z'),
      link: 'afterword://events/summit/mode?list=agendaItems',
    },
  ]);
});

test('an item that is not selected has no reminder', () => {
  expect(planAgendaReminders({selected: false})).toEqual([]);
});

test.each([
  ['deleted', []],
  ['cancelled', [buildSummit({status: 'cancelled'})]],
  ['no longer professional', [buildSummit({professional: false})]],
])('an item has no reminder when its event is %s', (_state, events) => {
  expect(planAgendaReminders({}, events)).toEqual([]);
});

test('the follow-up notification of a professional event opens the post-event flow', () => {
  expect(buildFollowUpReminder(buildSummit(), buildUser()).link).toBe(
    'afterword://events/summit/people-met',
  );
});
