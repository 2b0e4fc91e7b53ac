import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type {Permissions} from '../systemServices';

const MICROPHONE =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const permissions: Permissions = {
  async request(name) {
    const status =
      name === 'microphone'
        ? await request(MICROPHONE)
        : (await requestNotifications(['alert', 'badge', 'sound'])).status;
    return status === RESULTS.GRANTED;
  },
  async isGranted(name) {
    const status =
      name === 'microphone' ? await check(MICROPHONE) : (await checkNotifications()).status;
    return status === RESULTS.GRANTED;
  },
  openSettings: () => openSettings(),
};
