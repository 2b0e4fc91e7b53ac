import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import {createInstance, type i18n as I18n} from 'i18next';
import {en} from './locales/en';

const RESOURCES = {en: {translation: en}};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

export function createI18n(languageTags: string[]): I18n {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: languageTags.find(tag => tag.split('-')[0] in RESOURCES) ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return i18n;
}
