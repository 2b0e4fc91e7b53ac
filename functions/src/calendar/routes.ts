import {type ErrorRequestHandler, type Response, Router} from 'express';
import Joi from 'joi';
import type {User} from '../../../core/account/types';
import {calDavCredentialsSchema, icsCredentialsSchema} from '../../../core/calendar/schemas';
import {getOwnerId} from '../platform/authentication';
import {HttpError, recordIdSchema, validateInput, validateRecordId} from '../platform/http';
import {readRecord} from '../platform/records';
import {connectCredentialsAccount, connectOAuthAccount, disconnectAccount} from './accounts';
import {CalendarError} from './calendarError';
import type {Credentials} from './clients/createClient';
import type {SyncServices} from './services';
import {syncAccount, updateAccount} from './sync/syncAccount';

type ConnectionRequest = {connectionId: string} | {credentials: Credentials; accountId?: string};

const connectionRequestSchema = Joi.object<ConnectionRequest>({
  connectionId: recordIdSchema,
  credentials: Joi.alternatives(calDavCredentialsSchema, icsCredentialsSchema),
  accountId: recordIdSchema,
}).xor('connectionId', 'credentials');

const syncRequestSchema = Joi.object<{selectedCalendarIds?: string[]}>({
  selectedCalendarIds: Joi.array().items(Joi.string()).max(1000),
});

const translateCalendarError: ErrorRequestHandler = (error, _request, _response, next) =>
  next(error instanceof CalendarError ? new HttpError(422, error.code, error.message) : error);

export function createCalendarRoutes(services: SyncServices): Router {
  async function readOwner(response: Response): Promise<User> {
    const ownerId = getOwnerId(response);
    const user = await readRecord(services.firestore, ownerId, 'users', ownerId);
    if (!user) {
      throw new HttpError(404, 'not_found', `User ${ownerId} does not exist.`);
    }
    return user;
  }

  return Router()
    .post('/calendar/accounts', async (request, response) => {
      const body = validateInput(connectionRequestSchema, request.body);
      const user = await readOwner(response);
      response.json(
        'connectionId' in body
          ? await connectOAuthAccount(services, user, body.connectionId)
          : await connectCredentialsAccount(services, user, body.credentials, body.accountId),
      );
    })
    .post('/calendar/accounts/:accountId/sync', async (request, response) => {
      const ownerId = getOwnerId(response);
      const accountId = validateRecordId(request.params.accountId);
      const {selectedCalendarIds} = validateInput(syncRequestSchema, request.body);
      if (selectedCalendarIds) {
        await updateAccount(services, ownerId, accountId, ({calendars}) => ({
          calendars: calendars.map(calendar => ({
            ...calendar,
            isSelected: selectedCalendarIds.includes(calendar.id),
          })),
        }));
      }
      const account = await syncAccount(services, ownerId, accountId);
      if (!account) {
        throw new HttpError(404, 'not_found', `Calendar account ${accountId} does not exist.`);
      }
      response.json(account);
    })
    .delete('/calendar/accounts/:accountId', async (request, response) => {
      await disconnectAccount(
        services,
        await readOwner(response),
        validateRecordId(request.params.accountId),
      );
      response.json({});
    })
    .use(translateCalendarError);
}
