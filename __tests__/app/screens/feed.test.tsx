import {act, screen} from '@testing-library/react-native';
import {WriteRejectedError} from '../../../app/services/backend';
import {DAY_MS} from '../../../core/time/durations';
import {buildContact, buildInteraction, buildTask, NOW} from '../../support/factories';
import {
  createFakeBackend,
  flushUpdates,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

const DUE_TASK = buildTask({id: 'task', dueAt: NOW + DAY_MS});

async function rejectCompletion() {
  const app = await renderApp({records: {tasks: [DUE_TASK]}});
  app.backend.database.commit.mockRejectedValue(new WriteRejectedError());
  await pressElement(screen.getByRole('checkbox'));
  await flushUpdates(1000);
  await pressButton('1 change couldn’t sync');
  return app;
}

test('an interaction is listed under its day', async () => {
  const activityItems = [{id: 'item', type: 'interaction', refId: 'coffee', at: NOW - DAY_MS}];

  await renderApp({records: {activityItems, interactions: [buildInteraction({id: 'coffee'})]}});

  expect(screen.getByRole('heading', {name: 'Yesterday'})).toBeOnTheScreen();
});

test('a completed task stays in the Feed once, checked', async () => {
  await renderApp({records: {tasks: [DUE_TASK]}});

  await pressElement(screen.getByRole('checkbox'));

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('Undo reopens a completed task', async () => {
  const {getRecords} = await renderApp({records: {tasks: [DUE_TASK]}});
  await pressElement(screen.getByRole('checkbox'));

  await pressButton('Undo');

  expect(getRecords().tasks.task).toEqual(DUE_TASK);
});

test('Undo restores a lastTouchAt that has no record of its own', async () => {
  const contacts = [buildContact({id: 'maya', lastTouchAt: NOW - DAY_MS})];
  const {getRecords} = await renderApp({
    records: {contacts, tasks: [{...DUE_TASK, contactId: 'maya'}]},
  });
  await pressElement(screen.getByRole('checkbox'));

  await pressButton('Undo');

  expect(getRecords().contacts.maya.lastTouchAt).toBe(NOW - DAY_MS);
});

test('the offline banner shows without a connection', async () => {
  const {device} = await renderApp();

  act(() => device.network.setOnline(false));

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('a rejected write is listed with the name of its record', async () => {
  await rejectCompletion();

  expect(screen.getByText('Task · Send the proposal')).toBeOnTheScreen();
});

test('Retry applies a rejected write again', async () => {
  const {backend, getRecords} = await rejectCompletion();
  backend.database.commit.mockResolvedValue();

  await pressButton('Retry');

  expect(getRecords().tasks.task.status).toBe('done');
});

test.each([
  ['To review · 1', ['Coffee']],
  ['Conversations', ['Coffee', 'Lunch']],
  ['Pings', []],
])('the filter %s lists %j', async (filterLabel, expectedTitles) => {
  const interactions = ['Coffee', 'Lunch'].map(title => buildInteraction({id: title, title}));
  const activityItems = interactions.map(({id}) => ({id, type: 'interaction', refId: id, at: NOW}));
  const tasks = [DUE_TASK, buildTask({proposed: true, sourceInteractionId: 'Coffee'})];
  await renderApp({records: {interactions, activityItems, tasks}});

  await pressButton(filterLabel);

  expect(
    screen.queryAllByText(/^(Coffee|Lunch|Send the proposal)$/).map(({props}) => props.children),
  ).toEqual(expectedTitles);
});

test('a hidden tab shows the changes that it missed when it is selected again', async () => {
  await renderApp({path: 'tasks', records: {tasks: [DUE_TASK]}});
  await pressElement(screen.getByText('Feed'));
  await pressElement(screen.getByRole('checkbox'));

  await pressElement(screen.getAllByText('Tasks').at(-1));

  expect(screen.getByText('0 open')).toBeOnTheScreen();
});

test('a Feed that was never loaded asks for a connection when offline', async () => {
  const backend = createFakeBackend();
  const {listen} = backend.database;
  backend.database.listen = (collection, ...parameters) =>
    collection === 'users' ? listen(collection, ...parameters) : jest.fn();
  const {device} = await renderApp({backend});

  act(() => device.network.setOnline(false));

  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
});
