import {
  type Auth,
  type AuthCredential,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  updateProfile,
  type User,
  type UserCredential,
} from 'firebase/auth';
import noop from 'lodash/noop';
import {resolveLanguage} from '../../core/i18n/languages';
import type {SocialCredential, SocialProvider} from '../device/systemServices';
import type {AuthService, SignInMethod} from './backend';

const SIGN_IN_METHODS: Partial<Record<string, SignInMethod>> = {
  password: 'password',
  'google.com': 'google',
  'apple.com': 'apple',
};

export async function requireSignedInUser(auth: Auth, ownerId: string): Promise<User> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== ownerId) {
    throw new Error('The signed-in uid differs from ownerId.');
  }
  return auth.currentUser;
}

function buildCredential(
  provider: SocialProvider,
  {idToken, rawNonce}: SocialCredential,
): AuthCredential {
  return provider === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({idToken, rawNonce});
}

export function createAuthService(auth: Auth): AuthService {
  // Firebase reports a new user before its name can be stored, so subscribers wait for this.
  let nameUpdate: Promise<void> = Promise.resolve();

  async function signInWithName(
    signIn: Promise<UserCredential>,
    displayName?: string,
  ): Promise<void> {
    if (displayName) {
      nameUpdate = signIn.then(({user}) => updateProfile(user, {displayName})).catch(noop);
    }
    await signIn;
    await nameUpdate;
  }

  async function requireCurrentUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new Error('No user is signed in.');
    }
    return auth.currentUser;
  }

  return {
    subscribe: listener =>
      onAuthStateChanged(auth, async () => {
        await nameUpdate;
        const user = auth.currentUser;
        listener(user && {id: user.uid, email: user.email ?? '', name: user.displayName ?? ''});
      }),
    async signIn({email, password}) {
      await signInWithEmailAndPassword(auth, email, password);
    },
    signUp: ({email, password, name}) =>
      signInWithName(createUserWithEmailAndPassword(auth, email, password), name),
    signInWithProvider: (provider, credential) =>
      signInWithName(
        signInWithCredential(auth, buildCredential(provider, credential)),
        credential.name,
      ),
    async sendPasswordReset(email, locale) {
      auth.languageCode = resolveLanguage(locale);
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        // The screen must not reveal which addresses have an account.
        if ((error as {code?: string}).code !== 'auth/user-not-found') {
          throw error;
        }
      }
    },
    async listSignInMethods() {
      const {providerData} = await requireCurrentUser();
      return providerData.flatMap(({providerId}) => SIGN_IN_METHODS[providerId] ?? []);
    },
    async reauthenticateWithPassword(password) {
      const user = await requireCurrentUser();
      await reauthenticateWithCredential(
        user,
        EmailAuthProvider.credential(user.email ?? '', password),
      );
    },
    async reauthenticateWithProvider(provider, credential) {
      await reauthenticateWithCredential(
        await requireCurrentUser(),
        buildCredential(provider, credential),
      );
    },
    changePassword: async newPassword => updatePassword(await requireCurrentUser(), newPassword),
    signOut: () => signOut(auth),
  };
}
