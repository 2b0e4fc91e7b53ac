import type {DocumentReference, Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {NotificationChannel, NotificationContent} from '../../../core/notifications/types';
import {getRecordPath} from '../../../core/records/collections';
import {deriveId} from '../../../core/records/ids';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import type {DueJobPayload} from '../platform/dispatchDueJobs';
import type {PlatformServices} from '../platform/featureModule';
import {defineJob} from '../platform/jobs';
import {getRecordRef} from '../platform/records';

export const DELIVERIES = 'deliveries';
export const attemptDeliveryJob = defineJob<DueJobPayload>('attemptDelivery');

/** Longer than any sender's timeout, so two attempts never overlap. */
const MIN_BACKOFF_MS = 2 * MINUTE_MS;
const MAX_BACKOFF_MS = HOUR_MS;
/** About 24 hours of attempts. */
const MAX_ATTEMPT_COUNT = 29;
const RETENTION_MS = 30 * DAY_MS;

export type DeliveryMessage =
  | {channel: Exclude<NotificationChannel, 'inApp'>; notification: NotificationContent}
  | {channel: 'weeklyEmail'}
  | {channel: 'verificationEmail'};

/** The state of one message on one channel. */
interface Delivery {
  /** Null once the message has been sent or abandoned. */
  message: DeliveryMessage | null;
  attemptCount: number;
  /** No attempt starts before this instant. */
  lockedUntil: number;
  /** The dispatcher's due field. */
  retryAt: number | null;
  /** The field of Firestore's TTL policy. */
  expiresAt: Date;
}

export type DeliveryServices = Pick<PlatformServices, 'firestore' | 'jobQueue' | 'getNow'>;

function getDeliveryRef(
  firestore: Firestore,
  ownerId: string,
  deliveryId: string,
): DocumentReference<Delivery> {
  return firestore.doc(
    getRecordPath(ownerId, DELIVERIES, deliveryId),
  ) as DocumentReference<Delivery>;
}

/** Queues `message`, unless one with `messageId` has been queued for its channel before. */
export async function enqueueDelivery(
  {firestore, jobQueue, getNow}: DeliveryServices,
  ownerId: string,
  messageId: string,
  message: DeliveryMessage,
): Promise<void> {
  const now = getNow();
  const ref = getDeliveryRef(firestore, ownerId, deriveId(ownerId, messageId, message.channel));
  const isCreated = await firestore.runTransaction(async transaction => {
    const [delivery, user] = await transaction.getAll<object, object>(
      ref,
      getRecordRef(firestore, ownerId, 'users', ownerId),
    );
    if (delivery.exists || !user.exists) {
      return false;
    }
    transaction.create(ref, {
      message,
      attemptCount: 0,
      lockedUntil: 0,
      retryAt: now + MIN_BACKOFF_MS,
      expiresAt: new Date(now + RETENTION_MS),
    });
    return true;
  });
  if (isCreated) {
    await jobQueue.enqueue(attemptDeliveryJob, ownerId, {recordId: ref.id, dueAt: now});
  }
}

/** Schedules the retry before the attempt, so that a crash during the attempt loses nothing. */
function claimMessage(
  ref: DocumentReference<Delivery>,
  now: number,
): Promise<DeliveryMessage | null> {
  return ref.firestore.runTransaction(async transaction => {
    const delivery = (await transaction.get(ref)).data();
    if (!delivery?.message) {
      return null;
    }
    const {message, attemptCount, lockedUntil} = delivery;
    if (lockedUntil > now) {
      transaction.update(ref, {retryAt: lockedUntil});
      return null;
    }
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      transaction.update(ref, {message: null, retryAt: null});
      return null;
    }
    const retryAt = now + Math.min(MIN_BACKOFF_MS * 2 ** attemptCount, MAX_BACKOFF_MS);
    transaction.update(ref, {attemptCount: attemptCount + 1, lockedUntil: retryAt, retryAt});
    return message;
  });
}

export async function attemptDelivery(
  {firestore, getNow}: DeliveryServices,
  ownerId: string,
  deliveryId: string,
  sendMessage: (message: DeliveryMessage) => Promise<void>,
): Promise<void> {
  const ref = getDeliveryRef(firestore, ownerId, deliveryId);
  const message = await claimMessage(ref, getNow());
  if (!message) {
    return;
  }
  try {
    await sendMessage(message);
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its codes are logged.
    const {code, status, responseCode} = error as Record<string, unknown>;
    logger.warn('Delivery failed and will be retried.', {
      channel: message.channel,
      deliveryId,
      code,
      status: status ?? responseCode,
    });
    return;
  }
  await ref.update({message: null, retryAt: null});
}
