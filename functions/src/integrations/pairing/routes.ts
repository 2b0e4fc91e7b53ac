import {Router} from 'express';
import Joi from 'joi';
import type {Channel, PairingCode} from '../../../../core/integrations/types';
import {buildDeleteWrite} from '../../../../core/records/writes';
import {getOwnerId} from '../../platform/authentication';
import {validateInput, validateRecordId} from '../../platform/http';
import {getRecordRef, stageWrites} from '../../platform/records';
import {getChatRef} from '../bots/botChats';
import type {BotServices} from '../bots/types';
import {createPairingCode} from './pairingCodes';

export function createPairingRoutes(services: BotServices): Router {
  const {firestore, bots} = services;
  const routes = Router();
  const codeRequestSchema = Joi.object<{channel: Channel}>({
    channel: Joi.valid('extension', ...Object.keys(bots)).required(),
  });

  routes.post('/pairing-codes', async (request, response) => {
    const {channel} = validateInput(codeRequestSchema, request.body);
    const code = await createPairingCode(services, getOwnerId(response), channel);
    const bot = channel === 'extension' ? undefined : bots[channel];
    response.json({code, botUrl: bot?.buildPairingUrl(code) ?? null} satisfies PairingCode);
  });

  routes.delete('/channel-links/:linkId', async (request, response) => {
    const ownerId = getOwnerId(response);
    const linkId = validateRecordId(request.params.linkId);
    await firestore.runTransaction(async transaction => {
      const link = (
        await transaction.get(getRecordRef(firestore, ownerId, 'channelLinks', linkId))
      ).data();
      if (!link) {
        return;
      }
      await stageWrites(firestore, transaction, ownerId, [
        buildDeleteWrite('channelLinks', linkId),
      ]);
      if (link.channel !== 'extension') {
        transaction.delete(
          getChatRef(firestore, {channel: link.channel, senderId: link.externalId}),
        );
      }
    });
    response.json({});
  });

  return routes;
}
