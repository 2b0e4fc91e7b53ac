import {type NextFunction, type Request, type Response, Router} from 'express';
import Joi from 'joi';
import {MAX_PASTED_LENGTH} from '../../../core/eventMode/limits';
import {
  LIST_COLUMN_FIELDS,
  type ListImportRequest,
  ListRefusedError,
} from '../../../core/eventMode/listImport';
import {EVENT_LISTS, type EventList} from '../../../core/eventMode/types';
import {isValidTimeZone} from '../../../core/time/zones';
import {getOwnerId} from '../platform/authentication';
import type {FeatureModule, PlatformServices} from '../platform/featureModule';
import {HttpError, recordIdSchema, validateInput, validateRecordId} from '../platform/http';
import {commitInBatches, deleteEventRecords, type EventScope} from './eventRecords';
import {type ImportPlan, planListImport} from './lists/planListImport';
import {updateRanking} from './ranking/updateRanking';

const listSchema = Joi.string<EventList>()
  .valid(...EVENT_LISTS)
  .label('list');

function createImportSchema(list: EventList): Joi.ObjectSchema<ListImportRequest> {
  return Joi.object({
    fileId: recordIdSchema,
    text: Joi.string().max(MAX_PASTED_LENGTH),
    fields: Joi.array().items(Joi.valid(...LIST_COLUMN_FIELDS[list])),
    timeZone: Joi.string().custom((timeZone, helpers) =>
      isValidTimeZone(timeZone) ? timeZone : helpers.error('any.invalid'),
    ),
  }).xor('fileId', 'text');
}

function convertRefusal(
  error: unknown,
  _request: Request,
  _response: Response,
  next: NextFunction,
): void {
  next(error instanceof ListRefusedError ? new HttpError(422, error.code, error.message) : error);
}

export function createEventModeModule({
  firestore,
  fileStore,
  getNow,
}: Pick<PlatformServices, 'firestore' | 'fileStore' | 'getNow'>): FeatureModule {
  const ownerRoutes = Router();

  function getScope({params}: Request, response: Response): EventScope {
    return {firestore, ownerId: getOwnerId(response), eventId: validateRecordId(params.eventId)};
  }

  function planImport(scope: EventScope, {params, body}: Request): Promise<ImportPlan> {
    const list = validateInput(listSchema, params.list);
    return planListImport(scope, fileStore, list, validateInput(createImportSchema(list), body));
  }

  ownerRoutes.post('/events/:eventId/ranking', async (request, response) => {
    await updateRanking(getScope(request, response), getNow());
    response.json({});
  });

  ownerRoutes.post('/events/:eventId/lists/:list/preview', async (request, response) => {
    response.json((await planImport(getScope(request, response), request)).preview);
  });

  ownerRoutes.post('/events/:eventId/lists/:list', async (request, response) => {
    const scope = getScope(request, response);
    await commitInBatches(scope, (await planImport(scope, request)).writes);
    await updateRanking(scope, getNow());
    response.json({});
  });

  ownerRoutes.delete('/events/:eventId/lists/:list', async (request, response) => {
    const scope = getScope(request, response);
    await deleteEventRecords(scope, [validateInput(listSchema, request.params.list)]);
    await updateRanking(scope, getNow());
    response.json({});
  });

  ownerRoutes.use(convertRefusal);

  return {
    ownerRoutes,
    deletionHandlers: [
      {
        collection: 'events',
        handle: (ownerId, eventId) => deleteEventRecords({firestore, ownerId, eventId}),
      },
    ],
  };
}
