import {Router} from 'express';
import type {Firestore} from 'firebase-admin/firestore';
import Joi from 'joi';
import {DAY_MS} from '../../../../core/time/durations';
import {getOwnerId} from '../../platform/authentication';
import type {PlatformServices} from '../../platform/featureModule';
import {validateInput} from '../../platform/http';
import {defineJob} from '../../platform/jobs';
import {generateToken, tokenSchema} from '../tokens';

/** A top-level collection keyed by token, so a token has one owner. */
const PUSH_TOKENS = 'pushTokens';
/** The app registers its token at each launch. Firestore's TTL policy deletes an unused one. */
const TOKEN_LIFETIME_MS = 90 * DAY_MS;

export const registerPushTokenJob = defineJob<{token: string}>('registerPushToken');

const registrationSchema = Joi.object<{token: string}>({token: tokenSchema.default(generateToken)});
const revocationSchema = Joi.object<{token: string}>({token: tokenSchema.required()});

export async function listPushTokens(firestore: Firestore, ownerId: string): Promise<string[]> {
  const snapshot = await firestore.collection(PUSH_TOKENS).where('ownerId', '==', ownerId).get();
  return snapshot.docs.map(({id}) => id);
}

export function createPushTokenRoutes({
  firestore,
  jobQueue,
  getNow,
}: Pick<PlatformServices, 'firestore' | 'jobQueue' | 'getNow'>): Router {
  const routes = Router();

  // Hermes has no secure random source, so a request without a token is issued one.
  routes.post('/push-tokens', async (request, response) => {
    const {token} = validateInput(registrationSchema, request.body);
    const ownerId = getOwnerId(response);
    await firestore
      .collection(PUSH_TOKENS)
      .doc(token)
      .set({ownerId, expiresAt: new Date(getNow() + TOKEN_LIFETIME_MS)});
    await jobQueue.enqueue(registerPushTokenJob, ownerId, {token});
    response.json({token});
  });

  // Knowing the token is sufficient: after an offline sign-out, the phone's next account revokes it.
  routes.post('/push-tokens/revoke', async (request, response) => {
    const {token} = validateInput(revocationSchema, request.body);
    await firestore.collection(PUSH_TOKENS).doc(token).delete();
    response.json({});
  });

  return routes;
}
