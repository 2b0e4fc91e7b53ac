import {type Request, Router} from 'express';
import {BOT_CHANNELS} from '../../../../core/integrations/types';
import {HttpError} from '../../platform/http';
import {defineJob} from '../../platform/jobs';
import {getRawBody} from '../../platform/requestLimits';
import {parseWebhookBody} from './parseWebhookBody';
import type {BotAdapter, BotMessage, BotServices} from './types';

/** The `ownerId` of a job for a sender, who may be paired with no owner. */
export const NO_OWNER_ID = 'none';

export const handleBotMessageJob = defineJob<BotMessage>('handleBotMessage');

export function createWebhookRoutes({
  bots,
  jobQueue,
}: Pick<BotServices, 'bots' | 'jobQueue'>): Router {
  const routes = Router();

  function requireBot(request: Request): BotAdapter {
    const channel = BOT_CHANNELS.find(name => name === request.params.channel);
    const bot = channel && bots[channel];
    if (!bot) {
      throw new HttpError(404, 'unknown_route', 'No bot is configured for this channel.');
    }
    return bot;
  }

  routes.get('/webhooks/:channel', (request, response) => {
    const challenge = requireBot(request).verifyHandshake?.(request);
    if (challenge === undefined) {
      throw new HttpError(403, 'invalid_handshake', 'The mode or the verify token is wrong.');
    }
    response.type('text/plain').send(challenge);
  });

  routes.post('/webhooks/:channel', async (request, response) => {
    const bot = requireBot(request);
    const rawBody = getRawBody(request);
    if (!rawBody || !bot.isAuthentic(request, rawBody)) {
      throw new HttpError(401, 'unauthenticated', 'The secret or the signature is wrong.');
    }
    for (const message of parseWebhookBody(bot, request.body)) {
      await jobQueue.enqueue(
        handleBotMessageJob,
        NO_OWNER_ID,
        message,
        `${message.channel}:${message.id}`,
      );
    }
    response.json({});
  });

  return routes;
}
