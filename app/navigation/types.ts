import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ContactsParamList} from '../screens/contacts/routes';
import type {InteractionsParamList} from '../screens/interactions/routes';
import type {SettingsParamList} from '../screens/settings/routes';
import type {TasksParamList} from '../screens/tasks/routes';
import type {NotificationsParamList} from '../screens/notifications/routes';
import type {AnalysisParamList} from '../screens/analysis/routes';
import type {SearchParamList} from '../screens/search/routes';
import type {ImportParamList} from '../screens/import/routes';
import type {CalendarParamList} from '../screens/calendar/routes';
import type {CardParamList} from '../screens/card/routes';
import type {IntegrationsParamList} from '../screens/integrations/routes';
import type {EventModeParamList} from '../screens/eventMode/routes';

export type AuthStackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: {email: string};
};

export type TabParamList = {
  Feed: undefined;
  Contacts: undefined;
  Calendar: undefined;
  Tasks: undefined;
  Card: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RejectedWrites: undefined;
} & ContactsParamList &
  InteractionsParamList &
  SettingsParamList &
  NotificationsParamList &
  AnalysisParamList &
  SearchParamList &
  ImportParamList &
  CalendarParamList &
  CardParamList &
  IntegrationsParamList &
  EventModeParamList &
  TasksParamList;

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;
export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation types `useNavigation` through this global namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
