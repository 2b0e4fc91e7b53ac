import {Linking} from 'react-native';
import Contacts from 'react-native-contacts';
import RNFS from 'react-native-fs';
import {request} from 'react-native-permissions';
import {addressBook} from '../../../app/device/native/addressBook';
import {createImportServices} from '../../../app/device/native/importServices';

jest.mock('react-native-contacts', () => ({getAll: jest.fn()}));
jest.mock('react-native-fs', () => ({readFile: jest.fn()}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['granted', 'granted'],
  ['limited', 'limited'],
  ['blocked', 'denied'],
])('the permission status %s is the access %s', async (status, expectedAccess) => {
  request.mockResolvedValueOnce(status);

  expect(await addressBook.requestAccess()).toBe(expectedAccess);
});

test('readContacts converts a record that lacks the optional fields', async () => {
  Contacts.getAll.mockResolvedValue([
    {
      givenName: 'Maya',
      familyName: 'Chen',
      phoneNumbers: [{label: 'mobile', number: '0791'}],
      birthday: {month: 2, day: 14},
      thumbnailPath: '/caches/maya.png',
    },
  ]);

  expect(await addressBook.readContacts()).toMatchObject([
    {
      name: 'Maya Chen',
      phones: ['0791'],
      importantDates: [{month: 2, day: 14, year: null}],
      photoUri: 'file:///caches/maya.png',
    },
  ]);
});

test('readPhoto takes the image type from the content', async () => {
  RNFS.readFile.mockResolvedValue('/9j/4AAQ');

  expect(await addressBook.readPhoto('file:///caches/maya.png')).toBe(
    'data:image/jpeg;base64,/9j/4AAQ',
  );
});

test('authorizeInBrowser resolves to the authorization link and ignores other links', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const authorization = createImportServices().authorizeInBrowser('https://example.com/consent');
  const [, receiveLink] = addListener.mock.lastCall;

  receiveLink({url: 'afterword://contacts/maya'});
  receiveLink({url: 'afterword://oauth?state=s&code=c'});

  expect(await authorization).toBe('afterword://oauth?state=s&code=c');
});
