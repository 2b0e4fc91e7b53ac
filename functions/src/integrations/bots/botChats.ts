import type {DocumentReference, Firestore, Transaction} from 'firebase-admin/firestore';
import {deriveId} from '../../../../core/records/ids';
import {buildDeleteWrite, buildSetWrite} from '../../../../core/records/writes';
import {getRecordRef, stageWrites} from '../../platform/records';
import type {ChatKey} from './types';

const BOT_CHATS = 'botChats';

/** Maps a paired sender to the owner. It exists exactly as long as the owner's `ChannelLink`. */
export interface BotChat extends ChatKey {
  ownerId: string;
  /** When the sender last wrote to the bot. */
  lastMessageAt: number;
}

export function getChatRef(
  firestore: Firestore,
  {channel, senderId}: ChatKey,
): DocumentReference<BotChat> {
  return firestore
    .collection(BOT_CHATS)
    .doc(deriveId(channel, senderId)) as DocumentReference<BotChat>;
}

export async function listChats(firestore: Firestore, ownerId: string): Promise<BotChat[]> {
  const snapshot = await firestore.collection(BOT_CHATS).where('ownerId', '==', ownerId).get();
  return snapshot.docs.map(document => document.data() as BotChat);
}

/** Links `chat`, and ends any earlier link that its sender or its owner has on that channel. */
export async function stageChatLink(
  firestore: Firestore,
  transaction: Transaction,
  chat: BotChat,
  label: string,
): Promise<void> {
  const {ownerId, channel, senderId, lastMessageAt} = chat;
  const previousChat = (await transaction.get(getChatRef(firestore, chat))).data();
  const previousLink = (
    await transaction.get(getRecordRef(firestore, ownerId, 'channelLinks', channel))
  ).data();

  if (previousChat && previousChat.ownerId !== ownerId) {
    await stageWrites(firestore, transaction, previousChat.ownerId, [
      buildDeleteWrite('channelLinks', channel),
    ]);
  }
  if (previousLink && previousLink.externalId !== senderId) {
    transaction.delete(getChatRef(firestore, {channel, senderId: previousLink.externalId}));
  }
  await stageWrites(firestore, transaction, ownerId, [
    buildSetWrite('channelLinks', {
      id: channel,
      ownerId,
      channel,
      externalId: senderId,
      label,
      pairedAt: lastMessageAt,
    }),
  ]);
  transaction.set(getChatRef(firestore, chat), chat);
}
