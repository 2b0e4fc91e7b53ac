import type {Request, RequestHandler, Response} from 'express';
import type {Auth, DecodedIdToken} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import {SECOND_MS} from '../../../core/time/durations';
import {assertAccountActive, getDeletionMarkerRef} from './deletionMarker';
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

export function requireOwner(auth: Auth): RequestHandler {
  return async (request, response, next) => {
    const token = await verifyBearerToken(auth, request);
    // The browser extension signs in with its own uid and an `ownerId` claim.
    if ('ownerId' in token) {
      throw new HttpError(
        403,
        'forbidden',
        'A token with an ownerId claim cannot call this route.',
      );
    }
    response.locals.token = token;
    next();
  };
}

export function requireActiveAccount(firestore: Firestore): RequestHandler {
  return async (_request, response, next) => {
    assertAccountActive(await getDeletionMarkerRef(firestore, getOwnerId(response)).get());
    next();
  };
}

/** Returns the uid that `requireOwner` verified. No route takes an owner id from its input. */
export function getOwnerId(response: Response): string {
  return (response.locals.token as DecodedIdToken).uid;
}

/** Returns when the caller last presented a credential. Refreshing the ID token does not change it. */
export function getAuthenticatedAt(response: Response): number {
  return (response.locals.token as DecodedIdToken).auth_time * SECOND_MS;
}
