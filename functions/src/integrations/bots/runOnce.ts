import {Timestamp} from 'firebase-admin/firestore';
import {deriveId} from '../../../../core/records/ids';
import {DAY_MS} from '../../../../core/time/durations';
import type {PlatformServices} from '../../platform/featureModule';

/** WhatsApp redelivers a message for up to seven days. */
const RECEIPT_LIFETIME_MS = 8 * DAY_MS;

/** Runs `action` unless an earlier call with the same `keyParts` has completed it. */
export async function runOnce(
  {firestore, getNow}: Pick<PlatformServices, 'firestore' | 'getNow'>,
  keyParts: string[],
  action: () => Promise<void>,
): Promise<void> {
  const receiptRef = firestore.collection('botMessageReceipts').doc(deriveId(...keyParts));
  if (!(await receiptRef.get()).exists) {
    await action();
    await receiptRef.set({expiresAt: Timestamp.fromMillis(getNow() + RECEIPT_LIFETIME_MS)});
  }
}
