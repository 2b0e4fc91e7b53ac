import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape';
import noop from 'lodash/noop';
import {Platform} from 'react-native';
import type {LocalReminder} from '../../../core/notifications/localReminders';
import type {
  NotificationDeviceServices,
  PressedNotification,
  ReminderScheduler,
} from '../notificationServices';
import {ANDROID_NOTIFICATION_DEFAULTS} from './recordingNotifier';

/** On Android, Notifee reads a title and a body as HTML. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function scheduleReminder(reminder: LocalReminder, channelName: string): Promise<void> {
  const {id, kind, title, body, link, at} = reminder;
  const channelId = await notifee.createChannel({
    id: kind,
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  // Without the exact-alarm permission, Notifee drops an exact trigger and reports no error.
  const {android} = await notifee.getNotificationSettings();
  const canUseExactAlarm = android.alarm === AndroidNotificationSetting.ENABLED;
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeNotificationText(title),
      body: escapeNotificationText(body),
      data: {link, reminder: JSON.stringify(reminder)},
      android: {...ANDROID_NOTIFICATION_DEFAULTS, channelId},
      ios: {sound: 'default', threadId: kind},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      ...(canUseExactAlarm && {alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE}}),
    },
  );
}

async function renameChannels(namesById: Record<string, string>): Promise<void> {
  // Creating a channel again changes its name and keeps the owner's settings for it.
  const channels = await notifee.getChannels();
  await notifee.createChannels(
    channels.map(({id, name, importance}) => ({id, name: namesById[id] ?? name, importance})),
  );
}

/** Listens from start-up, and holds a press until the signed-in screens subscribe. */
function startPressListener(): ReminderScheduler['subscribeToPresses'] {
  let currentListener: ((notification: PressedNotification) => void) | null = null;
  let pendingNotification: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    const link = notification?.data?.link;
    if (notification?.id && typeof link === 'string') {
      pendingNotification = currentListener ? undefined : notification;
      currentListener?.({id: notification.id, link});
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => reportPress(initial?.notification), noop);
  }

  return listener => {
    currentListener = listener;
    reportPress(pendingNotification);
    return () => {
      currentListener = null;
    };
  };
}

/** Call once at start-up, outside any component, as Notifee requires for background events. */
export function createNotificationServices(): NotificationDeviceServices {
  return {
    reminderScheduler: {
      async listPending() {
        const triggers = await notifee.getTriggerNotifications();
        return triggers.map(({notification}) => JSON.parse(notification.data?.reminder as string));
      },
      schedule: scheduleReminder,
      async cancelPending(ids) {
        await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
      },
      cancelAll: () => notifee.cancelAllNotifications(),
      renameChannels,
      subscribeToPresses: startPressListener(),
    },
  };
}
