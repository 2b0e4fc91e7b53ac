import {type Request, type Response, Router} from 'express';
import Joi from 'joi';
import type {FileDescriptor} from '../../../core/files/chunks';
import {getOwnerId} from '../platform/authentication';
import type {DueJobPayload} from '../platform/dispatchDueJobs';
import type {FeatureModule, PlatformServices} from '../platform/featureModule';
import {validateInput, validateRecordId} from '../platform/http';
import {createJobHandler, defineJob} from '../platform/jobs';
import {type FileKey, FILES} from './fileStore';
import {completeUpload, saveChunk, startUpload} from './uploads';

const expireFileJob = defineJob<DueJobPayload>('expireFile');

const descriptorSchema = Joi.object<FileDescriptor>({
  byteCount: Joi.number().integer().min(1).required(),
  sha256: Joi.string().hex().length(64).lowercase().required(),
});
const chunkSchema = Joi.object<{base64: string}>({base64: Joi.string().required()});
export const chunkIndexSchema = Joi.number().integer().min(0).label('chunkIndex');

function getFileKey(request: Request, response: Response): FileKey {
  return {ownerId: getOwnerId(response), fileId: validateRecordId(request.params.fileId)};
}

export function createFilesModule({
  fileStore,
  getNow,
}: Pick<PlatformServices, 'fileStore' | 'getNow'>): FeatureModule {
  const ownerRoutes = Router();

  ownerRoutes.put('/uploads/:fileId', async (request, response) => {
    const descriptor = validateInput(descriptorSchema, request.body);
    const key = getFileKey(request, response);
    response.json({missingChunkIndexes: await startUpload(fileStore, key, descriptor, getNow())});
  });

  ownerRoutes.put('/uploads/:fileId/chunks/:chunkIndex', async (request, response) => {
    const chunkIndex = validateInput(chunkIndexSchema, request.params.chunkIndex);
    const bytes = Buffer.from(validateInput(chunkSchema, request.body).base64, 'base64');
    await saveChunk(fileStore, getFileKey(request, response), chunkIndex, bytes);
    response.json({});
  });

  ownerRoutes.post('/uploads/:fileId/complete', async (request, response) => {
    await completeUpload(fileStore, getFileKey(request, response));
    response.json({});
  });

  async function expireFile(ownerId: string, {recordId, dueAt}: DueJobPayload): Promise<void> {
    const key = {ownerId, fileId: recordId};
    const file = await fileStore.getFile(key);
    const isRestarted = (file?.expiresAt ?? dueAt) > dueAt;
    if (!file?.isRetained && !isRestarted) {
      await fileStore.deleteFile(key);
    }
  }

  return {
    ownerRoutes,
    jobHandlers: [createJobHandler(expireFileJob, expireFile)],
    dueJobSources: [{collection: FILES, dueField: 'expiresAt', job: expireFileJob}],
  };
}
