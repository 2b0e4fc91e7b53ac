import {
  type LinkingOptions,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ComponentType, type PropsWithChildren, type ReactElement, useState} from 'react';
import {LINK_PREFIX} from '../../core/navigation/links';
import {SessionEffects} from './SessionEffects';
import {stackScreens} from './stackScreens';
import {StatusBanners} from './StatusBanners';
import {TABS} from './TabNavigator';
import type {RootStackParamList} from './types';
import type {LinkSource} from './useLinkSource';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...Object.fromEntries(
        Object.entries(stackScreens).flatMap(([name, {linkPath}]) =>
          linkPath ? [[name, linkPath]] : [],
        ),
      ),
      Tabs: {screens: Object.fromEntries(TABS.map(({name}) => [name, name.toLowerCase()]))},
    },
  },
};

function renderLayout({
  state,
  children,
}: PropsWithChildren<{state: NavigationState}>): ReactElement {
  return <StatusBanners routeName={state.routes[state.index].name}>{children}</StatusBanners>;
}

export function MainNavigator({linkSource}: {linkSource: LinkSource}): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={{...LINKING, ...linkSource}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName="Tabs"
        layout={renderLayout}
        screenOptions={{headerShown: false}}>
        {Object.entries(stackScreens).map(([name, {component, isModal}]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootStackParamList}
            component={component as ComponentType}
            // A native modal presentation would cover the banners and toasts.
            options={isModal ? {animation: 'slide_from_bottom', animationDuration: 250} : undefined}
          />
        ))}
      </Stack.Navigator>
      {isReady && <SessionEffects />}
    </NavigationContainer>
  );
}
