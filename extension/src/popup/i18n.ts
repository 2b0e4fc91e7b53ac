import {createInstance} from 'i18next';
import en from './locales/en.json';

const i18n = createInstance();
i18n.init({
  lng: navigator.language,
  fallbackLng: 'en',
  resources: {en: {translation: en}},
  // The views insert text nodes, never markup.
  interpolation: {escapeValue: false},
});

export const {t} = i18n;
