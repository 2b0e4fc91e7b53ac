import {Router} from 'express';
import Joi from 'joi';
import type {Channel, PairingCode} from '../../../../core/integrations/types';
import {getOwnerId} from '../../platform/authentication';
import {validateInput, validateRecordId} from '../../platform/http';
import type {BotServices} from '../bots/types';
import {deleteChannelLink} from './deleteChannelLink';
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
    await deleteChannelLink(
      firestore,
      getOwnerId(response),
      validateRecordId(request.params.linkId),
    );
    response.json({});
  });

  return routes;
}
