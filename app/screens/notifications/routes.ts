import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {NotificationSettingsScreen} from './NotificationSettingsScreen';
import {NotificationsScreen} from './NotificationsScreen';

export type NotificationsParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: ScreenDefinitions<NotificationsParamList> = {
  Notifications: {component: NotificationsScreen, linkPath: 'notifications'},
  NotificationSettings: {component: NotificationSettingsScreen, linkPath: 'settings/notifications'},
};
