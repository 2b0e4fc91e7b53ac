import type {NotificationContent} from '../../../core/notifications/types';
import type {PlatformServices} from '../platform/featureModule';
import {readRecord} from '../platform/records';
import type {DeliveryMessage, DeliveryServices} from './deliveries';
import {sendNotificationEmail, sendVerificationEmail, sendWeeklyEmail} from './email/ownerEmails';
import type {MessagingSender} from './messagingSender';
import {listPushTokens} from './push/pushTokens';
import {addToInbox} from './sendNotification';
import type {NotificationServices} from './services';

export type ChannelServices = DeliveryServices &
  NotificationServices &
  Pick<PlatformServices, 'auth'> & {messagingSender: MessagingSender | null; publicUrl: string};

async function sendPush(
  {firestore, pushGateway}: ChannelServices,
  ownerId: string,
  notification: NotificationContent,
): Promise<void> {
  const tokens = await listPushTokens(firestore, ownerId);
  if (tokens.length > 0) {
    await pushGateway?.send(ownerId, {...notification, tokens});
  }
}

/** A channel that the deployment has no settings for sends nothing. */
async function sendOnChannel(
  services: ChannelServices,
  ownerId: string,
  message: DeliveryMessage,
): Promise<void> {
  if (message.channel === 'push') {
    return sendPush(services, ownerId, message.notification);
  }
  if (message.channel === 'messaging') {
    return services.messagingSender?.send(ownerId, message.notification);
  }
  const {firestore, mailer} = services;
  const user = await readRecord(firestore, ownerId, 'users', ownerId);
  if (!mailer || !user) {
    return;
  }
  switch (message.channel) {
    case 'email':
      return sendNotificationEmail({...services, mailer}, user, message.notification);
    case 'weeklyEmail':
      return sendWeeklyEmail({...services, mailer}, user);
    case 'verificationEmail':
      return sendVerificationEmail({...services, mailer}, user);
  }
}

/** A notification whose channel fails goes to the inbox, even when the in-app channel is off. */
export async function sendMessage(
  services: ChannelServices,
  ownerId: string,
  message: DeliveryMessage,
): Promise<void> {
  try {
    await sendOnChannel(services, ownerId, message);
  } catch (error) {
    if ('notification' in message) {
      await addToInbox(services, ownerId, message.notification);
    }
    throw error;
  }
}
