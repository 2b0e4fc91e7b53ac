import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {AboutScreen} from './AboutScreen';
import {AccountDeletionScreen} from './AccountDeletionScreen';
import {AppLanguageScreen} from './AppLanguageScreen';
import {ExportScreen} from './ExportScreen';
import {type LegalDocument, LegalScreen} from './LegalScreen';
import {PasswordScreen} from './PasswordScreen';
import {PhoneRegionScreen} from './PhoneRegionScreen';
import {ProfileScreen} from './ProfileScreen';
import {SettingsScreen} from './SettingsScreen';
import {SpokenLanguagesScreen} from './SpokenLanguagesScreen';
import {TimezoneScreen} from './TimezoneScreen';

export type SettingsParamList = {
  Settings: undefined;
  Profile: undefined;
  SpokenLanguages: undefined;
  AppLanguage: undefined;
  Timezone: undefined;
  PhoneRegion: undefined;
  Export: undefined;
  Legal: {document: LegalDocument};
  About: undefined;
  Password: undefined;
  AccountDeletion: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsParamList> = {
  Settings: {component: SettingsScreen, linkPath: 'settings'},
  Profile: {component: ProfileScreen, isModal: true},
  SpokenLanguages: {component: SpokenLanguagesScreen},
  AppLanguage: {component: AppLanguageScreen, linkPath: 'settings/language'},
  Timezone: {component: TimezoneScreen},
  PhoneRegion: {component: PhoneRegionScreen},
  Export: {component: ExportScreen},
  Legal: {component: LegalScreen},
  About: {component: AboutScreen},
  Password: {component: PasswordScreen},
  AccountDeletion: {component: AccountDeletionScreen},
};
