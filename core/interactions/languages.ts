/** The `language` of an interaction whose language the recognizer has to detect. */
export const AUTO_LANGUAGE = 'auto';

export interface SpokenLanguage {
  /** ISO 639-1 code. */
  code: string;
  /** The name that Whisper reports, apart from letter case. */
  englishName: string;
  nativeName: string;
}

export const SPOKEN_LANGUAGES: SpokenLanguage[] = [
  {code: 'en', englishName: 'English', nativeName: 'English'},
  {code: 'es', englishName: 'Spanish', nativeName: 'Español'},
  {code: 'fr', englishName: 'French', nativeName: 'Français'},
  {code: 'de', englishName: 'German', nativeName: 'Deutsch'},
  {code: 'it', englishName: 'Italian', nativeName: 'Italiano'},
  {code: 'pt', englishName: 'Portuguese', nativeName: 'Português'},
  {code: 'nl', englishName: 'Dutch', nativeName: 'Nederlands'},
  {code: 'sv', englishName: 'Swedish', nativeName: 'Svenska'},
  {code: 'ru', englishName: 'Russian', nativeName: 'Русский'},
  {code: 'uk', englishName: 'Ukrainian', nativeName: 'Українська'},
  {code: 'ja', englishName: 'Japanese', nativeName: '日本語'},
  {code: 'zh', englishName: 'Chinese', nativeName: '中文'},
  {code: 'ar', englishName: 'Arabic', nativeName: 'العربية'},
  {code: 'bg', englishName: 'Bulgarian', nativeName: 'Български'},
  {code: 'ca', englishName: 'Catalan', nativeName: 'Català'},
  {code: 'hr', englishName: 'Croatian', nativeName: 'Hrvatski'},
  {code: 'cs', englishName: 'Czech', nativeName: 'Čeština'},
  {code: 'da', englishName: 'Danish', nativeName: 'Dansk'},
  {code: 'fi', englishName: 'Finnish', nativeName: 'Suomi'},
  {code: 'el', englishName: 'Greek', nativeName: 'Ελληνικά'},
  {code: 'he', englishName: 'Hebrew', nativeName: 'עברית'},
  {code: 'hi', englishName: 'Hindi', nativeName: 'हिन्दी'},
  {code: 'hu', englishName: 'Hungarian', nativeName: 'Magyar'},
  {code: 'id', englishName: 'Indonesian', nativeName: 'Bahasa Indonesia'},
  {code: 'ko', englishName: 'Korean', nativeName: '한국어'},
  {code: 'ms', englishName: 'Malay', nativeName: 'Bahasa Melayu'},
  {code: 'no', englishName: 'Norwegian', nativeName: 'Norsk'},
  {code: 'pl', englishName: 'Polish', nativeName: 'Polski'},
  {code: 'ro', englishName: 'Romanian', nativeName: 'Română'},
  {code: 'sk', englishName: 'Slovak', nativeName: 'Slovenčina'},
  {code: 'ta', englishName: 'Tamil', nativeName: 'தமிழ்'},
  {code: 'th', englishName: 'Thai', nativeName: 'ไทย'},
  {code: 'tr', englishName: 'Turkish', nativeName: 'Türkçe'},
  {code: 'vi', englishName: 'Vietnamese', nativeName: 'Tiếng Việt'},
];

/** Finds a language by its ISO 639-1 code or its English name. */
export function findSpokenLanguage(codeOrName: string): SpokenLanguage | undefined {
  const key = codeOrName.toLowerCase();
  return SPOKEN_LANGUAGES.find(
    ({code, englishName}) => code === key || englishName.toLowerCase() === key,
  );
}

/** An owner with exactly one language needs no detection. */
export function getDefaultLanguage(locales: string[]): string {
  return locales.length === 1 ? locales[0] : AUTO_LANGUAGE;
}
