import {parsePairingCode} from '../../../../core/integrations/pairingCodes';
import {isAccountDeleted} from '../../platform/deletionMarker';
import {readRecord} from '../../platform/records';
import {deleteChannelLink} from '../pairing/deleteChannelLink';
import {redeemPairingCode} from '../pairing/pairingCodes';
import {type BotChat, getChatRef, readChat, stageChatLink} from './botChats';
import {type BotContext, createBotTranslator} from './botContext';
import {sendReplyJob} from './outgoingMessages';
import {receiveAttachment} from './receiveAttachment';
import {receiveVCards} from './receiveContacts';
import {runOnce} from './runOnce';
import type {BotMessage, BotServices} from './types';
import {NO_OWNER_ID} from './webhookRoutes';

const STOP_COMMAND = /^\s*\/?stop\s*$/i;

// Each `receive…` function returns the text of the reply.

async function receiveFromUnpairedSender(
  services: BotServices,
  message: BotMessage,
): Promise<string> {
  const {firestore} = services;
  const {channel, senderId, content} = message;
  const code = content.type === 'text' && parsePairingCode(content.text);
  if (!code) {
    return createBotTranslator(message)('pairing.instructions');
  }
  const redemption = await redeemPairingCode(
    services,
    {channel, code, callerId: senderId},
    (transaction, ownerId) => stageChatLink(firestore, transaction, ownerId, message),
  );
  const user =
    redemption.status === 'redeemed'
      ? await readRecord(firestore, redemption.ownerId, 'users', redemption.ownerId)
      : undefined;
  return createBotTranslator(user ?? message)(`pairing.${redemption.status}`, {email: user?.email});
}

async function receiveText(
  {services, message, user, t}: BotContext,
  text: string,
): Promise<string> {
  if (STOP_COMMAND.test(text)) {
    await deleteChannelLink(services.firestore, user.id, message.channel);
    return t('pairing.unlinked');
  }
  // Someone else's pairing link must not redirect this chat's recordings to their account.
  return parsePairingCode(text) ? t('pairing.alreadyLinked', {email: user.email}) : t('help');
}

async function receiveFromPairedSender(
  services: BotServices,
  message: BotMessage,
  {ownerId, lastMessageAt}: BotChat,
): Promise<string> {
  const {firestore} = services;
  const {content, sentAt} = message;
  const user = await readRecord(firestore, ownerId, 'users', ownerId);
  const t = createBotTranslator(user);
  if (!user || (await isAccountDeleted(firestore, ownerId))) {
    return t('pairing.instructions');
  }
  if (sentAt > lastMessageAt) {
    await getChatRef(firestore, message).update({lastMessageAt: sentAt});
  }
  const context = {services, message, user, t};
  switch (content.type) {
    case 'text':
      return receiveText(context, content.text);
    case 'voice':
    case 'file':
      return receiveAttachment(context, content);
    case 'contacts':
      return receiveVCards(context, Buffer.from(content.vCards));
    default:
      return t('help');
  }
}

/** Keeps the link of a sender whose id has changed with their phone number. */
async function moveChatLink(
  {firestore}: BotServices,
  message: BotMessage,
  previousSenderId: string,
): Promise<void> {
  const chat = await readChat(firestore, {channel: message.channel, senderId: previousSenderId});
  if (chat) {
    await firestore.runTransaction(transaction =>
      stageChatLink(firestore, transaction, chat.ownerId, message),
    );
  }
}

export function handleMessage(services: BotServices, message: BotMessage): Promise<void> {
  const {channel, id, senderId, sentAt, content} = message;
  return runOnce(services, [channel, id], async () => {
    if (content.type === 'senderChange') {
      return moveChatLink(services, message, content.previousSenderId);
    }
    const chat = await readChat(services.firestore, message);
    const text = chat
      ? await receiveFromPairedSender(services, message, chat)
      : await receiveFromUnpairedSender(services, message);
    const recipient = {channel, senderId, lastMessageAt: sentAt};
    await services.jobQueue.enqueue(
      sendReplyJob,
      NO_OWNER_ID,
      {recipient, text},
      `${channel}:${id}`,
    );
  });
}
