import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {customAlphabet} from 'nanoid/non-secure';

const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const generateRandomId = customAlphabet(ID_ALPHABET, 20);

/** Returns a unique record id. It is not cryptographically random, so it cannot be a secret. */
export function generateId(): string {
  return generateRandomId();
}

/** Returns the same id for the same `sourceParts`, so an external record cannot be stored twice. */
export function deriveId(...sourceParts: (string | number)[]): string {
  return bytesToHex(sha256(JSON.stringify(sourceParts))).slice(0, 32);
}
