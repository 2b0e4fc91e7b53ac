import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';
import noop from 'lodash/noop';
import {Platform} from 'react-native';
import type {RecordingNotifier} from '../audioServices';
import {RECORDING_ALERT_CHANNEL_ID, RECORDING_CHANNEL_ID} from '../notificationServices';

const ONGOING_ID = 'recording';
const ALERT_ID = 'recording-alert';

export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: {id: 'default'},
};

/** Call once at start-up, outside any component, as Notifee requires for a foreground service. */
export function createRecordingNotifier(): RecordingNotifier {
  // The service runs until `stopForegroundService`, so its task never resolves.
  notifee.registerForegroundService(() => new Promise(noop));

  return {
    async showOngoing(text) {
      // On iOS, the `audio` background mode keeps the recorder running.
      if (Platform.OS !== 'android') {
        return;
      }
      const channelId = await notifee.createChannel({
        id: RECORDING_CHANNEL_ID,
        name: text.title,
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: ONGOING_ID,
        ...text,
        android: {
          ...ANDROID_NOTIFICATION_DEFAULTS,
          channelId,
          ongoing: true,
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
        },
      });
    },
    hideOngoing: () => notifee.stopForegroundService(),
    async showAlert(text) {
      const channelId = await notifee.createChannel({
        id: RECORDING_ALERT_CHANNEL_ID,
        name: text.title,
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id: ALERT_ID,
        ...text,
        android: {...ANDROID_NOTIFICATION_DEFAULTS, channelId},
      });
    },
    hideAlert: () => notifee.cancelNotification(ALERT_ID),
  };
}
