import type {Request, RequestHandler, Response} from 'express';
import type {Auth, DecodedIdToken} from 'firebase-admin/auth';
import type {PlatformServices} from './featureModule';
import {HttpError} from './http';

export async function verifyBearerToken(auth: Auth, request: Request): Promise<DecodedIdToken> {
  const idToken = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1];
  if (!idToken) {
    throw new HttpError(401, 'unauthenticated', 'The Authorization header has no Bearer token.');
  }
  return auth.verifyIdToken(idToken).catch(() => {
    throw new HttpError(401, 'unauthenticated', 'The ID token is invalid or has expired.');
  });
}

export function requireOwner({auth}: Pick<PlatformServices, 'auth'>): RequestHandler {
  return async (request, response, next) => {
    response.locals.token = await verifyBearerToken(auth, request);
    next();
  };
}

/** Returns the uid that `requireOwner` verified. No route takes an owner id from its input. */
export function getOwnerId(response: Response): string {
  return (response.locals.token as DecodedIdToken).uid;
}
