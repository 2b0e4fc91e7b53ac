import notifee, {AlarmType, AndroidNotificationSetting, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotificationServices} from '../../../app/device/native/notificationServices';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const REMINDER = {
  id: 'reminder',
  kind: 'taskReminder',
  title: 'Q&A <draft>',
  body: '',
  link: 'afterword://tasks/1',
  at: 1,
};

async function scheduleReminder(alarm = AndroidNotificationSetting.ENABLED) {
  notifee.getNotificationSettings.mockResolvedValue({android: {alarm}});
  await createNotificationServices().reminderScheduler.schedule(REMINDER, 'Task reminders');
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return {notification, trigger};
}

test.each([
  [AndroidNotificationSetting.ENABLED, {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE}],
  [AndroidNotificationSetting.DISABLED, undefined],
])('with alarm setting %s, alarmManager is %j', async (alarm, expectedAlarmManager) => {
  expect((await scheduleReminder(alarm)).trigger.alarmManager).toEqual(expectedAlarmManager);
});

test('a title is escaped only on Android, where it is read as HTML', async () => {
  const {notification} = await scheduleReminder();

  expect(notification.title).toBe(
    Platform.select({android: 'Q&amp;A &lt;draft&gt;', ios: 'Q&A <draft>'}),
  );
});

test('listPending returns a reminder as it was scheduled', async () => {
  notifee.getTriggerNotifications.mockResolvedValue([await scheduleReminder()]);

  expect(await createNotificationServices().reminderScheduler.listPending()).toEqual([REMINDER]);
});

test('a press before the first subscription is reported once', async () => {
  const {notification} = await scheduleReminder();
  const {reminderScheduler} = createNotificationServices();
  const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await emitEvent({type: EventType.PRESS, detail: {notification}});
  const listener = jest.fn();

  reminderScheduler.subscribeToPresses(listener);
  reminderScheduler.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[{id: 'reminder', link: 'afterword://tasks/1'}]]);
});
