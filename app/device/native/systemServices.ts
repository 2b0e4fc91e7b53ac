import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {AppState, Linking} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {trigger} from 'react-native-haptic-feedback';
import {getCountry, getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';
import {createSecurePersistence} from '../../services/securePersistence';
import type {RegionalSettings, SystemServices} from '../systemServices';
import {DateTimePicker} from './DateTimePicker';
import {keychainStorage} from './keychainStorage';
import {Pager} from './Pager';
import {permissions} from './permissions';
import {socialSignIn} from './socialSignIn';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

function readRegionalSettings(): RegionalSettings {
  return {
    languageTags: getLocales().map(({languageTag}) => languageTag),
    region: getCountry(),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  };
}

export function createSystemServices(): SystemServices {
  // Each read is a synchronous native call, and the settings change only outside the app.
  let regionalSettings = readRegionalSettings();
  AppState.addEventListener('change', () => {
    regionalSettings = readRegionalSettings();
  });
  // NetInfo's reachability probe would call a Google address, and the app does not use its result.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    appVersion: getVersion(),
    storage: createAsyncStorage('afterword'),
    authPersistence: createSecurePersistence(keychainStorage),
    network: {
      subscribe: listener =>
        NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
    },
    permissions,
    socialSignIn,
    getRegionalSettings: () => regionalSettings,
    playHaptic: feedback => trigger(HAPTIC_TYPES[feedback]),
    copyText: text => Clipboard.setString(text),
    openUrl: url => Linking.openURL(url),
    Pager,
    DateTimePicker,
  };
}
