import type {i18n as I18n} from 'i18next';
import noop from 'lodash/noop';
import {AppState} from 'react-native';
import {findLanguage, type Language, resolveLocale} from '../../core/i18n/languages';
import type {DeviceServices} from '../device/deviceServices';
import {changeLocale} from './createI18n';

/** The key is outside the account's persisted cache, so that sign-out keeps it. */
const LANGUAGE_KEY = 'language';

/** The owner's choice of language. Null follows the phone. */
export interface LanguageSetting {
  /** Resolves once the stored choice is applied. It never rejects. */
  loaded: Promise<void>;
  getLanguage(): Language | null;
  setLanguage(language: Language | null): void;
}

/** Keeps the locale of `i18n` in step with the stored choice and the phone's settings. */
export function startLanguageSetting(i18n: I18n, device: DeviceServices): LanguageSetting {
  let selectedLanguage: Language | null = null;

  function applyLanguage(language: Language | null): void {
    selectedLanguage = language;
    changeLocale(i18n, resolveLocale(language, device.getRegionalSettings()));
  }

  // Android keeps the process running when the phone's language changes.
  AppState.addEventListener('change', () => applyLanguage(selectedLanguage));

  return {
    loaded: device.storage
      .getItem(LANGUAGE_KEY)
      .catch(() => null)
      .then(storedLanguage => applyLanguage(findLanguage(storedLanguage ?? '') ?? null)),
    getLanguage: () => selectedLanguage,
    setLanguage(language) {
      applyLanguage(language);
      // A choice that cannot be stored still holds until the app closes.
      device.storage.setItem(LANGUAGE_KEY, language ?? '').catch(noop);
    },
  };
}
