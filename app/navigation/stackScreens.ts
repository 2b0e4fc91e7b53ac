import {contactsScreens} from '../screens/contacts/routes';
import {interactionsScreens} from '../screens/interactions/routes';
import {settingsScreens} from '../screens/settings/routes';
import {RejectedWritesScreen} from '../screens/sync/RejectedWritesScreen';
import {tasksScreens} from '../screens/tasks/routes';
import type {ScreenDefinitions} from './screenDefinitions';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';
import {notificationsScreens} from '../screens/notifications/routes';
import {analysisScreens} from '../screens/analysis/routes';
import {searchScreens} from '../screens/search/routes';
import {importScreens} from '../screens/import/routes';
import {calendarScreens} from '../screens/calendar/routes';
import {cardScreens} from '../screens/card/routes';
import {integrationsScreens} from '../screens/integrations/routes';
import {eventModeScreens} from '../screens/eventMode/routes';

export const stackScreens: ScreenDefinitions<RootStackParamList> = {
  Tabs: {component: TabNavigator},
  RejectedWrites: {component: RejectedWritesScreen},
  ...contactsScreens,
  ...interactionsScreens,
  ...settingsScreens,
  ...notificationsScreens,
  ...analysisScreens,
  ...searchScreens,
  ...importScreens,
  ...calendarScreens,
  ...cardScreens,
  ...integrationsScreens,
  ...eventModeScreens,
  ...tasksScreens,
};
