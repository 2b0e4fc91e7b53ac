import {
  createNotificationServices,
  type NotificationServices,
} from '../../../functions/src/notifications/services';

export function createDevNotificationServices(): NotificationServices {
  return createNotificationServices({});
}
