import {Router} from 'express';
import type {User} from '../../../../core/account/types';
import {buildAppLink} from '../../../../core/navigation/links';
import type {NotificationContent} from '../../../../core/notifications/types';
import {HOUR_MS} from '../../../../core/time/durations';
import {getOwnerId} from '../../platform/authentication';
import type {PlatformServices} from '../../platform/featureModule';
import {type DeliveryServices, enqueueDelivery} from '../deliveries';
import {getRedirectUrl, getUnsubscribeUrl, type MailingList} from './emailLinks';
import {createEmailTranslator} from './emailTranslator';
import type {Mailer} from './mailer';
import type {EmailContent} from './renderEmail';
import {buildWeeklyEmail, readWeeklyPlan} from './weeklyEmail';

type AddressServices = DeliveryServices & Pick<PlatformServices, 'auth'>;
export type EmailServices = AddressServices & {mailer: Mailer; publicUrl: string};

class UnverifiedEmailError extends Error {
  readonly code = 'unverified_email';
}

/**
 * A mistyped address must not receive the owner's records. An unverified one gets a verification
 * request, and the rejection keeps the e-mail in the retry queue.
 */
async function sendToVerifiedAddress(
  services: EmailServices,
  user: User,
  list: MailingList,
  appLink: string,
  content: EmailContent,
): Promise<void> {
  const {auth, firestore, mailer, publicUrl} = services;
  const {email, emailVerified} = await auth.getUser(user.id);
  if (!email) {
    return;
  }
  if (!emailVerified) {
    await enqueueDelivery(services, user.id, email, {channel: 'verificationEmail'});
    throw new UnverifiedEmailError('emailVerified is false for the Auth user.');
  }
  const t = createEmailTranslator(user);
  await mailer.send(email, {
    ...content,
    action: {label: t('open'), url: getRedirectUrl(publicUrl, appLink)},
    unsubscribe: {
      label: t('unsubscribe'),
      url: await getUnsubscribeUrl(firestore, publicUrl, user.id, list),
    },
  });
}

export function sendNotificationEmail(
  services: EmailServices,
  user: User,
  {title, body, link}: NotificationContent,
): Promise<void> {
  return sendToVerifiedAddress(services, user, 'notifications', link, {
    language: user.language,
    subject: title,
    heading: title,
    introduction: body,
    footer: createEmailTranslator(user)('notificationFooter'),
  });
}

export async function sendWeeklyEmail(services: EmailServices, user: User): Promise<void> {
  if (!user.weeklyEmail) {
    return;
  }
  const plan = await readWeeklyPlan(services.firestore, user, services.getNow());
  const content = buildWeeklyEmail(user, plan, services.publicUrl);
  if (content) {
    await sendToVerifiedAddress(services, user, 'weekly', buildAppLink('feed'), content);
  }
}

export async function sendVerificationEmail(
  {auth, mailer}: EmailServices,
  user: User,
): Promise<void> {
  const {email, emailVerified} = await auth.getUser(user.id);
  if (!email || emailVerified) {
    return;
  }
  const t = createEmailTranslator(user);
  await mailer.send(email, {
    language: user.language,
    subject: t('confirmation.heading'),
    heading: t('confirmation.heading'),
    introduction: t('confirmation.introduction'),
    action: {label: t('confirmation.action'), url: await auth.generateEmailVerificationLink(email)},
    footer: t('confirmation.footer'),
  });
}

export function createVerificationRoutes(services: AddressServices): Router {
  const routes = Router();
  routes.get('/email-verification', async (_request, response) => {
    const {emailVerified} = await services.auth.getUser(getOwnerId(response));
    response.json({isVerified: emailVerified});
  });
  routes.post('/email-verification', async (_request, response) => {
    // The message id limits these e-mails to one an hour.
    const messageId = String(Math.floor(services.getNow() / HOUR_MS));
    await enqueueDelivery(services, getOwnerId(response), messageId, {
      channel: 'verificationEmail',
    });
    response.json({});
  });
  return routes;
}
