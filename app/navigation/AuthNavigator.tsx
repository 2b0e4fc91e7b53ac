import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {ForgotPasswordScreen} from '../screens/auth/ForgotPasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {LegalScreen} from '../screens/settings/LegalScreen';
import type {AuthStackParamList, RootStackParamList} from './types';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<AuthStackParamList & Pick<RootStackParamList, 'Legal'>>();

export function AuthNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
