import {screen} from '@testing-library/react-native';
import {DAY_MS} from '../../../core/time/durations';
import {buildInteraction, buildTask, NOW} from '../../support/factories';
import {enterText, pressButton, pressElement, renderApp} from '../../support/renderApp';

const TASK = buildTask({id: 'task'});

function selectTab(name) {
  // On Android, the tab bar after the screen also has a tab named Calendar.
  return pressElement(screen.getAllByRole('tab', {name})[0]);
}

function listTaskTitles() {
  return screen.queryAllByRole('checkbox').map(({props}) => props.accessibilityLabel);
}

function openEditor() {
  return renderApp({path: 'tasks/task', records: {tasks: [TASK]}});
}

test('a proposed task counts neither as open nor as overdue', async () => {
  const tasks = [
    buildTask({dueAt: NOW - DAY_MS}),
    buildTask({dueAt: NOW - DAY_MS, proposed: true}),
  ];

  await renderApp({path: 'tasks', records: {tasks}});

  expect(screen.getByText('1 open · 1 overdue')).toBeOnTheScreen();
});

test('the Waiting on filter lists only tasks that a contact owes', async () => {
  await renderApp({
    path: 'tasks',
    records: {tasks: [TASK, buildTask({title: 'Share the numbers', assignee: 'contact'})]},
  });

  await pressButton('Waiting on');

  expect(listTaskTitles()).toEqual(['Share the numbers']);
});

test("the calendar lists the selected day's tasks", async () => {
  await renderApp({
    path: 'tasks',
    records: {
      tasks: [
        buildTask({dueAt: NOW}),
        buildTask({title: 'Book the venue', dueAt: new Date(2027, 0, 20, 12).getTime()}),
      ],
    },
  });
  await selectTab('Calendar');

  await pressButton(/20 January · 1 task/);

  expect(listTaskTitles()).toEqual(['Book the venue']);
});

test("a board card's menu changes its status", async () => {
  const {getRecords} = await renderApp({path: 'tasks', records: {tasks: [TASK]}});
  await selectTab('Board');

  await pressButton('Move task: Send the proposal');
  await pressButton(/Doing/);

  expect(getRecords().tasks.task.status).toBe('doing');
});

test.each([
  ['blank', ' ', 'Enter a title.'],
  ['201-character', 'a'.repeat(201), /200 characters at most/],
])('a %s title shows an error', async (_description, title, expectedError) => {
  await openEditor();

  await enterText('Title', title);
  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('saving changes only the edited field', async () => {
  const {getRecords} = await openEditor();

  await enterText('Notes', 'With the new prices');
  await pressButton('Save');

  expect(getRecords().tasks.task).toEqual({...TASK, notes: 'With the new prices'});
});

test('a first deadline is saved with a reminder that morning', async () => {
  const {getRecords} = await openEditor();

  await pressButton(/No deadline/);
  await pressButton(/Tomorrow/);
  await pressButton('Save');

  expect(getRecords().tasks.task).toMatchObject({
    dueAt: new Date(NOW + DAY_MS).setHours(23, 59),
    remindAt: new Date(NOW + DAY_MS).setHours(9, 0),
  });
});

test('completing a task in the form offers Undo', async () => {
  const {getRecords} = await openEditor();
  await selectTab('Done');
  await pressButton('Save');

  await pressButton('Undo');

  expect(getRecords().tasks.task).toEqual(TASK);
});

test('Undo restores a deleted task', async () => {
  const {getRecords} = await openEditor();
  await pressButton('Delete task');
  expect(getRecords().tasks).toEqual({});

  await pressButton('Undo');

  expect(getRecords().tasks.task).toEqual(TASK);
});

test("an extracted task's play button seeks to sourceStartMs", async () => {
  const interactions = [buildInteraction({id: 'coffee', status: 'ready', audioKey: 'audio'})];
  const tasks = [
    {...TASK, sourceInteractionId: 'coffee', sourceStartMs: 30_000, sourceQuote: 'I will send it.'},
  ];
  const {backend, device} = await renderApp({path: 'tasks/task', records: {interactions, tasks}});
  backend.api.request.mockResolvedValue({base64: 'YQ==', chunkCount: 1});

  await pressButton('Play from 0:30');

  expect(device.audioPlayer.positionMs).toBe(30_000);
});
