import type {NextFunction, Request, Response} from 'express';
import * as logger from 'firebase-functions/logger';
import Joi from 'joi';
import {redactError} from './redactError';

/** An error whose `code` and `message` are sent to the caller. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function validateInput<Value>(schema: Joi.Schema<Value>, input: unknown): Value {
  const {value, error} = schema.required().validate(input);
  if (error) {
    throw new HttpError(400, 'invalid_request', error.message);
  }
  return value;
}

/** An id that cannot leave its path segment in Firestore. */
export const recordIdSchema = Joi.string()
  .pattern(/^[A-Za-z0-9][\w-]{0,127}$/)
  .label('id');

export function validateRecordId(input: unknown): string {
  return validateInput(recordIdSchema, input);
}

export function sendErrorResponse(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  if (error instanceof HttpError) {
    response.status(error.status).json({code: error.code, message: error.message});
    return;
  }
  // Express and its body parsers set a 4xx `status` on errors that the request caused.
  const {status = 500} = error as {status?: number};
  if (status < 500 && ('expose' in (error as object) || error instanceof URIError)) {
    response
      .status(status)
      .json(
        status === 413
          ? {code: 'too_large', message: 'The body exceeds the size limit.'}
          : {code: 'invalid_request', message: 'The request is malformed.'},
      );
    return;
  }
  logger.error('Request failed.', {route: request.route?.path, stack: redactError(error).stack});
  response.status(500).json({code: 'internal', message: 'The request failed on the server.'});
}
