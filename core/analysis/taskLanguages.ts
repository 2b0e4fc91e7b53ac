/** The languages in which the analysis proposes tasks. */
export const TASK_LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'nl',
  'sv',
  'ru',
  'uk',
  'ja',
  'zh',
] as const;

export type TaskLanguage = (typeof TASK_LANGUAGES)[number];

export function isTaskLanguage(code: string): code is TaskLanguage {
  return TASK_LANGUAGES.some(language => language === code);
}
