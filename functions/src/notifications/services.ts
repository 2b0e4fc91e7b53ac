import type {Settings} from '../platform/settings';

export type NotificationServices = object;

export function createNotificationServices(_settings: Settings): NotificationServices {
  return {};
}
