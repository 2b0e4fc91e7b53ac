import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const AUTH_TAG_BYTE_COUNT = 16;

export interface EncryptedSecret {
  nonce: Buffer;
  ciphertext: Buffer;
  authTag: Buffer;
}

/** A secret decrypts only with the `associatedData` that it was encrypted with. */
export interface SecretCipher {
  encrypt(plaintext: string, associatedData: string): EncryptedSecret;
  decrypt(secret: EncryptedSecret, associatedData: string): string;
}

export function createSecretCipher(base64Key: string): SecretCipher {
  const key = Buffer.from(base64Key, 'base64');
  if (key.length !== KEY_BYTE_COUNT) {
    throw new Error(`ENCRYPTION_KEY must be ${KEY_BYTE_COUNT} bytes in base64, not ${key.length}.`);
  }
  const options = {authTagLength: AUTH_TAG_BYTE_COUNT};
  return {
    encrypt(plaintext, associatedData) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, key, nonce, options).setAAD(
        Buffer.from(associatedData),
      );
      const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
      return {nonce, ciphertext, authTag: cipher.getAuthTag()};
    },
    decrypt({nonce, ciphertext, authTag}, associatedData) {
      const decipher = createDecipheriv(ALGORITHM, key, nonce, options)
        .setAAD(Buffer.from(associatedData))
        .setAuthTag(authTag);
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
    },
  };
}
