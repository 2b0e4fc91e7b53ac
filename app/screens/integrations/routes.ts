import type {ScreenDefinitions} from '../../navigation/screenDefinitions';

export type IntegrationsParamList = Record<never, undefined>;

export const integrationsScreens: ScreenDefinitions<IntegrationsParamList> = {};
