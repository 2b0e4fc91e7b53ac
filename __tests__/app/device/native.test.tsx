import {appleAuth} from '@invertase/react-native-apple-authentication';
import notifee from '@notifee/react-native';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {getGenericPassword} from 'react-native-keychain';
import Sound from 'react-native-nitro-sound';
import {request} from 'react-native-permissions';
import {audioPlayer} from '../../../app/device/native/audioPlayer';
import {audioRecorder} from '../../../app/device/native/audioRecorder';
import {fileServices} from '../../../app/device/native/fileServices';
import {keychainStorage} from '../../../app/device/native/keychainStorage';
import {permissions} from '../../../app/device/native/permissions';
import {createRecordingNotifier} from '../../../app/device/native/recordingNotifier';
import {readReleaseConfig} from '../../../app/device/native/releaseConfig';
import {socialSignIn} from '../../../app/device/native/socialSignIn';

function mockFunctions(...names) {
  return Object.fromEntries(names.map(name => [name, jest.fn()]));
}

jest.mock('../../../app/device/native/specs/NativeFileInspector', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () => mockFunctions('getGenericPassword'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  CachesDirectoryPath: '/app/Caches',
  ...mockFunctions('mkdir', 'exists', 'moveFile'),
}));
jest.mock('react-native-nitro-sound', () => ({
  ...jest.requireActual('../../../node_modules/react-native-nitro-sound/src/specs/Sound.nitro'),
  ...mockFunctions(
    'setSubscriptionDuration',
    'addRecordBackListener',
    'startRecorder',
    'addPlayBackListener',
    'addPlaybackEndListener',
    'startPlayer',
  ),
}));
jest.mock('@react-native-documents/picker', () => ({
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  ...mockFunctions('pick', 'keepLocalCopy'),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: mockFunctions('configure', 'hasPlayServices', 'signOut', 'signIn'),
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {Operation: {}, Scope: {}, Error: {CANCELED: '1001'}, performRequest: jest.fn()},
}));

afterEach(() => jest.clearAllMocks());

test('the recorder writes mono ADTS to a plain absolute path', async () => {
  await audioRecorder.start('documents/recordings/0.aac', jest.fn());

  expect(Sound.startRecorder).toHaveBeenCalledWith(
    '/app/Documents/recordings/0.aac',
    expect.objectContaining({OutputFormatAndroid: 6, AudioChannels: 1}),
    true,
  );
});

test('the recorder creates the parent directory of its file', async () => {
  await audioRecorder.start('documents/recordings/0.aac', jest.fn());

  expect(RNFS.mkdir).toHaveBeenCalledWith('/app/Documents/recordings');
});

test('the player does not report the synthetic position at the end of playback', async () => {
  const onProgress = jest.fn();
  await audioPlayer.start('cache/audio.aac', {onProgress});
  const [emitProgress] = Sound.addPlayBackListener.mock.calls[0];

  emitProgress({currentPosition: 400, duration: 9000});
  emitProgress({currentPosition: 9000, duration: 9000});

  expect(onProgress.mock.calls).toEqual([[400]]);
});

test('only Android starts a foreground service for a recording', async () => {
  await createRecordingNotifier().showOngoing({title: 'Recording', body: ''});

  const serviceFlags = notifee.displayNotification.mock.calls.map(
    ([{android}]) => android.asForegroundService,
  );
  expect(serviceFlags).toEqual(Platform.select({android: [true], ios: []}));
});

test('listFiles treats a missing directory as empty', async () => {
  RNFS.exists.mockResolvedValue(false);

  expect(await fileServices.files.listFiles('cache/audio')).toEqual([]);
});

test('a cancelled file picker resolves to null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await fileServices.pickFile('audio')).toBeNull();
});

test('a picked file is moved from its percent-decoded URI', async () => {
  pick.mockResolvedValue([{uri: 'content://call', name: 'call.m4a'}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///tmp/My%20call'}]);

  await (await fileServices.pickFile('audio')).copyTo('cache/call.m4a');

  expect(RNFS.moveFile).toHaveBeenCalledWith('file:///tmp/My call', '/app/Caches/call.m4a');
});

test('a missing keychain item reads as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychainStorage.getItem('firebase:authUser')).toBeNull();
});

test('a blocked microphone permission is not granted', async () => {
  request.mockResolvedValue('blocked');

  expect(await permissions.request('microphone')).toBe(false);
});

test('a cancelled Google prompt resolves to null', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'cancelled'});

  expect(await socialSignIn.authorize('google')).toBeNull();
});

test('a cancelled Apple prompt resolves to null', async () => {
  appleAuth.performRequest.mockRejectedValue({code: '1001'});

  expect(await socialSignIn.authorize('apple')).toBeNull();
});

test("the Apple credential carries the library's unhashed nonce", async () => {
  appleAuth.performRequest.mockResolvedValue({identityToken: 'token', nonce: 'nonce'});

  expect(await socialSignIn.authorize('apple')).toMatchObject({
    idToken: 'token',
    rawNonce: 'nonce',
  });
});

test('readReleaseConfig names a missing setting', () => {
  expect(readReleaseConfig).toThrow('FIREBASE_API_KEY is not set');
});
