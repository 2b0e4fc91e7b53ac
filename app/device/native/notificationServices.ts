import type {NotificationDeviceServices} from '../notificationServices';

export function createNotificationServices(): NotificationDeviceServices {
  return {};
}
