import {Platform} from 'react-native';
import Contacts, {type Contact} from 'react-native-contacts';
import RNFS from 'react-native-fs';
import {check, type PermissionStatus, PERMISSIONS, request} from 'react-native-permissions';
import {isValidPhoto} from '../../../core/contacts/photos';
import {
  addDetail,
  addPhone,
  buildImageDataUri,
  createRawContact,
  joinParts,
} from '../../../core/import/rawContacts';
import type {RawContact} from '../../../core/import/types';
import type {AddressBook, AddressBookAccess} from '../importServices';

const PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CONTACTS : PERMISSIONS.ANDROID.READ_CONTACTS;

function convertStatus(status: PermissionStatus): AddressBookAccess {
  return status === 'granted' || status === 'limited' ? status : 'denied';
}

/** Each platform omits some fields that the library's type declares. */
function convertContact(source: Partial<Contact>): RawContact {
  const contact = createRawContact({
    name: source.displayName || joinParts([source.givenName, source.middleName, source.familyName]),
    company: source.company ?? '',
    title: source.jobTitle ?? '',
    emails: source.emailAddresses?.map(({email}) => email) ?? [],
    urls: source.urlAddresses?.map(({url}) => url) ?? [],
    notes: [source.note ?? ''],
    photoUri: source.thumbnailPath ? source.thumbnailPath.replace(/^\//, 'file:///') : null,
  });
  source.phoneNumbers?.forEach(({label, number}) => addPhone(contact, label, number));
  addDetail(contact, {key: 'department'}, source.department);
  source.postalAddresses?.forEach(({street, city, region, postCode, country}) =>
    addDetail(
      contact,
      {key: 'address'},
      joinParts([street, city, region, postCode, country], ', '),
    ),
  );
  source.imAddresses?.forEach(({service, username}) =>
    addDetail(contact, service || {key: 'messenger'}, username),
  );
  if (source.birthday) {
    // Both platforms count months from 1.
    const {month, day, year = null} = source.birthday;
    contact.importantDates.push({kind: 'birthday', label: null, month, day, year});
  }
  return contact;
}

export const addressBook: AddressBook = {
  requestAccess: async () => convertStatus(await request(PERMISSION)),
  getAccess: async () => convertStatus(await check(PERMISSION)),
  readContacts: async () => (await Contacts.getAll()).map(convertContact),
  async readPhoto(photoUri) {
    const dataUri = buildImageDataUri(await RNFS.readFile(photoUri, 'base64').catch(() => ''));
    return dataUri && isValidPhoto(dataUri) ? dataUri : null;
  },
};
