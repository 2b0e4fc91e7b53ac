import {emailSchema} from '../account/schemas';
import {parsePhone} from '../contacts/phones';
import {webUrlSchema} from '../contacts/schemas';

/** Longer text is no list of addresses or numbers. The limit also bounds the time to match it. */
const MAX_VALUE_LENGTH = 2000;
const SCIENTIFIC_NOTATION = /^\d[.,]\d+e\+?\d+$/i;

/** Returns the addresses in text such as `Maya <maya@example.com>; m@example.org`, or null if one is invalid. */
export function parseEmails(text: string): string[] | null {
  const tokens =
    text.length > MAX_VALUE_LENGTH ? [] : text.split(/mailto:|smtp:|[<>()[\]",;|\n]|\s\/\s/i);
  const addresses = tokens
    .filter(token => token.includes('@'))
    .flatMap(token => token.trim().split(/\s+/))
    .map(address => address.replace(/^'|['.]$/g, ''));
  return addresses.length > 0 && addresses.every(address => !emailSchema.validate(address).error)
    ? addresses
    : null;
}

export interface ParsedPhones {
  /** E.164. */
  numbers: string[];
  /** Whether the text has an extension or a remark, which `numbers` cannot hold. */
  hasRemainder: boolean;
}

/** Returns the one or more numbers in `text`, or null if one is invalid. */
export function parsePhones(text: string, region: string): ParsedPhones | null {
  // A spreadsheet that shows a number in scientific notation has dropped its last digits.
  if (text.length > MAX_VALUE_LENGTH || SCIENTIFIC_NOTATION.test(text)) {
    return null;
  }
  // A separator can also be part of one number, as in `040 / 123456`.
  const parts = text.split(/[,;/|\n]/).filter(part => part.trim());
  for (const candidates of parts.length > 1 ? [parts, [text]] : [[text]]) {
    const phones = candidates.flatMap(candidate => parsePhone(candidate, region) ?? []);
    if (phones.length === candidates.length) {
      return {
        numbers: phones.map(({number}) => number),
        hasRemainder: phones.some(({extension}) => extension) || /\p{L}/u.test(text),
      };
    }
  }
  return null;
}

export function parseWebUrl(text: string): string | null {
  const {value, error} = webUrlSchema.validate(text);
  return error ? null : value;
}
