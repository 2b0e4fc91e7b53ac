import {setTimeout as sleep} from 'node:timers/promises';
import isPlainObject from 'lodash/isPlainObject';
import {assertContactCount} from '../../../../core/import/limits';
import type {RawContact} from '../../../../core/import/types';
import type {ProviderConnection} from '../../../../core/providers/types';
import {SECOND_MS} from '../../../../core/time/durations';
import {type ConnectionServices, getAccessToken} from '../../providers/connections';
import {InvalidGrantError, ProviderUnavailableError} from '../../providers/errors';
import {providerHttpClient, requireOAuthClient} from '../../providers/tokenEndpoint';
import type {RawContactList} from '../rawContactList';
import {listGoogleContacts} from './googleContacts';
import {listMicrosoftContacts} from './microsoftContacts';

const MAX_ATTEMPT_COUNT = 3;
const MAX_RETRY_DELAY_SECONDS = 20;
const CONTACT_READERS = {google: listGoogleContacts, microsoft: listMicrosoftContacts};

export type RequestJson = <Body>(url: string) => Promise<Body>;

export async function readAccountContacts(
  services: ConnectionServices,
  ownerId: string,
  {id, provider}: ProviderConnection,
): Promise<RawContactList> {
  const {contactsApiUrl} = requireOAuthClient(services, provider);
  const headers = {Authorization: `Bearer ${await getAccessToken(services, ownerId, id)}`};

  async function requestJson<Body>(url: string, attemptCount: number = 1): Promise<Body> {
    if (new URL(url).origin !== new URL(contactsApiUrl).origin) {
      throw new ProviderUnavailableError('A page link points outside contactsApiUrl.');
    }
    const response = await providerHttpClient.get<Body>(url, {headers});
    // axios returns a body that is not valid JSON as a string.
    if (response.status === 200 && isPlainObject(response.data)) {
      return response.data;
    }
    if (response.status === 401) {
      throw new InvalidGrantError('The contacts API refused the access token.');
    }
    const delaySeconds = Number(response.headers['retry-after'] ?? attemptCount);
    if (
      response.status === 429 &&
      attemptCount < MAX_ATTEMPT_COUNT &&
      delaySeconds <= MAX_RETRY_DELAY_SECONDS
    ) {
      await sleep(delaySeconds * SECOND_MS);
      return requestJson(url, attemptCount + 1);
    }
    throw new ProviderUnavailableError(
      `The contacts API answered ${response.status} without a page.`,
    );
  }

  const rawContacts: RawContact[] = [];
  for await (const contact of CONTACT_READERS[provider](requestJson, contactsApiUrl)) {
    assertContactCount(rawContacts.push(contact));
  }
  return {source: provider, rawContacts};
}
