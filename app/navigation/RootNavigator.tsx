import {type ReactElement, useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {Provider} from 'react-redux';
import {CrashScreen} from '../components/ErrorBoundary';
import {ToastHost} from '../components/Toast';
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
import {type LinkSource, useLinkSource} from './useLinkSource';

function SignedInContent({linkSource}: {linkSource: LinkSource}): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'users'));
  const isOnboarded = useAppSelector(state => selectUser(state)?.isOnboarded);

  useEffect(() => dispatch(createUserIfMissing()), [dispatch, isLoaded]);

  if (isOnboarded === undefined) {
    return <SplashScreen isWaitingForNetwork={!isOnline} />;
  }
  return isOnboarded ? <MainNavigator linkSource={linkSource} /> : <OnboardingScreen />;
}

function SessionContent({sessionState}: {sessionState: SessionState}): ReactElement {
  const linkSource = useLinkSource();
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
            <SignedInContent linkSource={linkSource} />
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
      <View style={styles.root}>
        <SessionContent sessionState={sessionState} />
        <ToastHost />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
