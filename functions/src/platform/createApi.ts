import cors from 'cors';
import express, {type Express} from 'express';
import {getOwnerId, requireActiveAccount, requireOwner} from './authentication';
import type {FeatureModule, PlatformServices} from './featureModule';
import {HttpError, sendErrorResponse} from './http';
import {enforceLimits, getCallerAddress, OWNER_LIMITS, PUBLIC_LIMITS} from './requestLimits';

export function createApi(services: PlatformServices, modules: FeatureModule[]): Express {
  const api = express();
  api.disable('x-powered-by');
  // Callers authenticate with a header and never with a cookie, so any origin is safe.
  api.use(cors({maxAge: 3600}));
  api.use(
    enforceLimits(PUBLIC_LIMITS, getCallerAddress),
    ...modules.flatMap(module => module.publicRoutes ?? []),
  );
  api.use(
    requireOwner(services.auth),
    enforceLimits(OWNER_LIMITS, (_request, response) => getOwnerId(response)),
    requireActiveAccount(services.firestore),
    ...modules.flatMap(module => module.ownerRoutes ?? []),
  );
  api.get('/capabilities', (_request, response) => {
    response.json({capabilities: modules.flatMap(module => module.capabilities ?? [])});
  });
  api.use(() => {
    throw new HttpError(404, 'unknown_route', 'No route matches the method and path.');
  });
  api.use(sendErrorResponse);
  return api;
}
