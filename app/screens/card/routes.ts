import type {ScreenDefinitions} from '../../navigation/screenDefinitions';

export type CardParamList = Record<never, undefined>;

export const cardScreens: ScreenDefinitions<CardParamList> = {};
