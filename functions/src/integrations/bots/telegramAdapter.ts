import type {ApiSuccess, Contact, File, Message, Update} from '@grammyjs/types';
import {formatVCard} from '../../../../core/contacts/formatVCard';
import {SECOND_MS} from '../../../../core/time/durations';
import {limitTextLength} from '../limitTextLength';
import {createProviderClient, downloadFile, isSameSecret, ProviderError} from './providerHttp';
import type {BotAdapter, BotMessage, MessageContent} from './types';

const MAX_TEXT_LENGTH = 4096;

export interface TelegramSettings {
  apiUrl: string;
  botToken: string;
  botUsername: string;
  webhookSecret: string;
}

function joinName(person: {first_name: string; last_name?: string}): string {
  return `${person.first_name} ${person.last_name ?? ''}`.trim();
}

function formatContact(contact: Contact): string {
  const {phone_number: number, user_id: userId, vcard = ''} = contact;
  // The number of a Telegram user is international, but can lack its plus sign.
  const phone = userId && /^[1-9]\d+$/.test(number) ? `+${number}` : number;
  // `vcard` holds further fields, and need not repeat the name and the number.
  const furtherLines = vcard.replace(/^(BEGIN:VCARD|END:VCARD|VERSION:.*)/gim, '').trim();
  return formatVCard({name: joinName(contact), phones: [phone]}).replace(
    /^END:VCARD/m,
    endLine => `${furtherLines}\r\n${endLine}`,
  );
}

function parseContent({text, voice, audio, document, contact, caption}: Message): MessageContent {
  const file = voice ?? audio ?? document;
  if (file) {
    const name = (audio ?? document)?.file_name ?? '';
    const attachment = {id: file.file_id, name, mimeType: file.mime_type ?? null};
    return {type: voice ? 'voice' : 'file', attachment, caption};
  }
  if (contact) {
    return {type: 'contacts', vCards: formatContact(contact)};
  }
  return text === undefined
    ? {type: 'unsupported'}
    : {type: 'text', text: text.replace(/^\/start\s+/, '')};
}

function parseMessages(body: unknown): BotMessage[] {
  const {message} = body as Update;
  if (message?.chat.type !== 'private') {
    return [];
  }
  const {chat, date, forward_origin: origin} = message;
  return [
    {
      channel: 'telegram',
      // Unlike `update_id`, whose numbering restarts after an idle week, this is never reused.
      id: `${chat.id}:${message.message_id}`,
      senderId: String(chat.id),
      senderName: chat.username ? `@${chat.username}` : joinName(chat),
      language: message.from?.language_code,
      sentAt: date * SECOND_MS,
      originallySentAt: origin && origin.date * SECOND_MS,
      content: parseContent(message),
    },
  ];
}

export function createTelegramAdapter({
  apiUrl,
  botToken,
  botUsername,
  webhookSecret,
}: TelegramSettings): BotAdapter {
  const client = createProviderClient({baseURL: apiUrl});
  return {
    maxAttachmentByteCount: 20 * 1024 * 1024,
    parseMessages,
    buildPairingUrl: code => `https://t.me/${botUsername}?start=${code}`,
    isAuthentic: request =>
      isSameSecret(request.get('X-Telegram-Bot-Api-Secret-Token'), webhookSecret),
    async downloadAttachment(attachmentId) {
      try {
        const {data} = await client.post<Partial<ApiSuccess<File>>>(`/bot${botToken}/getFile`, {
          file_id: attachmentId,
        });
        const {file_path: path, file_size: byteCount} = data.result ?? {};
        return await downloadFile(client, path && `/file/bot${botToken}/${path}`, byteCount);
      } catch (error) {
        if (error instanceof ProviderError && error.reason.includes('file is too big')) {
          return null;
        }
        throw error;
      }
    },
    async sendText(senderId, text) {
      await client.post(`/bot${botToken}/sendMessage`, {
        chat_id: senderId,
        text: limitTextLength(text, MAX_TEXT_LENGTH),
        link_preview_options: {is_disabled: true},
      });
    },
  };
}
