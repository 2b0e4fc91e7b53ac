import {findPhoneNumbersInText, isSupportedCountry} from 'libphonenumber-js';
import type {Contact} from '../contacts/types';
import {normalizeText} from '../text/normalizeText';

const FILE_EXTENSION = /\.[a-z0-9]{1,5}$/i;

/** `270112_093015`, `20270112093015`, `20270112_093015.123+0100` or `2027-01-12 09-30-15`. */
const TIMESTAMP =
  /(?<![\d+])(?:(?:20)?\d{6}[_ -]\d{6}(?:\.\d{3}[+-]\d{4})?|20\d{12}|20\d\d[-_.]\d\d[-_.]\d\d(?:[_ T]\d\d[-_.]\d\d(?:[-_.]\d\d)?)?)(?!\d)/g;

/** The label that Samsung's dialler puts first, in its common languages. */
const DIALLER_LABEL =
  /^(?:call recording|call|anrufaufzeichnung|grabación de llamadas?|gravação de chamadas?|enregistrement d[’']appel|registrazione chiamata|запись вызовов|통화 녹음|通話録音|通话录音)(?:[ @]|$)/i;
const CALL_DIRECTION = /^(?:in|out|incoming|outgoing)(?: sim\d)?(?: |$)/;
const PHONE_NUMBER = /\+?\d[\d ()-]{5,}\d/g;

/** Returns the caller's name, number or both from a dialler's `fileName`; '' when it has neither. */
export function parseCallerLabel(fileName: string): string {
  const label = fileName
    .replace(FILE_EXTENSION, '')
    .replace(TIMESTAMP, ' ')
    .replace(/[_\s]+/g, ' ')
    .trim()
    .replace(DIALLER_LABEL, '')
    .replace(CALL_DIRECTION, '');
  // Xiaomi writes `name(number)`, and repeats the number for an unknown caller.
  return label.replace(/^(.+)\(\1\)$/, '$1').replace(/(\S)\((\+?\d{6,})\)$/, '$1 ($2)');
}

function joinWords(text: string): string {
  return ` ${(normalizeText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join(' ')} `;
}

/**
 * Returns the contacts with a phone number that `title` contains or, when there are none, those
 * with the longest name that it contains.
 */
export function findCallerIds(
  title: string,
  contacts: Pick<Contact, 'id' | 'name' | 'phones'>[],
  phoneRegion: string,
): string[] {
  const defaultCountry = isSupportedCountry(phoneRegion) ? phoneRegion : undefined;
  const numbers: string[] = (title.match(PHONE_NUMBER) ?? [])
    .flatMap(text => findPhoneNumbersInText(text, {defaultCountry}))
    .map(({number}) => number.number);
  const numberMatches = contacts.filter(({phones}) =>
    phones.some(phone => numbers.includes(phone)),
  );
  if (numberMatches.length > 0) {
    return numberMatches.map(({id}) => id);
  }
  const titleWords = joinWords(title);
  const nameMatches = contacts.filter(({name}) => titleWords.includes(joinWords(name)));
  const maxLength = Math.max(...nameMatches.map(({name}) => name.length));
  return nameMatches.filter(({name}) => name.length === maxLength).map(({id}) => id);
}
