import type {ScreenDefinitions} from '../../navigation/screenDefinitions';

export type AnalysisParamList = Record<never, undefined>;

export const analysisScreens: ScreenDefinitions<AnalysisParamList> = {};
