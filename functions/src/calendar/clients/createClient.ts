import type {CalDavCredentials, IcsCredentials} from '../../../../core/calendar/schemas';
import type {CalendarAccount} from '../../../../core/calendar/types';
import {getAccessToken} from '../../providers/connections';
import {InvalidGrantError, ProviderUnavailableError} from '../../providers/errors';
import {readSecret} from '../../providers/secrets';
import {CalendarError} from '../calendarError';
import {createOutboundFetch} from '../outbound/outboundFetch';
import type {SyncServices} from '../services';
import {createCalDavClient} from './calDavClient';
import type {CalendarClient} from './calendarClient';
import {createGoogleClient} from './googleClient';
import {createIcsClient} from './icsClient';
import {createMicrosoftClient} from './microsoftClient';
import {createItemLister} from './pagedApi';

export type Credentials = CalDavCredentials | IcsCredentials;

const OAUTH_CLIENT_FACTORIES = {google: createGoogleClient, microsoft: createMicrosoftClient};

function rethrowTokenError(error: unknown): never {
  if (error instanceof InvalidGrantError) {
    throw new CalendarError('calendar_unauthorized', error.message);
  }
  throw error instanceof ProviderUnavailableError
    ? new CalendarError('calendar_unavailable', error.message)
    : error;
}

export function createCredentialsClient(
  {addressPolicy}: SyncServices,
  credentials: Credentials,
): CalendarClient {
  const outboundFetch = createOutboundFetch(addressPolicy);
  return 'password' in credentials
    ? createCalDavClient(outboundFetch, credentials)
    : createIcsClient(outboundFetch, credentials);
}

/** An account has the id of its OAuth connection, or of the secret with its credentials. */
export async function createAccountClient(
  services: SyncServices,
  ownerId: string,
  {id, provider}: Pick<CalendarAccount, 'id' | 'provider'>,
): Promise<CalendarClient> {
  if (provider === 'google' || provider === 'microsoft') {
    const listItems = createItemLister(createOutboundFetch(services.addressPolicy), forceRefresh =>
      getAccessToken(services, ownerId, id, {forceRefresh}).catch(rethrowTokenError),
    );
    return OAUTH_CLIENT_FACTORIES[provider](services.calendarApiUrls[provider], listItems);
  }
  const credentials = await readSecret<Credentials>(services, ownerId, id);
  if (!credentials) {
    throw new CalendarError('calendar_unauthorized', `Account ${id} has no stored credentials.`);
  }
  return createCredentialsClient(services, credentials);
}
