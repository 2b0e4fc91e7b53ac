import {type Request, type RequestHandler, type Response, Router} from 'express';
import {isAllowedLink} from '../../../core/card/presentation';
import type {Card} from '../../../core/card/types';
import {formatVCard, VCARD_MIME_TYPE} from '../../../core/contacts/formatVCard';
import {DEFAULT_LANGUAGE, LANGUAGES} from '../../../core/i18n/languages';
import type {AccountServices} from '../account/services';
import {getOwnerId} from '../platform/authentication';
import type {FeatureModule, PlatformServices} from '../platform/featureModule';
import {assignSlug, findPublicCard, readPhotoDataUri} from './cardStore';
import {renderCardPage, renderPrivatePage} from './renderPage';

const PUBLIC_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

type CardServices = Pick<PlatformServices & AccountServices, 'firestore' | 'publicUrl'>;
type CardSender = (card: Card, response: Response) => Promise<void>;

function getViewerLanguage(request: Request): string {
  return request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;
}

export function createCardModule({firestore, publicUrl}: CardServices): FeatureModule {
  async function sendPage(card: Card, response: Response): Promise<void> {
    response.send(renderCardPage(card, getViewerLanguage(response.req)));
  }

  async function sendVCard(card: Card, response: Response): Promise<void> {
    const {bio, links, ...fields} = card.fields;
    const photoDataUri = await readPhotoDataUri(firestore, card);
    response
      .attachment('contact.vcf')
      .type(VCARD_MIME_TYPE)
      .send(formatVCard({...fields, note: bio, urls: links.filter(isAllowedLink), photoDataUri}));
  }

  async function sendPhoto(card: Card, response: Response): Promise<void> {
    const dataUri = await readPhotoDataUri(firestore, card);
    if (!dataUri) {
      response.sendStatus(404);
      return;
    }
    const [mimeType, base64] = dataUri.slice('data:'.length).split(';base64,');
    response.type(mimeType).send(Buffer.from(base64, 'base64'));
  }

  function servePublicCard(sendCard: CardSender): RequestHandler<{slug: string}> {
    return async (request, response) => {
      response.set(PUBLIC_HEADERS);
      const card = await findPublicCard(firestore, request.params.slug);
      if (card) {
        await sendCard(card, response);
      } else {
        response.status(404).send(renderPrivatePage(getViewerLanguage(request)));
      }
    };
  }

  return {
    publicRoutes: Router()
      .get('/c/:slug', servePublicCard(sendPage))
      .get('/c/:slug/contact.vcf', servePublicCard(sendVCard))
      .get('/c/:slug/photo', servePublicCard(sendPhoto)),
    ownerRoutes: Router().post('/card/slug', async (_request, response) => {
      await assignSlug(firestore, getOwnerId(response), publicUrl);
      response.json({});
    }),
  };
}
