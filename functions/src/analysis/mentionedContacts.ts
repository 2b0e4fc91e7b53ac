import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import type {Contact} from '../../../core/contacts/types';
import type {TranscriptSegment} from '../../../core/interactions/types';
import {normalizeText} from '../../../core/text/normalizeText';
import {splitWords} from './languages/pattern';
import {isCapitalized} from './tokens';

/** A first name that more contacts share identifies none of them. */
const MAX_NAMESAKE_COUNT = 2;
const UNSPACED_NAME =
  /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}ー・\s]{2,}$/u;
const NAME_SUFFIXES = [
  'さん',
  'くん',
  'ちゃん',
  '様',
  '先生',
  '部長',
  '课长',
  '经理',
  '老师',
  '总',
];
const HONORIFIC = /^(?:dr|prof|mrs?|ms|herr|frau)\.?\s+/i;
const WORD_OR_SENTENCE_END = /[\p{L}\p{M}]+|[.!?:,]/gu;

/** First names that are also everyday words in one of the analyzed languages. */
const AMBIGUOUS_NAMES = splitWords(`
  will mark bill pat sue rob bob art grace hope faith joy rose lily daisy ivy iris dawn summer autumn
  frank grant chase drew jack nick rich ray dean max miles penny sunny sandy rusty carol holly amber
  ruby pearl violet olive hunter mason cook guy don chuck chip cliff wade lance reed sky page cash
  early young long song sun an so he do may april june august march mai mars juni juli the my
  luz sol paz mar pilar rosa clara cruz blanca victoria esperanza domingo julio abril marco salvador
  pierre claire ben bien ernst otto per bo dag hans liv stig jan wil mia serena felice
  franco vera luna leo вера надежда любовь роман слава лев віра надія любов`);
/** After one of these, a word that opens a sentence is its subject: "Mark said". */
const NAME_PREDICATES = new Set(
  splitWords('is was has said says told asked wants needs thinks will and s'),
);
const DATE_NAMES = new Set(splitWords('may april june august mai juni juli jan'));
const DATE_PREPOSITIONS = new Set(
  splitWords(
    'in by until since of next last this early late mid before im bis ab seit ende anfang',
  ),
);

interface Word {
  key: string;
  isCapitalized: boolean;
  isSentenceStart: boolean;
}

/** Folds case, accents and the case endings of Russian and Ukrainian names. */
function getNameKey(word: string): string {
  return normalizeText(word).replace(/(?<=[а-яіїє]{2})(?:ові|еві|[оеє][йюм]|[аяуюеєыиіїоьй])$/, '');
}

const AMBIGUOUS_KEYS = new Set(AMBIGUOUS_NAMES.map(getNameKey));

function listWords(text: string): Word[] {
  const tokens = text.match(WORD_OR_SENTENCE_END) ?? [];
  return tokens.map((token, index) => ({
    key: getNameKey(token),
    isCapitalized: isCapitalized(token),
    isSentenceStart: index === 0 || '.!?:'.includes(tokens[index - 1]),
  }));
}

function listNameKeys({name}: Contact): string[] {
  return (name.replace(HONORIFIC, '').match(/[\p{L}\p{M}]+/gu) ?? []).map(getNameKey);
}

/** Whether `words[index]` stands alone as a first name, rather than as a word, a month or part of another name. */
function isUsedAsFirstName(words: Word[], index: number, hasCapitals: boolean): boolean {
  const word = words[index];
  const previousWord: Word | undefined = words[index - 1];
  const nextWord = words.at(index + 1);
  if (
    (nextWord?.isCapitalized && nextWord.key.length > 1) ||
    (DATE_NAMES.has(word.key) && DATE_PREPOSITIONS.has(previousWord?.key))
  ) {
    return false;
  }
  if (AMBIGUOUS_KEYS.has(word.key)) {
    return (
      word.isCapitalized &&
      (!word.isSentenceStart || nextWord?.key === ',' || NAME_PREDICATES.has(nextWord?.key ?? ''))
    );
  }
  return word.key.length > 1 && (word.isCapitalized || !hasCapitals);
}

function isUnspacedNameMentioned(name: string, text: string): boolean {
  const parts = name.trim().split(/[\s・]+/);
  const familyNames = parts.length > 1 ? parts : [name.slice(0, 1), name.slice(0, 2)];
  const spellings = familyNames.flatMap(familyName =>
    NAME_SUFFIXES.map(suffix => familyName + suffix),
  );
  return [name, parts.join(''), ...spellings].some(spelling => text.includes(spelling));
}

/**
 * Returns the ids of the contacts whom `segments` name, full names first. A first name is taken to
 * mean a contact of `linkedIds`, or one named in full, if either has it.
 */
export function findMentionedIds(
  segments: TranscriptSegment[],
  contacts: Contact[],
  linkedIds: string[],
): string[] {
  const speakerNames = uniq(segments.map(({speaker}) => speaker));
  const text = [...speakerNames, ...segments.map(segment => segment.text)].join('. ');
  const words = listWords(text);
  const hasCapitals = segments.some(segment => /\p{Lu}/u.test(segment.text));
  const namedContacts = contacts.map(contact => ({id: contact.id, keys: listNameKeys(contact)}));
  const contactsByFirstName = new Map(
    Object.entries(groupBy(namedContacts, ({keys}) => keys[0] ?? '')),
  );

  const fullNameIds = new Set(
    contacts
      .filter(({name}) => UNSPACED_NAME.test(name) && isUnspacedNameMentioned(name, text))
      .map(({id}) => id),
  );
  const firstNames = new Set<string>();
  words.forEach(({key}, index) => {
    for (const {id, keys} of contactsByFirstName.get(key) ?? []) {
      if (keys.includes(words[index + 1]?.key, 1)) {
        fullNameIds.add(id);
      }
    }
    if (contactsByFirstName.has(key) && isUsedAsFirstName(words, index, hasCapitals)) {
      firstNames.add(key);
    }
  });
  const firstNameIds = [...firstNames]
    .map(firstName => (contactsByFirstName.get(firstName) ?? []).map(({id}) => id))
    .filter(
      ids =>
        ids.length <= MAX_NAMESAKE_COUNT &&
        !ids.some(id => linkedIds.includes(id) || fullNameIds.has(id)),
    );
  return [...fullNameIds, ...firstNameIds.flat()];
}
