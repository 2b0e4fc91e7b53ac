import {getReactNativePersistence} from 'firebase/auth';
import type {SecureStorage} from '../device/systemServices';
import type {AuthPersistence} from './firebaseBackend';

declare module 'firebase/auth' {
  // The React Native build exports this function, but the default type declarations omit it.
  export function getReactNativePersistence(storage: SecureStorage): AuthPersistence;
}

export function createSecurePersistence(storage: SecureStorage): AuthPersistence {
  return getReactNativePersistence(storage);
}
