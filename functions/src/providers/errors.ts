import {HttpError} from '../platform/http';

/** The grant is revoked, expired or missing. Only a new authorization by the owner helps. */
export class InvalidGrantError extends HttpError {
  constructor(message: string) {
    super(409, 'invalid_grant', message);
  }
}

/** An outage, a timeout or a rate limit. The grant is still valid, so retry later. */
export class ProviderUnavailableError extends HttpError {
  constructor(message: string) {
    super(503, 'provider_unavailable', message);
  }
}
