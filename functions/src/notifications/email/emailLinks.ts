import {type Request, type Response, Router} from 'express';
import type {Firestore} from 'firebase-admin/firestore';
import Joi from 'joi';
import type {User} from '../../../../core/account/types';
import {DEFAULT_LANGUAGE} from '../../../../core/i18n/languages';
import {LINK_PREFIX} from '../../../../core/navigation/links';
import {NOTIFICATION_KINDS} from '../../../../core/notifications/types';
import {buildSubscriptionWrite} from '../../../../core/notifications/userFields';
import {buildUpdateWrite, type Write} from '../../../../core/records/writes';
import {validateInput} from '../../platform/http';
import {commitWrites, readRecord} from '../../platform/records';
import {generateToken, tokenSchema} from '../tokens';
import {createEmailTranslator} from './emailTranslator';
import {type EmailContent, renderEmailHtml} from './renderEmail';

const UNSUBSCRIBE_TOKENS = 'unsubscribeTokens';

export type MailingList = 'weekly' | 'notifications';

const listSchema = Joi.string<MailingList>().valid('weekly', 'notifications').label('list');
const appPathSchema = Joi.string()
  .pattern(/^[\w/?=-]{1,300}$/)
  .label('path');

/** Mail clients remove `afterword://` links, so an e-mail links to a redirect. */
export function getRedirectUrl(publicUrl: string, appLink: string): string {
  return `${publicUrl}/open?path=${encodeURIComponent(appLink.slice(LINK_PREFIX.length))}`;
}

export async function getUnsubscribeUrl(
  firestore: Firestore,
  publicUrl: string,
  ownerId: string,
  list: MailingList,
): Promise<string> {
  const tokens = firestore.collection(UNSUBSCRIBE_TOKENS);
  const snapshot = await tokens.where('ownerId', '==', ownerId).limit(1).get();
  const token = snapshot.empty ? generateToken() : snapshot.docs[0].id;
  if (snapshot.empty) {
    await tokens.doc(token).set({ownerId});
  }
  return `${publicUrl}/unsubscribe/${list}/${token}`;
}

async function findSubscriber(firestore: Firestore, token: unknown): Promise<User | undefined> {
  const {value, error} = tokenSchema.validate(token);
  if (error) {
    return undefined;
  }
  const ownerId = (await firestore.collection(UNSUBSCRIBE_TOKENS).doc(value).get()).get('ownerId');
  return ownerId && readRecord(firestore, ownerId, 'users', ownerId);
}

function buildUnsubscribeWrites(userId: string, list: MailingList): Write[] {
  return list === 'weekly'
    ? [buildUpdateWrite('users', userId, {weeklyEmail: false})]
    : NOTIFICATION_KINDS.map(kind => buildSubscriptionWrite(userId, kind, 'email', false));
}

export function createEmailLinkRoutes(firestore: Firestore): Router {
  // Mail scanners follow links, so GET only asks. POST is the one-click request of RFC 8058.
  async function handleUnsubscribe(request: Request, response: Response): Promise<void> {
    const list = validateInput(listSchema, request.params.list);
    const user = await findSubscriber(firestore, request.params.token);
    const t = createEmailTranslator(user);

    function renderPage(heading: string, action?: EmailContent['action']): string {
      const language = user?.language ?? DEFAULT_LANGUAGE;
      return renderEmailHtml({
        language,
        subject: heading,
        heading,
        introduction: t('unsubscribePage.hint'),
        action,
      });
    }

    if (!user) {
      response.status(404).send(renderPage(t('unsubscribePage.invalid')));
    } else if (request.method === 'POST') {
      await commitWrites(firestore, user.id, buildUnsubscribeWrites(user.id, list));
      response.send(renderPage(t('unsubscribePage.done')));
    } else {
      const action = {label: t('unsubscribe'), url: `./${request.params.token}`, isSubmit: true};
      response.send(renderPage(t(`unsubscribePage.${list}`), action));
    }
  }

  const routes = Router();
  routes.route('/unsubscribe/:list/:token').get(handleUnsubscribe).post(handleUnsubscribe);
  routes.get('/open', (request, response) => {
    response.redirect(LINK_PREFIX + validateInput(appPathSchema, request.query.path));
  });
  return routes;
}
