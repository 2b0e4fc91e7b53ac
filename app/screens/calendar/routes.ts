import type {ScreenDefinitions} from '../../navigation/screenDefinitions';

export type CalendarParamList = Record<never, undefined>;

export const calendarScreens: ScreenDefinitions<CalendarParamList> = {};
