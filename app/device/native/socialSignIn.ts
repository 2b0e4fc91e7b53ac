import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import compact from 'lodash/compact';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import type {SocialCredential, SocialSignIn} from '../systemServices';

function isGoogleConfigured(): boolean {
  const hasPlatformClientId = Platform.OS !== 'ios' || Boolean(Config.GOOGLE_IOS_CLIENT_ID);
  return Boolean(Config.GOOGLE_WEB_CLIENT_ID) && hasPlatformClientId;
}

async function authorizeWithGoogle(): Promise<SocialCredential | null> {
  GoogleSignin.configure({
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices();
  // Otherwise Android reuses the previous Google account without asking.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  if (!response.data.idToken) {
    throw new Error('Google returned no idToken; check GOOGLE_WEB_CLIENT_ID.');
  }
  return {idToken: response.data.idToken};
}

async function authorizeWithApple(): Promise<SocialCredential | null> {
  try {
    const {identityToken, nonce, fullName, authorizationCode} = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken) {
      throw new Error('Apple returned no identityToken.');
    }
    return {
      idToken: identityToken,
      rawNonce: nonce,
      name: compact([fullName?.givenName, fullName?.familyName]).join(' '),
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if ((error as {code?: string}).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

export const socialSignIn: SocialSignIn = {
  providers: compact([appleAuth.isSupported && 'apple', isGoogleConfigured() && 'google']),
  authorize: provider => (provider === 'apple' ? authorizeWithApple() : authorizeWithGoogle()),
};
