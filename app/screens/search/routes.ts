import type {ScreenDefinitions} from '../../navigation/screenDefinitions';

export type SearchParamList = Record<never, undefined>;

export const searchScreens: ScreenDefinitions<SearchParamList> = {};
