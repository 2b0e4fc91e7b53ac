import {createHmac} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '../../../../core/time/durations';
import {limitTextLength} from '../limitTextLength';
import {createProviderClient, downloadFile, isSameSecret, ProviderError} from './providerHttp';
import type {BotAdapter} from './types';
import {parseWhatsAppMessages} from './whatsAppMessages';

/** Ends early, because WhatsApp can accept a text just after the 24 hours and then drop it. */
const FREE_FORM_WINDOW_MS = DAY_MS - 15 * MINUTE_MS;
const WINDOW_CLOSED_CODE = '131047';
const MAX_TEXT_LENGTH = 4096;
/** A template's body, with its parameter, holds 1,024 characters. */
const MAX_PARAMETER_LENGTH = 800;
const MAX_ATTACHMENT_BYTE_COUNT = 100 * 1024 * 1024;

export interface WhatsAppSettings {
  apiUrl: string;
  accessToken: string;
  appSecret: string;
  verifyToken: string;
  phoneNumber: string;
  phoneNumberId: string;
  /** An approved template whose body has one parameter. */
  templateName: string;
  templateLanguage: string;
}

export function createWhatsAppAdapter(settings: WhatsAppSettings): BotAdapter {
  const client = createProviderClient({
    baseURL: settings.apiUrl,
    headers: {Authorization: `Bearer ${settings.accessToken}`},
  });

  async function sendMessage(senderId: string, content: object): Promise<void> {
    const address = /^\d+$/.test(senderId) ? {to: senderId} : {recipient: senderId};
    await client.post(`/${settings.phoneNumberId}/messages`, {
      messaging_product: 'whatsapp',
      ...address,
      ...content,
    });
  }

  function sendTemplate(senderId: string, text: string): Promise<void> {
    // A parameter must not contain line breaks, tabs or runs of spaces.
    const line = text.replace(/\n+/g, ' · ').replace(/\s+/g, ' ');
    const parameters = [{type: 'text', text: limitTextLength(line, MAX_PARAMETER_LENGTH)}];
    return sendMessage(senderId, {
      type: 'template',
      template: {
        name: settings.templateName,
        language: {code: settings.templateLanguage},
        components: [{type: 'body', parameters}],
      },
    });
  }

  return {
    maxAttachmentByteCount: MAX_ATTACHMENT_BYTE_COUNT,
    parseMessages: body => parseWhatsAppMessages(body, settings.phoneNumberId),
    buildPairingUrl: code =>
      `https://wa.me/${settings.phoneNumber.replace(/\D/g, '')}?text=${code}`,
    isAuthentic(request, rawBody) {
      const signature = createHmac('sha256', settings.appSecret).update(rawBody).digest('hex');
      return isSameSecret(request.get('X-Hub-Signature-256'), `sha256=${signature}`);
    },
    verifyHandshake({query}) {
      const isValid =
        query['hub.mode'] === 'subscribe' &&
        isSameSecret(query['hub.verify_token'], settings.verifyToken);
      return isValid ? String(query['hub.challenge']) : undefined;
    },
    async downloadAttachment(attachmentId) {
      const {data: media} = await client.get<{url: string; file_size: number | string}>(
        `/${encodeURIComponent(attachmentId)}`,
      );
      if (Number(media.file_size) > MAX_ATTACHMENT_BYTE_COUNT) {
        return null;
      }
      return downloadFile(client, media.url, Number(media.file_size));
    },
    async sendText(senderId, text, idleMs) {
      if (idleMs >= FREE_FORM_WINDOW_MS) {
        return sendTemplate(senderId, text);
      }
      try {
        await sendMessage(senderId, {
          type: 'text',
          text: {body: limitTextLength(text, MAX_TEXT_LENGTH)},
        });
      } catch (error) {
        if (error instanceof ProviderError && error.reason === WINDOW_CLOSED_CODE) {
          return sendTemplate(senderId, text);
        }
        throw error;
      }
    },
  };
}
