import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import noop from 'lodash/noop';
import type {
  NetworkMonitor,
  Permissions,
  RegionalSettings,
  SocialSignIn,
  SystemServices,
} from '../../../app/device/systemServices';
import {version} from '../../../package.json';
import {FakePager} from '../../device/FakePager';
import {DateTimePicker} from './DateTimePicker';

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

const permissions: Permissions = {
  async request(name) {
    if (name === 'notifications') {
      return (await Notification.requestPermission()) === 'granted';
    }
    if (await permissions.isGranted(name)) {
      return true;
    }
    const stream = await navigator.mediaDevices.getUserMedia({audio: true}).catch(() => null);
    stream?.getTracks().forEach(track => track.stop());
    return stream !== null;
  },
  isGranted: async name => (await navigator.permissions.query({name})).state === 'granted',
  async openSettings() {
    // eslint-disable-next-line no-alert -- A page cannot open the browser's settings.
    window.alert('A phone opens its settings here. In a browser, use the site settings.');
  },
};

/** The Auth emulator accepts a JSON object of claims in place of a signed ID token. */
const socialSignIn: SocialSignIn = {
  providers: ['apple', 'google'],
  authorize: async provider => ({
    idToken: JSON.stringify({
      sub: provider,
      email: `${provider}@example.com`,
      email_verified: true,
      name: 'Robin Park',
    }),
  }),
};

function readRegionalSettings(): RegionalSettings {
  const {locale, timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTags: [...navigator.languages],
    region: new Intl.Locale(locale).maximize().region ?? 'US',
    timeZone,
    uses24HourClock: !hour12,
  };
}

export function createSystemServices(): SystemServices {
  let regionalSettings = readRegionalSettings();
  window.addEventListener('languagechange', () => {
    regionalSettings = readRegionalSettings();
  });
  return {
    appVersion: version,
    storage: createAsyncStorage('afterword'),
    authPersistence: browserLocalPersistence,
    network,
    permissions,
    socialSignIn,
    getRegionalSettings: () => regionalSettings,
    playHaptic: noop,
    copyText: text => navigator.clipboard.writeText(text),
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    Pager: FakePager,
    DateTimePicker,
  };
}
