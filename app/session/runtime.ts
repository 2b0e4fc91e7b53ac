import type {i18n as I18n} from 'i18next';
import {showToast} from '../components/Toast';
import type {DeviceServices} from '../device/deviceServices';
import {createI18n} from '../i18n/createI18n';
import {type LanguageSetting, startLanguageSetting} from '../i18n/languageSetting';
import type {AuthService, Backend} from '../services/backend';
import {openSession} from './openSession';
import {type SessionManager, startSessionManager} from './sessionManager';
import {watchAccountDeletion} from './watchAccountDeletion';

export interface Runtime {
  device: DeviceServices;
  auth: AuthService;
  i18n: I18n;
  languageSetting: LanguageSetting;
  sessions: SessionManager;
}

/** Starts everything outside React, so that a recording outlives Android's activity. */
export function startRuntime(device: DeviceServices, backend: Backend): Runtime {
  const i18n = createI18n();
  const languageSetting = startLanguageSetting(i18n, device);
  const messages = {t: i18n.t, showToast};
  const sessions = startSessionManager(
    device.storage,
    backend.auth,
    languageSetting.loaded,
    async account => watchAccountDeletion(await openSession(account, device, backend, messages)),
  );
  return {device, auth: backend.auth, i18n, languageSetting, sessions};
}
