import {type ReactElement, useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {Provider} from 'react-redux';
import {CrashScreen} from '../components/ErrorBoundary';
import {SessionContext} from '../context/SessionContext';
import {useTheme} from '../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectIsLoaded, selectUser} from '../redux/selectors/recordSelectors';
import {selectIsOnline} from '../redux/slices/environmentSlice';
import {createUserIfMissing} from '../redux/thunks/accountThunks';
import {SplashScreen} from '../screens/auth/SplashScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import type {SessionState} from '../session/sessionManager';
import {AuthNavigator} from './AuthNavigator';
import {MainNavigator} from './MainNavigator';

function SignedInContent(): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'users'));
  const isOnboarded = useAppSelector(state => selectUser(state)?.isOnboarded);

  useEffect(() => dispatch(createUserIfMissing()), [dispatch, isLoaded]);

  if (isOnboarded === undefined) {
    return <SplashScreen isWaitingForNetwork={!isOnline} />;
  }
  return isOnboarded ? <MainNavigator /> : <OnboardingScreen />;
}

function SessionContent({sessionState}: {sessionState: SessionState}): ReactElement {
  switch (sessionState.status) {
    case 'loading':
      return <SplashScreen />;
    case 'signedOut':
      return <AuthNavigator />;
    case 'failed':
      return <CrashScreen onRetry={sessionState.retry} />;
    case 'signedIn': {
      const {store, services} = sessionState.session;
      return (
        <Provider key={services.account.id} store={store}>
          <SessionContext value={services}>
            <SignedInContent />
          </SessionContext>
        </Provider>
      );
    }
  }
}

export function RootNavigator({sessionState}: {sessionState: SessionState}): ReactElement {
  const {colors} = useTheme();
  // Android draws edge to edge, where the window no longer shrinks for the keyboard.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.root, {backgroundColor: colors.background}]}>
      <SessionContent sessionState={sessionState} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
