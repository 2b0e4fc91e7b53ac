import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type {MessagingSender} from '../../notifications/messagingSender';
import {defineJob} from '../../platform/jobs';
import {type BotChat, listChats} from './botChats';
import {ProviderError} from './providerHttp';
import {runOnce} from './runOnce';
import type {BotServices} from './types';

type SendServices = Pick<BotServices, 'bots' | 'firestore' | 'getNow'>;
type Recipient = Omit<BotChat, 'ownerId'>;

/** A reply is a job of its own, so that retrying it does not handle the message again. */
export const sendReplyJob = defineJob<{recipient: Recipient; text: string}>('sendBotReply');

/** Rejects only when a retry can succeed. */
export async function sendText(
  {bots, getNow}: SendServices,
  {channel, senderId, lastMessageAt}: Recipient,
  text: string,
): Promise<void> {
  try {
    await bots[channel]?.sendText(senderId, text, getNow() - lastMessageAt);
  } catch (error) {
    if (!(error instanceof ProviderError && error.isPermanent)) {
      throw error;
    }
    logger.warn('The provider refused a bot message.', {channel, status: error.status});
  }
}

export function createMessagingSender(services: SendServices): MessagingSender {
  return {
    async send(ownerId, {id, title, body}) {
      await pMap(
        await listChats(services.firestore, ownerId),
        chat =>
          runOnce(services, [chat.channel, ownerId, id], () =>
            sendText(services, chat, `${title}\n${body}`.trim()),
          ),
        {stopOnError: false},
      );
    },
  };
}
