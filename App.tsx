import {type ReactElement, useSyncExternalStore} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './app/components/ErrorBoundary';
import {ConfirmProvider} from './app/context/ConfirmContext';
import {RuntimeContext} from './app/context/RuntimeContext';
import {ThemeProvider} from './app/context/ThemeContext';
import {RootNavigator} from './app/navigation/RootNavigator';
import type {Runtime} from './app/session/runtime';

export function App({runtime}: {runtime: Runtime}): ReactElement {
  const sessionState = useSyncExternalStore(runtime.sessions.subscribe, runtime.sessions.getState);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <ThemeProvider>
              <ErrorBoundary crashReporter={runtime.device.crashReporter}>
                <ConfirmProvider>
                  <RootNavigator sessionState={sessionState} />
                </ConfirmProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
