export interface ChannelLink {
  id: string;
  ownerId: string;
  channel: 'telegram' | 'whatsapp' | 'extension';
  externalId: string;
  pairedAt: number;
}
