import path from 'node:path';
import {type Request, type Response, Router} from 'express';
import Joi from 'joi';
import {getChunkCount} from '../../../core/files/chunks';
import {AUTO_LANGUAGE, SPOKEN_LANGUAGES} from '../../../core/interactions/languages';
import {chunkIndexSchema} from '../files/module';
import {requireVerifiedFile} from '../files/uploads';
import {getOwnerId} from '../platform/authentication';
import type {PlatformServices} from '../platform/featureModule';
import {HttpError, validateInput, validateRecordId} from '../platform/http';
import {type InteractionKey, readInteraction} from './interactionRefs';
import {
  reprocessInteraction,
  requireInteraction,
  retryInteraction,
  submitAudio,
} from './pipeline/startPipeline';

const languageSchema = Joi.string().valid(AUTO_LANGUAGE, ...SPOKEN_LANGUAGES.map(({code}) => code));
const reprocessSchema = Joi.object<{language?: string}>({language: languageSchema});

function getInteractionKey(request: Request, response: Response): InteractionKey {
  return {
    ownerId: getOwnerId(response),
    interactionId: validateRecordId(request.params.interactionId),
  };
}

export function createInteractionRoutes(services: Omit<PlatformServices, 'auth'>): Router {
  const {firestore, fileStore} = services;
  const routes = Router();

  routes.post('/interactions/:interactionId/submit', async (request, response) => {
    await submitAudio(services, getInteractionKey(request, response));
    response.json({});
  });

  routes.post('/interactions/:interactionId/retry', async (request, response) => {
    await retryInteraction(services, getInteractionKey(request, response));
    response.json({});
  });

  routes.post('/interactions/:interactionId/reprocess', async (request, response) => {
    const {language} = validateInput(reprocessSchema, request.body);
    await reprocessInteraction(services, getInteractionKey(request, response), language);
    response.json({});
  });

  routes.get('/interactions/:interactionId/audio/:chunkIndex', async (request, response) => {
    const key = getInteractionKey(request, response);
    const chunkIndex = validateInput(chunkIndexSchema, request.params.chunkIndex);
    const {audioKey} = requireInteraction(await readInteraction(firestore, key), key);
    if (!audioKey) {
      throw new HttpError(404, 'not_found', `Interaction ${key.interactionId} has no audioKey.`);
    }
    const fileKey = {ownerId: key.ownerId, fileId: path.parse(audioKey).name};
    const file = await requireVerifiedFile(fileStore, fileKey);
    const bytes = await fileStore.readChunk(fileKey, chunkIndex);
    if (!bytes) {
      throw new HttpError(404, 'not_found', `The audio has no chunk at index ${chunkIndex}.`);
    }
    response.set('Cache-Control', 'no-store');
    response.json({chunkCount: getChunkCount(file.byteCount), base64: bytes.toString('base64')});
  });

  return routes;
}
