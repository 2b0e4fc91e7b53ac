import difference from 'lodash/difference';
import type {NotificationChannel, NotificationContent} from '../../../core/notifications/types';
import {listEnabledChannels} from '../../../core/notifications/userFields';
import {buildCreateWrite} from '../../../core/records/writes';
import {DAY_MS} from '../../../core/time/durations';
import {commitWrites, readRecord} from '../platform/records';
import {type DeliveryServices, enqueueDelivery} from './deliveries';

const INBOX_RETENTION_MS = 90 * DAY_MS;

export function addToInbox(
  {firestore, getNow}: DeliveryServices,
  ownerId: string,
  notification: NotificationContent,
): Promise<void> {
  const createdAt = getNow();
  return commitWrites(firestore, ownerId, [
    buildCreateWrite('notifications', {
      ...notification,
      createdAt,
      readAt: null,
      expiresAt: createdAt + INBOX_RETENTION_MS,
    }),
  ]);
}

/**
 * Delivers a notification on the channels that the owner has chosen for its `kind`. Each channel
 * is sent and retried on its own, and a repeated call with the same `id` sends nothing.
 */
export async function sendNotification(
  services: DeliveryServices,
  ownerId: string,
  {id, kind, title, body, link}: NotificationContent,
  excludedChannels: NotificationChannel[] = [],
): Promise<void> {
  const user = await readRecord(services.firestore, ownerId, 'users', ownerId);
  if (!user) {
    return;
  }
  const notification = {id, kind, title, body, link};
  await Promise.all(
    difference(listEnabledChannels(user, kind), excludedChannels).map(channel =>
      channel === 'inApp'
        ? addToInbox(services, ownerId, notification)
        : enqueueDelivery(services, ownerId, id, {channel, notification}),
    ),
  );
}
