import {createHmac} from 'node:crypto';
import type {Response} from 'express';
import {DAY_MS} from '../../../core/time/durations';
import {type FakeInput, FakeProvider, type FakeProviderOptions} from './fakeProvider';
import {BOT_SETTINGS} from './settings';

/** Senders have a username and no visible phone number, which is the harder case for the bot. */
const USER_ID_PREFIX = 'GB.';

function sendError(response: Response, code: number, status: number = 400): void {
  response.status(status).json({error: {type: 'OAuthException', code}});
}

export class FakeWhatsApp extends FakeProvider {
  private readonly lastMessageTimes = new Map<string, number>();

  constructor(options: FakeProviderOptions) {
    super(options);

    this.routes.use((request, response, next) =>
      request.get('Authorization') === `Bearer ${BOT_SETTINGS.WHATSAPP_ACCESS_TOKEN}`
        ? next()
        : sendError(response, 190, 401),
    );

    this.routes.get('/:mediaId', (request, response) => {
      const file = this.files.get(request.params.mediaId);
      if (file) {
        const url = `http://${request.host}${request.baseUrl}/media/${request.params.mediaId}`;
        response.json({url, file_size: file.byteCount});
      } else {
        sendError(response, 100);
      }
    });

    this.routes.get('/media/:mediaId', ({params}, response) => {
      response.send(this.files.get(params.mediaId)?.bytes);
    });

    this.routes.post(`/${BOT_SETTINGS.WHATSAPP_PHONE_NUMBER_ID}/messages`, ({body}, response) => {
      const senderId: string = body.recipient?.slice(USER_ID_PREFIX.length) ?? '';
      const isTemplate = body.type === 'template';
      const text: string = isTemplate
        ? body.template.components[0].parameters[0].text
        : body.text.body;
      const idleMs = options.getNow() - (this.lastMessageTimes.get(senderId) ?? 0);
      if (this.isRateLimited) {
        sendError(response, 130429);
      } else if (!senderId || this.blockedSenderIds.has(senderId)) {
        sendError(response, 131026);
      } else if (isTemplate ? /[\n\t]| {5}/.test(text) : text.length > 4096) {
        sendError(response, 100);
      } else if (!isTemplate && idleMs > DAY_MS) {
        sendError(response, 131047);
      } else {
        this.addLine(senderId, {author: 'bot', text, isTemplate});
        response.json({messages: [{id: `wamid.${this.generateId()}`}]});
      }
    });
  }

  override buildUpdate(senderId: string, input: FakeInput): object {
    const now = this.options.getNow();
    const userId = USER_ID_PREFIX + senderId;
    this.lastMessageTimes.set(senderId, now);
    const value = {
      messaging_product: 'whatsapp',
      metadata: {phone_number_id: BOT_SETTINGS.WHATSAPP_PHONE_NUMBER_ID},
      contacts: [{user_id: userId, profile: {name: 'Alex Rossi'}}],
      messages: [
        {
          id: `wamid.${this.generateId()}`,
          from_user_id: userId,
          timestamp: String(Math.floor(now / 1000)),
          ...this.buildContent(input),
        },
      ],
    };
    return {object: 'whatsapp_business_account', entry: [{changes: [{field: 'messages', value}]}]};
  }

  protected override buildWebhookHeaders(body: string): Record<string, string> {
    const signature = createHmac('sha256', BOT_SETTINGS.WHATSAPP_APP_SECRET)
      .update(body)
      .digest('hex');
    return {'X-Hub-Signature-256': `sha256=${signature}`};
  }

  private buildContent(input: FakeInput): object {
    if (input.type === 'text') {
      return {type: 'text', text: {body: input.text}};
    }
    if (input.type === 'contact') {
      return {
        type: 'contacts',
        contacts: [{name: {formatted_name: input.name}, phones: [{phone: input.phone}]}],
      };
    }
    const media = {id: this.storeFile(input.file), mime_type: input.file.mimeType};
    return input.type === 'voice'
      ? {type: 'audio', audio: {...media, voice: true}}
      : {type: 'document', document: {...media, filename: input.file.name}};
  }
}
