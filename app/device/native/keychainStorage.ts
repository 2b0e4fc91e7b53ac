import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecureStorage} from '../systemServices';

/** Stores each key as its own keychain service. */
export const keychainStorage: SecureStorage = {
  async getItem(service) {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async setItem(service, value) {
    // Uploads need the token while the screen is locked.
    await setGenericPassword('afterword', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({service});
  },
};
