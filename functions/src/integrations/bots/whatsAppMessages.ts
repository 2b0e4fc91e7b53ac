import {formatVCard} from '../../../../core/contacts/formatVCard';
import {SECOND_MS} from '../../../../core/time/durations';
import type {BotMessage, MessageContent} from './types';

interface Media {
  id: string;
  mime_type?: string;
  filename?: string;
  caption?: string;
  voice?: boolean;
}

interface ContactCard {
  name?: {formatted_name?: string};
  phones?: {phone?: string; wa_id?: string}[];
  emails?: {email?: string}[];
  org?: {company?: string; title?: string};
  /** `YYYY-MM-DD` */
  birthday?: string;
}

interface Message {
  id: string;
  type: string;
  /** Seconds. */
  timestamp: string;
  /** The phone number, which a sender with a username can hide. */
  from?: string;
  from_user_id?: string;
  group_id?: string;
  text?: {body: string};
  audio?: Media;
  document?: Media;
  contacts?: ContactCard[];
  system?: {user_id?: string; previous_user_id?: string};
}

interface Change {
  metadata?: {phone_number_id: string};
  /** Describes the senders of `messages`. */
  contacts?: {wa_id?: string; user_id?: string; profile?: {name?: string}}[];
  messages?: Message[];
}

function formatCard({name, phones = [], emails = [], org, birthday = ''}: ContactCard): string {
  const [year, month, day] = birthday.split('-').map(Number);
  return formatVCard({
    name: name?.formatted_name ?? '',
    phones: phones.flatMap(({phone, wa_id: number}) =>
      number && !phone?.startsWith('+') ? `+${number}` : (phone ?? []),
    ),
    emails: emails.flatMap(({email}) => email ?? []),
    company: org?.company,
    title: org?.title,
    importantDates: month && day ? [{kind: 'birthday', label: null, year, month, day}] : [],
  });
}

function parseContent({text, audio, document, contacts, system}: Message): MessageContent {
  const media = audio ?? document;
  if (media) {
    const attachment = {
      id: media.id,
      name: media.filename ?? '',
      mimeType: media.mime_type ?? null,
    };
    return {type: media.voice ? 'voice' : 'file', attachment, caption: media.caption};
  }
  if (contacts) {
    return {type: 'contacts', vCards: contacts.map(formatCard).join('')};
  }
  if (system?.previous_user_id) {
    return {type: 'senderChange', previousSenderId: system.previous_user_id};
  }
  return text ? {type: 'text', text: text.body} : {type: 'unsupported'};
}

function parseChange({contacts: senders = [], messages = []}: Change): BotMessage[] {
  return messages.flatMap(message => {
    const senderId = message.system?.user_id ?? message.from_user_id ?? message.from;
    if (!senderId || message.group_id || message.type === 'reaction') {
      return [];
    }
    const sender = senders.find(({user_id: userId, wa_id: number}) =>
      [userId, number].includes(senderId),
    );
    return {
      channel: 'whatsapp',
      id: message.id,
      senderId,
      senderName: sender?.profile?.name ?? '',
      sentAt: Number(message.timestamp) * SECOND_MS,
      content: parseContent(message),
    };
  });
}

/** A business account's webhook also receives the messages to its other phone numbers. */
export function parseWhatsAppMessages(body: unknown, phoneNumberId: string): BotMessage[] {
  const {entry = []} = body as {entry?: {changes?: {value: Change}[]}[]};
  return entry
    .flatMap(({changes = []}) => changes)
    .filter(({value}) => value.metadata?.phone_number_id === phoneNumberId)
    .flatMap(({value}) => parseChange(value));
}
