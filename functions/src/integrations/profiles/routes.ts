import {type Request, Router} from 'express';
import Joi from 'joi';
import {getExtensionUid} from '../../../../core/integrations/extensionIdentity';
import {generateId} from '../../../../core/records/ids';
import {buildSetWrite} from '../../../../core/records/writes';
import {verifyBearerToken} from '../../platform/authentication';
import type {PlatformServices} from '../../platform/featureModule';
import {HttpError, validateInput} from '../../platform/http';
import {readRecord, stageWrites} from '../../platform/records';
import {getCallerAddress} from '../../platform/requestLimits';
import {redeemPairingCode} from '../pairing/pairingCodes';
import {captureSchema} from './captureSchema';
import {saveCapture} from './saveCapture';

const pairingSchema = Joi.object<{code: string; browserName: string}>({
  code: Joi.string().max(40).required(),
  browserName: Joi.valid('Chrome', 'Firefox').required(),
});

export function createExtensionRoutes(
  services: Pick<PlatformServices, 'auth' | 'firestore' | 'getNow'>,
): Router {
  const {auth, firestore, getNow} = services;
  const routes = Router();

  /** Reads the link on every request, so Unlink takes effect before the ID token expires. */
  async function authenticateExtension(request: Request): Promise<string> {
    const {ownerId, linkId} = await verifyBearerToken(auth, request);
    if (!ownerId || !linkId || !(await readRecord(firestore, ownerId, 'channelLinks', linkId))) {
      throw new HttpError(403, 'unlinked', 'The token has no linkId of an existing channel link.');
    }
    return ownerId;
  }

  routes.post('/extension/pair', async (request, response) => {
    const {code, browserName} = validateInput(pairingSchema, request.body);
    const linkId = generateId();
    const redemption = await redeemPairingCode(
      services,
      {channel: 'extension', code, callerId: getCallerAddress(request)},
      (transaction, ownerId) =>
        stageWrites(firestore, transaction, ownerId, [
          buildSetWrite('channelLinks', {
            id: linkId,
            ownerId,
            channel: 'extension',
            externalId: getExtensionUid(ownerId),
            label: browserName,
            pairedAt: getNow(),
          }),
        ]),
    );
    if (redemption.status !== 'redeemed') {
      const httpStatus = redemption.status === 'invalid_code' ? 400 : 429;
      throw new HttpError(httpStatus, redemption.status, 'The pairing code was not redeemed.');
    }
    const {ownerId} = redemption;
    response.json({
      customToken: await auth.createCustomToken(getExtensionUid(ownerId), {ownerId, linkId}),
    });
  });

  routes.post('/extension/profiles', async (request, response) => {
    const ownerId = await authenticateExtension(request);
    response.json(await saveCapture(services, ownerId, validateInput(captureSchema, request.body)));
  });

  return routes;
}
