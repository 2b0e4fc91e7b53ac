import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {SettingsScreen} from './SettingsScreen';
import {SpokenLanguagesScreen} from './SpokenLanguagesScreen';

export type SettingsParamList = {
  Settings: undefined;
  SpokenLanguages: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsParamList> = {
  Settings: {component: SettingsScreen, linkPath: 'settings'},
  SpokenLanguages: {component: SpokenLanguagesScreen},
};
