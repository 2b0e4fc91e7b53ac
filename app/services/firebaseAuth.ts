import {
  type Auth,
  type AuthCredential,
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type User,
  type UserCredential,
} from 'firebase/auth';
import noop from 'lodash/noop';
import type {SocialCredential, SocialProvider} from '../device/systemServices';
import type {AuthService} from './backend';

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
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        // The screen must not reveal which addresses have an account.
        if ((error as {code?: string}).code !== 'auth/user-not-found') {
          throw error;
        }
      }
    },
    signOut: () => signOut(auth),
  };
}
