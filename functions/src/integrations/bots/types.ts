import type {Request} from 'express';
import type {BotChannel} from '../../../../core/integrations/types';
import type {PlatformServices} from '../../platform/featureModule';

export interface ChatKey {
  channel: BotChannel;
  senderId: string;
}

/** A file on the provider's servers. */
export interface Attachment {
  id: string;
  name: string;
  mimeType: string | null;
}

export interface AttachmentContent {
  type: 'voice' | 'file';
  attachment: Attachment;
  caption?: string;
}

export type MessageContent =
  | {type: 'text'; text: string}
  | AttachmentContent
  | {type: 'contacts'; vCards: string}
  | {type: 'senderChange'; previousSenderId: string}
  | {type: 'unsupported'};

export interface BotMessage extends ChatKey {
  /** Unique within the channel, and the same in a redelivery. */
  id: string;
  senderName: string;
  /** The BCP 47 tag of the sender's messaging app, where the provider tells. */
  language?: string;
  sentAt: number;
  /** When a forwarded message was first sent, where the provider tells. */
  originallySentAt?: number;
  content: MessageContent;
}

/** One messaging provider's protocol. */
export interface BotAdapter {
  /** The largest attachment that the provider lets a bot download. */
  maxAttachmentByteCount: number;
  buildPairingUrl(code: string): string;
  isAuthentic(request: Request, rawBody: Buffer): boolean;
  /** Returns the response to a valid subscription handshake. */
  verifyHandshake?(request: Request): string | undefined;
  /** Returns the messages of private chats in a webhook's JSON body. */
  parseMessages(body: unknown): BotMessage[];
  /** Resolves to null when the attachment is larger than `maxAttachmentByteCount`. */
  downloadAttachment(attachmentId: string): Promise<Buffer | null>;
  /** `idleMs` is the time since the sender last wrote. Rejects with a `ProviderError`. */
  sendText(senderId: string, text: string, idleMs: number): Promise<void>;
}

/** The bots that the deployment has settings for. */
export type Bots = Partial<Record<BotChannel, BotAdapter>>;

export type BotServices = Omit<PlatformServices, 'auth'> & {bots: Bots};
