import {MINUTE_MS} from '../time/durations';

export const PAIRING_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const PAIRING_CODE_LENGTH = 10;

/** Has no look-alike characters, and no vowels, so that no word is mistaken for a code. */
export const PAIRING_CODE_ALPHABET = 'BCDFGHJKMNPQRSTVWXZ23456789';

const CODE_PATTERN = new RegExp(`^[${PAIRING_CODE_ALPHABET}]{${PAIRING_CODE_LENGTH}}$`);

/** Returns `text` in the form `BCDFG-HJKMN`, or null when it cannot be a pairing code. */
export function parsePairingCode(text: string): string | null {
  const characters = text.toUpperCase().replace(/[\s\p{P}\p{Cf}]/gu, '');
  const groupLength = PAIRING_CODE_LENGTH / 2;
  return CODE_PATTERN.test(characters)
    ? `${characters.slice(0, groupLength)}-${characters.slice(groupLength)}`
    : null;
}
