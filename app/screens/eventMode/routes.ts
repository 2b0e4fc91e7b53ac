import type {ScreenDefinitions} from '../../navigation/screenDefinitions';

export type EventModeParamList = Record<never, undefined>;

export const eventModeScreens: ScreenDefinitions<EventModeParamList> = {};
