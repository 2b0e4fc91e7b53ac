import type {AddressBookAccess, ImportDeviceServices} from '../../../app/device/importServices';
import {FakeAddressBook} from '../../device/fakeAddressBook';

function authorizeInBrowser(url: string): Promise<string> {
  const popup = window.open(url, 'authorization', 'popup,width=420,height=560');
  return new Promise(resolve => {
    window.addEventListener('message', function receiveLink({source, data}) {
      if (popup && source === popup) {
        window.removeEventListener('message', receiveLink);
        popup.close();
        resolve(data);
      }
    });
  });
}

export function createImportServices(): ImportDeviceServices {
  // Set this key to `denied` or `limited` to see those states.
  const access = localStorage.getItem('addressBookAccess') as AddressBookAccess | null;
  return {authorizeInBrowser, addressBook: new FakeAddressBook(access ?? 'granted')};
}
