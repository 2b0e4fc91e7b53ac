import memoize from 'lodash/memoize';
import range from 'lodash/range';
import {
  ara,
  bul,
  cat,
  ces,
  dan,
  ell,
  fin,
  heb,
  hin,
  hrv,
  hun,
  ind,
  kor,
  msa,
  nob,
  pol,
  ron,
  slk,
  tha,
  tur,
  vie,
} from 'stopword';
import {isTaskLanguage, type TaskLanguage} from '../../../../core/analysis/taskLanguages';
import {chinese} from './chinese';
import {dutch} from './dutch';
import {english} from './english';
import {french} from './french';
import {german} from './german';
import {italian} from './italian';
import {japanese} from './japanese';
import {anyOf, NO_MATCH, Pattern} from './pattern';
import {portuguese} from './portuguese';
import {russian} from './russian';
import {spanish} from './spanish';
import {swedish} from './swedish';
import type {Language, LanguageData, TextData} from './types';
import {ukrainian} from './ukrainian';

const LANGUAGE_DATA: Record<TaskLanguage, LanguageData> = {
  en: english,
  es: spanish,
  fr: french,
  de: german,
  it: italian,
  pt: portuguese,
  nl: dutch,
  sv: swedish,
  ru: russian,
  uk: ukrainian,
  ja: japanese,
  zh: chinese,
};

const OTHER_STOPWORDS: Record<string, string[]> = {
  ar: ara,
  bg: bul,
  ca: cat,
  cs: ces,
  da: dan,
  el: ell,
  fi: fin,
  he: heb,
  hi: hin,
  hr: hrv,
  hu: hun,
  id: ind,
  ko: kor,
  ms: msa,
  no: nob,
  pl: pol,
  ro: ron,
  sk: slk,
  th: tha,
  tr: tur,
  vi: vie,
};

const UNSPACED_LANGUAGES = ['ja', 'zh', 'th'];

const DEFAULT_TEXT_DATA: Omit<TextData, 'stopwords'> = {
  stemWord: word => word.slice(0, 6),
  abbreviations: anyOf`dr, prof`,
  fillers: anyOf`h?mm+, ee+h?m*, ehm+`,
  openers: anyOf`ok, okay`,
  repeatableWords: NO_MATCH,
  vagueWords: NO_MATCH,
  intentWords: NO_MATCH,
  clauseStarts: NO_MATCH,
  danglingWords: NO_MATCH,
  newsWords: NO_MATCH,
  pleasantries: NO_MATCH,
  nounMarkers: null,
  nounLinks: NO_MATCH,
  nonNouns: NO_MATCH,
  modifiers: NO_MATCH,
  vagueNouns: NO_MATCH,
  hasNounsLikeVerbs: false,
  subjectVerbPairs: NO_MATCH,
};

function listMonthPatterns(code: string): Pattern[] {
  const monthFormat = new Intl.DateTimeFormat(code, {month: 'long'});
  const dateFormat = new Intl.DateTimeFormat(code, {month: 'long', day: 'numeric'});
  return range(12).map(monthIndex => {
    const date = new Date(2000, monthIndex, 15);
    const inflectedNames = dateFormat
      .formatToParts(date)
      .filter(({type, value}) => type === 'month' && /\p{L}/u.test(value))
      .map(({value}) => value);
    const numericNames = UNSPACED_LANGUAGES.includes(code) ? [`${monthIndex + 1}月`] : [];
    return new Pattern([monthFormat.format(date), ...inflectedNames, ...numericNames].join('|'));
  });
}

/** Returns the data of the language with the ISO 639-1 `code`. */
export const getLanguage = memoize((code: string): Language => {
  const data = isTaskLanguage(code) ? LANGUAGE_DATA[code] : null;
  const months = listMonthPatterns(code);
  return {
    ...DEFAULT_TEXT_DATA,
    stopwords: new Set(OTHER_STOPWORDS[code]),
    ...data?.text,
    code,
    wordSeparator: UNSPACED_LANGUAGES.includes(code) ? '' : ' ',
    months,
    anyMonth: new Pattern(months.join('|')),
    grammar: data,
  };
});
