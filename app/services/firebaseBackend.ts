import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth, type Persistence} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import type {AppConfig} from '../config';
import {createApiClient} from './apiClient';
import type {Backend} from './backend';
import {createAuthService, requireSignedInUser} from './firebaseAuth';
import {createFirestoreDatabase} from './firestoreDatabase';

/** Where Firebase Auth keeps its tokens. */
export type AuthPersistence = Persistence;

export function createFirebaseBackend(
  config: AppConfig,
  persistence: AuthPersistence,
  appName?: string,
): Backend {
  const app = initializeApp(config.firebase, appName);
  const auth = initializeAuth(app, {persistence});
  // The store already holds every record, so the SDK retains none that it does not listen to.
  const firestore = initializeFirestore(app, {
    localCache: memoryLocalCache({garbageCollector: memoryEagerGarbageCollector()}),
  });
  if (config.serviceHosts) {
    const {authUrl, firestoreHost, firestorePort} = config.serviceHosts;
    connectAuthEmulator(auth, authUrl, {disableWarnings: true});
    connectFirestoreEmulator(firestore, firestoreHost, firestorePort);
  }

  return {
    auth: createAuthService(auth),
    connectAccount: ownerId => ({
      database: createFirestoreDatabase(auth, firestore, ownerId),
      api: createApiClient(config.apiUrl, async forceRefresh => {
        const user = await requireSignedInUser(auth, ownerId);
        return user.getIdToken(forceRefresh);
      }),
    }),
  };
}
