export type NotificationDeviceServices = object;
