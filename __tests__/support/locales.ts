import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import escapeRegExp from 'lodash/escapeRegExp';
import {en} from '../../app/i18n/locales/en';
import {TRANSLATIONS} from '../../app/i18n/locales/translations';
import {CALENDAR_STRINGS} from '../../core/calendar/locales';
import {CARD_STRINGS} from '../../core/card/locales';
import {EVENT_MODE_STRINGS} from '../../core/eventMode/locales';
import {IMPORT_STRINGS} from '../../core/import/locales';
import {NOTIFICATION_STRINGS} from '../../core/notifications/locales';
import {EXTENSION_STRINGS} from '../../extension/src/popup/locales';
import {BOT_STRINGS} from '../../functions/src/integrations/locales';
import {EMAIL_STRINGS} from '../../functions/src/notifications/email/locales';

/** Each set of strings by language, with the directories whose source uses it. */
export const CATALOGS = [
  {name: 'app', strings: {en, ...TRANSLATIONS}, directories: ['app', 'core']},
  {name: 'calendar', strings: CALENDAR_STRINGS, directories: ['core/calendar']},
  {
    name: 'card',
    strings: CARD_STRINGS,
    directories: ['app/screens/card', 'core/card', 'functions/src/card'],
  },
  {
    name: 'import',
    strings: IMPORT_STRINGS,
    directories: ['app/device', 'core/import', 'functions/src/import'],
  },
  {
    name: 'event mode',
    strings: EVENT_MODE_STRINGS,
    directories: ['core/eventMode', 'functions/src/eventMode'],
  },
  {name: 'notification', strings: NOTIFICATION_STRINGS, directories: ['core/notifications']},
  {name: 'extension', strings: EXTENSION_STRINGS, directories: ['extension']},
  {name: 'bot', strings: BOT_STRINGS, directories: ['functions/src/integrations']},
  {name: 'email', strings: EMAIL_STRINGS, directories: ['functions/src/notifications']},
];

/** Returns each text in the nested `strings` by its dotted key. */
export function flattenStrings(strings: object, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(strings).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenStrings(value, `${prefix}${key}.`)),
    ),
  );
}

export function removePluralSuffix(key: string) {
  return key.replace(/_(zero|one|two|few|many|other)$/, '');
}

/** Returns the concatenated TypeScript source below `directories`. */
function readSource(directories: string[]) {
  return directories
    .flatMap(directory =>
      readdirSync(directory, {recursive: true, encoding: 'utf8'})
        .filter(fileName => /\.tsx?$/.test(fileName))
        .map(fileName => readFileSync(path.join(directory, fileName), 'utf8')),
    )
    .join('\n');
}

/**
 * Matches the keys that the source below `directories` can ask for. A string covers the keys below
 * it, as does a template with `returnObjects`. An expression in a template stands for one segment.
 */
export function buildUsedKeyPattern(directories: string[]) {
  const literalPattern = /['`]((?:[\w.]|\$\{[^}]+\})+)['`](,\s*\{\s*returnObjects)?/g;
  const alternatives = [...readSource(directories).matchAll(literalPattern)].flatMap(
    ([, literal, returnsObjects]) => {
      const parts = literal.split(/\$\{[^}]+\}/);
      const isPrefix = returnsObjects || (parts.length === 1 && literal.includes('.'));
      // A template with a word only in its last segment would match nearly every key.
      const isSpecific = parts[0] !== '' || /\.\w+\./.test(parts[1]);
      return isSpecific ? parts.map(escapeRegExp).join('\\w+') + (isPrefix ? '(\\..+)?' : '') : [];
    },
  );
  // A plural form or a context follows an underscore.
  return new RegExp(`^(${[...new Set(alternatives)].join('|')})(_\\w+)?$`);
}
