import {createInstance} from 'i18next';
import {DEFAULT_LANGUAGE, type Language, LANGUAGES} from './languages';

/** The dotted paths of the strings in `Strings`, without i18next's plural and context suffixes. */
export type TranslationKey<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string
    ? Key | (Key extends `${infer BaseKey}_${string}` ? BaseKey : never)
    : `${Key}.${TranslationKey<Strings[Key]>}`;
}[keyof Strings & string];

/** Returns plain text: `values` are not escaped. `values.count` selects the plural form. */
export type Translator<Strings> = (
  key: TranslationKey<Strings>,
  values?: Record<string, unknown>,
) => string;

/**
 * Translates text that is built outside the app's screens, such as notifications and e-mails.
 * `resources` holds one feature's strings by language code.
 */
export function createTranslator<Strings extends object>(
  resources: {en: Strings} & Record<Language, object>,
  user?: {language?: string},
): Translator<Strings> {
  const i18n = createInstance();
  i18n.init({
    // The extension bundles this, and Firefox's linter flags lodash's `Function` constructor.
    resources: Object.fromEntries(
      LANGUAGES.map(language => [language, {translation: resources[language]}]),
    ),
    lng: user?.language ?? DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  // The app declares its own strings as the global key type of `t`.
  return i18n.t as unknown as Translator<Strings>;
}
