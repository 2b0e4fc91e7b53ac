import type {ScreenDefinitions} from '../../navigation/screenDefinitions';

export type NotificationsParamList = Record<never, undefined>;

export const notificationsScreens: ScreenDefinitions<NotificationsParamList> = {};
