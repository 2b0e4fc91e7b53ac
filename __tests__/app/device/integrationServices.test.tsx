import {pickDirectory} from '@react-native-documents/picker';
import {DeviceEventEmitter, Linking, Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {createIntegrationServices} from '../../../app/device/native/integrationServices';

jest.mock('../../../app/device/native/specs/NativeFileInspector', () => ({}));
jest.mock('../../../app/device/native/specs/NativeDocumentTreeAndroid', () => ({
  listDocuments: async () => [{uri: 'content://documents/1', name: 'Maya.m4a'}],
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/app/Caches',
  mkdir: jest.fn(),
  copyFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pickDirectory: jest.fn(),
}));

const {callRecordings, subscribeToSharedFiles} = createIntegrationServices();

test('a picked directory is named by its path', async () => {
  const uri = 'content://com.android.externalstorage.documents/tree/primary%3ARecordings%2FCall';
  pickDirectory.mockResolvedValue({uri, bookmarkStatus: 'success'});

  expect(await callRecordings.pickDirectory()).toEqual({uri, name: 'Recordings/Call'});
});

test('a cancelled directory picker resolves to null', async () => {
  pickDirectory.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await callRecordings.pickDirectory()).toBeNull();
});

test('a recording is copied from its content URI', async () => {
  const [file] = await callRecordings.listFiles('content://tree');

  await file.copyTo('cache/call.m4a');

  expect(RNFS.copyFile).toHaveBeenCalledWith('content://documents/1', '/app/Caches/call.m4a');
});

test('the platform’s event for a shared file reaches the listener', () => {
  const listener = jest.fn();
  subscribeToSharedFiles(listener);

  if (Platform.OS === 'ios') {
    Linking.addEventListener.mock.lastCall[1]({url: 'file:///Inbox/note.m4a'});
  } else {
    DeviceEventEmitter.emit('sharedFileReceived');
  }

  expect(listener).toHaveBeenCalledTimes(1);
});
