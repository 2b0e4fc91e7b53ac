/** The interface's languages by ISO 639-1 code, each with its name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  it: 'Italiano',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const DEFAULT_LANGUAGE = 'en';

/** Returns the language of the BCP 47 tag `locale`, or undefined if it is not in `LANGUAGES`. */
export function findLanguage(locale: string): Language | undefined {
  const [code] = locale.split('-');
  return LANGUAGES.find(language => language === code);
}

/** Returns the language in which text is written for `locale`. */
export function resolveLanguage(locale: string): Language {
  return findLanguage(locale) ?? DEFAULT_LANGUAGE;
}

/**
 * Returns the BCP 47 tag for text, dates and numbers: `selectedLanguage` or, if that is null, the
 * phone's first supported language. The tag keeps the phone's region, as in `de-AT`.
 */
export function resolveLocale(
  selectedLanguage: Language | null,
  {languageTags, region}: {languageTags: string[]; region: string},
): string {
  const language =
    selectedLanguage ?? languageTags.map(findLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
  return (
    languageTags.find(tag => findLanguage(tag) === language) ??
    (region ? `${language}-${region}` : language)
  );
}
