import {Router} from 'express';
import Joi from 'joi';
import {AUTHORIZATION_LINK} from '../../../core/providers/authorizationLink';
import {CONNECTION_PURPOSES, PROVIDERS} from '../../../core/providers/types';
import {getOwnerId} from '../platform/authentication';
import type {FeatureModule} from '../platform/featureModule';
import {validateInput} from '../platform/http';
import {
  type AuthorizationRequest,
  type AuthorizationResponse,
  completeAuthorization,
  startAuthorization,
} from './authorization';
import type {ConnectionServices} from './connections';

const requestSchema = Joi.object<AuthorizationRequest>({
  provider: Joi.valid(...PROVIDERS).required(),
  purpose: Joi.valid(...CONNECTION_PURPOSES).required(),
});
const responseSchema = Joi.object<AuthorizationResponse>({
  state: Joi.string().required(),
  code: Joi.string().required(),
});
const callbackSchema = Joi.object<Record<string, string>>({
  state: Joi.string(),
  code: Joi.string(),
  error: Joi.string(),
}).options({stripUnknown: true});

export function createProvidersModule(
  services: ConnectionServices,
): FeatureModule & {ownerRoutes: Router} {
  const ownerRoutes = Router();
  const publicRoutes = Router();

  ownerRoutes.post('/providers/authorizations', async (request, response) => {
    const input = validateInput(requestSchema, request.body);
    response.json({url: await startAuthorization(services, getOwnerId(response), input)});
  });

  // The app redeems the code with the owner's ID token. If this route did, whoever followed
  // a forwarded consent URL would connect their account to the sender's.
  publicRoutes.get('/providers/callback', (request, response) => {
    const query = new URLSearchParams(validateInput(callbackSchema, request.query));
    response.set('Cache-Control', 'no-store').redirect(`${AUTHORIZATION_LINK}?${query}`);
  });

  ownerRoutes.post('/providers/connections', async (request, response) => {
    const input = validateInput(responseSchema, request.body);
    response.json(await completeAuthorization(services, getOwnerId(response), input));
  });

  return {
    ownerRoutes,
    publicRoutes,
    capabilities: PROVIDERS.filter(provider => services.oauthClients[provider]),
  };
}
