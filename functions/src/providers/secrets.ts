import {getRecordPath} from '../../../core/records/collections';
import type {PlatformServices} from '../platform/featureModule';
import {HttpError} from '../platform/http';
import type {EncryptedSecret, SecretCipher} from './secretCipher';
import type {ProviderServices} from './services';

const SECRETS = 'secrets';

export type SecretServices = Pick<PlatformServices, 'firestore'> &
  Pick<ProviderServices, 'secretCipher'>;

function requireCipher({secretCipher}: SecretServices): SecretCipher {
  if (!secretCipher) {
    throw new HttpError(501, 'not_configured', 'The setting ENCRYPTION_KEY is missing.');
  }
  return secretCipher;
}

/** Stores `value` as encrypted JSON, which decrypts only at its own document path. */
export async function saveSecret(
  services: SecretServices,
  ownerId: string,
  secretId: string,
  value: object,
): Promise<void> {
  const path = getRecordPath(ownerId, SECRETS, secretId);
  await services.firestore
    .doc(path)
    .set(requireCipher(services).encrypt(JSON.stringify(value), path));
}

export async function readSecret<Value extends object>(
  services: SecretServices,
  ownerId: string,
  secretId: string,
): Promise<Value | undefined> {
  const path = getRecordPath(ownerId, SECRETS, secretId);
  const secret = (await services.firestore.doc(path).get()).data() as EncryptedSecret | undefined;
  return secret && JSON.parse(requireCipher(services).decrypt(secret, path));
}

export async function deleteSecret(
  {firestore}: SecretServices,
  ownerId: string,
  secretId: string,
): Promise<void> {
  await firestore.doc(getRecordPath(ownerId, SECRETS, secretId)).delete();
}
