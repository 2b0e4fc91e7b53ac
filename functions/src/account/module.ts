import {Router} from 'express';
import Joi from 'joi';
import {DELETION_MARKERS} from '../../../core/account/deletion';
import {EXPORT_FORMATS, type ExportCursor, type ExportFormat} from '../../../core/account/exports';
import {MINUTE_MS} from '../../../core/time/durations';
import {getAuthenticatedAt, getOwnerId} from '../platform/authentication';
import type {DueJobPayload} from '../platform/dispatchDueJobs';
import type {FeatureModule, PlatformServices} from '../platform/featureModule';
import {HttpError, validateInput} from '../platform/http';
import {createJobHandler, defineJob} from '../platform/jobs';
import {
  createDeletionMarker,
  eraseAccount,
  ERASURE_INTERVAL_MS,
  type ErasureServices,
} from './eraseAccount';
import {readExportPage} from './export/readExportPage';
import type {AccountServices} from './services';

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS;

const eraseAccountJob = defineJob<DueJobPayload>('eraseAccount');
// The code works only once, so the revocation is retried as a job of its own.
const exchangeAppleCodeJob = defineJob<{code: string}>('exchangeAppleCode');
const revokeAppleTokenJob = defineJob<{refreshToken: string}>('revokeAppleToken');

const deletionSchema = Joi.object<{appleAuthorizationCode?: string}>({
  appleAuthorizationCode: Joi.string().max(1000),
});

const exportSchema = Joi.object<{format: ExportFormat; cursor: ExportCursor}>({
  format: Joi.valid(...EXPORT_FORMATS).required(),
  cursor: Joi.object({
    sectionIndex: Joi.number().integer().min(0).required(),
    afterId: Joi.string()
      .pattern(/^[^/]+$/)
      .allow(null)
      .required(),
  }).default({sectionIndex: 0, afterId: null}),
});

export function createAccountModule(
  services: PlatformServices & ErasureServices & Pick<AccountServices, 'appleAuthClient'>,
): FeatureModule {
  const {firestore, jobQueue, appleAuthClient, getNow} = services;
  const ownerRoutes = Router();

  ownerRoutes.post('/account/export', async (request, response) => {
    const {format, cursor} = validateInput(exportSchema, request.body);
    response.json(await readExportPage({firestore, ownerId: getOwnerId(response)}, format, cursor));
  });

  ownerRoutes.post('/account/deletion', async (request, response) => {
    const {appleAuthorizationCode: code} = validateInput(deletionSchema, request.body);
    if (getNow() - getAuthenticatedAt(response) > MAX_AUTHENTICATION_AGE_MS) {
      throw new HttpError(
        403,
        'recent_sign_in_required',
        'auth_time is more than five minutes ago.',
      );
    }
    const ownerId = getOwnerId(response);
    await createDeletionMarker(services, ownerId);
    await jobQueue.enqueue(eraseAccountJob, ownerId, {recordId: ownerId, dueAt: getNow()});
    if (code) {
      await jobQueue.enqueue(exchangeAppleCodeJob, ownerId, {code});
    }
    response.json({});
  });

  const jobHandlers = [
    createJobHandler(eraseAccountJob, ownerId => eraseAccount(services, ownerId)),
    createJobHandler(exchangeAppleCodeJob, async (ownerId, {code}) => {
      const refreshToken = await appleAuthClient?.exchangeCode(code);
      if (refreshToken) {
        await jobQueue
          .enqueue(revokeAppleTokenJob, ownerId, {refreshToken})
          .catch(() => appleAuthClient?.revokeToken(refreshToken));
      }
    }),
    createJobHandler(revokeAppleTokenJob, async (_ownerId, {refreshToken}) =>
      appleAuthClient?.revokeToken(refreshToken),
    ),
  ];

  return {
    ownerRoutes,
    jobHandlers: jobHandlers.map(handler => ({...handler, isAccountDeletionStep: true})),
    dueJobSources: [
      {
        collection: DELETION_MARKERS,
        dueField: 'nextErasureAt',
        job: eraseAccountJob,
        getNextDueAt: (_marker, now) => now + ERASURE_INTERVAL_MS,
      },
    ],
  };
}
