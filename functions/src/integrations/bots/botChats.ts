import type {DocumentReference, Firestore, Transaction} from 'firebase-admin/firestore';
import {deriveId} from '../../../../core/records/ids';
import {buildSetWrite} from '../../../../core/records/writes';
import {getRecordRef, stageWrites} from '../../platform/records';
import type {BotMessage, ChatKey} from './types';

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

export async function readChat(firestore: Firestore, key: ChatKey): Promise<BotChat | undefined> {
  return (await getChatRef(firestore, key).get()).data();
}

export async function listChats(firestore: Firestore, ownerId: string): Promise<BotChat[]> {
  const snapshot = await firestore.collection(BOT_CHATS).where('ownerId', '==', ownerId).get();
  return snapshot.docs.map(document => document.data() as BotChat);
}

/** Links the unpaired sender of `message`, in place of the owner's previous chat on its channel. */
export async function stageChatLink(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
  message: BotMessage,
): Promise<void> {
  const {channel, senderId, senderName, sentAt} = message;
  const previousLink = (
    await transaction.get(getRecordRef(firestore, ownerId, 'channelLinks', channel))
  ).data();
  await stageWrites(firestore, transaction, ownerId, [
    buildSetWrite('channelLinks', {
      id: channel,
      ownerId,
      channel,
      externalId: senderId,
      label: senderName,
      pairedAt: sentAt,
    }),
  ]);
  if (previousLink) {
    transaction.delete(getChatRef(firestore, {channel, senderId: previousLink.externalId}));
  }
  transaction.create(getChatRef(firestore, message), {
    ownerId,
    channel,
    senderId,
    lastMessageAt: sentAt,
  });
}
