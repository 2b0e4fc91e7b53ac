import {act, screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../../core/time/durations';
import {buildTask, NOW} from '../../support/factories';
import {createFakeDevice} from '../../support/fakeDevice';
import {flushUpdates, pressButton, pressElement, renderApp} from '../../support/renderApp';

const TASK = buildTask({id: 'task', dueAt: NOW + 2 * HOUR_MS, remindAt: NOW + HOUR_MS});
const NOTIFICATION = {
  id: 'reminder',
  kind: 'taskReminder',
  title: 'A reminder',
  body: '',
  link: 'afterword://tasks/task',
  createdAt: NOW,
  readAt: null,
};
const RECORDS = {tasks: [TASK], notifications: [NOTIFICATION]};

test('an inbox entry opens its record', async () => {
  await renderApp({records: RECORDS});

  await pressButton('Notifications, 1 unread');
  await pressButton(/A reminder/);

  expect(screen.getByDisplayValue('Send the proposal')).toBeOnTheScreen();
});

test('Mark all read sets readAt', async () => {
  const {getRecords} = await renderApp({path: 'notifications', records: RECORDS});

  await pressButton('Mark all read');

  expect(getRecords().notifications.reminder.readAt).toBeGreaterThanOrEqual(NOW);
});

test('the press that launched the app opens its record', async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.reminderScheduler, 'subscribeToPresses')
    .mockImplementationOnce(listener => listener(NOTIFICATION));

  await renderApp({records: RECORDS, device});

  expect(screen.getByDisplayValue('Send the proposal')).toBeOnTheScreen();
});

test('a press on a notification that links to a tab opens that tab', async () => {
  const {device} = await renderApp({path: 'notifications', records: RECORDS});

  act(() => device.reminderScheduler.pressNotification({id: 'other', link: 'afterword://tasks'}));
  await flushUpdates();

  expect(screen.getByRole('heading', {name: 'Tasks'})).toBeOnTheScreen();
});

test('completing a task cancels its local reminder', async () => {
  const {device} = await renderApp({records: RECORDS});
  await flushUpdates(1000);
  expect(await device.reminderScheduler.listPending()).toMatchObject([{at: TASK.remindAt}]);

  await pressElement(screen.getByRole('checkbox'));

  expect(await device.reminderScheduler.listPending()).toEqual([]);
});

test('turning push off for a kind cancels its local reminders', async () => {
  const {device} = await renderApp({path: 'settings/notifications', records: RECORDS});
  await flushUpdates(1000);

  await pressElement(screen.getByRole('checkbox', {name: 'Task reminders · Push'}));

  expect(await device.reminderScheduler.listPending()).toEqual([]);
});

test('a refused permission leads to the system settings', async () => {
  const device = createFakeDevice();
  device.permissions = {
    isGranted: async () => false,
    request: async () => false,
    openSettings: jest.fn(),
  };
  await renderApp({path: 'settings/notifications', device});

  await pressButton(/Notifications are off/);

  expect(device.permissions.openSettings).toHaveBeenCalled();
});
