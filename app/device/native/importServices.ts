import {Linking} from 'react-native';
import {AUTHORIZATION_LINK} from '../../../core/providers/authorizationLink';
import type {ImportDeviceServices} from '../importServices';
import {addressBook} from './addressBook';

export function createImportServices(): ImportDeviceServices {
  let resolveAuthorization: ((link: string | null) => void) | undefined;
  Linking.addEventListener('url', ({url}) => {
    if (url.startsWith(AUTHORIZATION_LINK)) {
      resolveAuthorization?.(url);
    }
  });

  return {
    addressBook,
    authorizeInBrowser: url =>
      new Promise((resolve, reject) => {
        resolveAuthorization?.(null);
        resolveAuthorization = resolve;
        Linking.openURL(url).catch(reject);
      }),
  };
}
