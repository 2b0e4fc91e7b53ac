import type {ScreenDefinitions} from '../../navigation/screenDefinitions';

export type ImportParamList = Record<never, undefined>;

export const importScreens: ScreenDefinitions<ImportParamList> = {};
