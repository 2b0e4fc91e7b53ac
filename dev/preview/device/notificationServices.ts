import type {NotificationDeviceServices} from '../../../app/device/notificationServices';

export function createNotificationServices(): NotificationDeviceServices {
  return {};
}
