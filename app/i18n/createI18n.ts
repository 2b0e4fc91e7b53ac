import './pluralRules';
import {createInstance, type i18n as I18n} from 'i18next';
import {DEFAULT_LANGUAGE, resolveLanguage} from '../../core/i18n/languages';
import {en} from './locales/en';
import {TRANSLATIONS} from './locales/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Returns an instance in English. `changeLocale` loads another language. */
export function createI18n(): I18n {
  const i18n = createInstance();
  i18n.init({
    resources: {en: {translation: en}},
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return i18n;
}

/** Switches `i18n` to the BCP 47 tag `locale` synchronously. */
export function changeLocale(i18n: I18n, locale: string): void {
  if (locale === i18n.language) {
    return;
  }
  const language = resolveLanguage(locale);
  if (language !== DEFAULT_LANGUAGE) {
    i18n.addResourceBundle(language, 'translation', TRANSLATIONS[language]);
  }
  i18n.changeLanguage(locale);
}
