import {contactsScreens} from '../screens/contacts/routes';
import {interactionsScreens} from '../screens/interactions/routes';
import {settingsScreens} from '../screens/settings/routes';
import {RejectedWritesScreen} from '../screens/sync/RejectedWritesScreen';
import {tasksScreens} from '../screens/tasks/routes';
import type {ScreenDefinitions} from './screenDefinitions';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

export const stackScreens: ScreenDefinitions<RootStackParamList> = {
  Tabs: {component: TabNavigator},
  RejectedWrites: {component: RejectedWritesScreen},
  ...contactsScreens,
  ...interactionsScreens,
  ...settingsScreens,
  ...tasksScreens,
};
