import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ComponentType, PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {useTheme} from '../context/ThemeContext';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {CardScreen} from '../screens/card/CardScreen';
import {ContactsScreen} from '../screens/contacts/ContactsScreen';
import {FeedScreen} from '../screens/feed/FeedScreen';
import {TasksScreen} from '../screens/tasks/TasksScreen';
import {TabStoreProvider} from './TabStoreProvider';
import type {TabParamList} from './types';

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<TabParamList>();

interface TabDefinition {
  name: keyof TabParamList;
  component: ComponentType;
  tabBarIcon: BottomTabNavigationOptions['tabBarIcon'];
}

function defineTab(
  name: keyof TabParamList,
  component: ComponentType,
  selectedIcon: IconName,
  icon: IconName,
): TabDefinition {
  return {
    name,
    component,
    tabBarIcon: ({focused}) => (
      <Icon
        name={focused ? selectedIcon : icon}
        size={24}
        color={focused ? 'primary' : 'secondary'}
      />
    ),
  };
}

export const TABS = [
  defineTab('Feed', FeedScreen, 'home', 'home-outline'),
  defineTab('Contacts', ContactsScreen, 'people', 'people-outline'),
  defineTab('Calendar', CalendarScreen, 'calendar', 'calendar-outline'),
  defineTab('Tasks', TasksScreen, 'checkbox', 'checkbox-outline'),
  defineTab('Card', CardScreen, 'qr-code', 'qr-code-outline'),
];

function renderTabLayout({children}: PropsWithChildren): ReactElement {
  return <TabStoreProvider>{children}</TabStoreProvider>;
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderTabLayout}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: TAB_BAR_HEIGHT + insets.bottom}],
      }}>
      {TABS.map(({name, component, tabBarIcon}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{title: t(`navigation.tabs.${name}`), tabBarIcon}}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, elevation: 0},
  label: {fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '600'},
});
