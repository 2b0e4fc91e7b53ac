import {createHash, randomInt} from 'node:crypto';
import {Timestamp, type Transaction} from 'firebase-admin/firestore';
import times from 'lodash/times';
import {
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_LIFETIME_MS,
  parsePairingCode,
} from '../../../../core/integrations/pairingCodes';
import type {Channel} from '../../../../core/integrations/types';
import {deriveId} from '../../../../core/records/ids';
import {MINUTE_MS} from '../../../../core/time/durations';
import type {PlatformServices} from '../../platform/featureModule';

const PAIRING_CODES = 'pairingCodes';
const PAIRING_ATTEMPTS = 'pairingAttempts';
const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = 10 * MINUTE_MS;

type PairingServices = Pick<PlatformServices, 'firestore' | 'getNow'>;

interface PairingAttempt {
  channel: Channel;
  code: string;
  /** What the rate limit counts by: a bot's sender or a browser's IP address. */
  callerId: string;
}

export type Redemption =
  {status: 'redeemed'; ownerId: string} | {status: 'invalid_code' | 'too_many_attempts'};

function hashCode(channel: Channel, code: string): string {
  return createHash('sha256')
    .update(`${channel}:${parsePairingCode(code)}`)
    .digest('hex');
}

/** Returns a new code, which replaces the owner's previous code for `channel`. */
export async function createPairingCode(
  {firestore, getNow}: PairingServices,
  ownerId: string,
  channel: Channel,
): Promise<string> {
  const characters = times(
    PAIRING_CODE_LENGTH,
    () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)],
  );
  const code = parsePairingCode(characters.join('')) as string;
  await firestore
    .collection(PAIRING_CODES)
    .doc(deriveId(ownerId, channel))
    .set({
      ownerId,
      codeHash: hashCode(channel, code),
      expiresAt: getNow() + PAIRING_CODE_LIFETIME_MS,
    });
  return code;
}

/** Consumes the code and runs `stageLink` in one transaction, so a code links at most once. */
export function redeemPairingCode(
  {firestore, getNow}: PairingServices,
  {channel, code, callerId}: PairingAttempt,
  stageLink: (transaction: Transaction, ownerId: string) => Promise<void>,
): Promise<Redemption> {
  const attemptsRef = firestore.collection(PAIRING_ATTEMPTS).doc(deriveId(channel, callerId));
  const codeQuery = firestore
    .collection(PAIRING_CODES)
    .where('codeHash', '==', hashCode(channel, code));

  return firestore.runTransaction<Redemption>(async transaction => {
    const now = getNow();
    const attempts = (await transaction.get(attemptsRef)).data();
    const failureCount: number =
      attempts && attempts.expiresAt.toMillis() > now ? attempts.failureCount : 0;
    if (failureCount >= MAX_FAILURE_COUNT) {
      return {status: 'too_many_attempts'};
    }
    const [storedCode] = (await transaction.get(codeQuery)).docs;
    if (!storedCode || storedCode.get('expiresAt') <= now) {
      transaction.set(attemptsRef, {
        failureCount: failureCount + 1,
        expiresAt: Timestamp.fromMillis(now + FAILURE_WINDOW_MS),
      });
      return {status: 'invalid_code'};
    }
    const ownerId: string = storedCode.get('ownerId');
    await stageLink(transaction, ownerId);
    transaction.delete(storedCode.ref);
    return {status: 'redeemed', ownerId};
  });
}
