import type {ProfileDimensions} from '../contacts/types';

export const BOT_CHANNELS = ['telegram', 'whatsapp'] as const;
export type BotChannel = (typeof BOT_CHANNELS)[number];
export type Channel = BotChannel | 'extension';

export interface ChannelLink {
  /** A bot's link has its channel as the id. Each paired browser has a link with a random id. */
  id: string;
  ownerId: string;
  channel: Channel;
  externalId: string;
  /** The sender's display name, or the browser's name. */
  label: string;
  pairedAt: number;
}

export interface PairingCode {
  code: string;
  /** Opens the bot with `code` filled in. Null for the extension. */
  botUrl: string | null;
}

/** What the extension read from one profile page. */
export interface ProfileCapture {
  profileUrl: string;
  name: string;
  photoDataUri: string | null;
  dimensions: Partial<ProfileDimensions>;
}

/** Holds no stored field, because the extension may read nothing. */
export interface CaptureResult {
  isNewContact: boolean;
  hasRoleChanged: boolean;
}
