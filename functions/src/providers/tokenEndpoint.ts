import type {Provider} from '../../../core/providers/types';
import {SECOND_MS} from '../../../core/time/durations';
import {HttpError} from '../platform/http';
import {createHttpClient} from '../platform/httpClient';
import {InvalidGrantError, ProviderUnavailableError} from './errors';
import type {OAuthClient, ProviderServices} from './services';

/** Resolves for every HTTP status. Its errors omit the request, which holds tokens. */
export const providerHttpClient = createHttpClient({timeout: 30 * SECOND_MS, validateStatus: null});
providerHttpClient.interceptors.response.use(null, (error: {code?: string}) => {
  throw new ProviderUnavailableError(`The provider request failed with code ${error.code}.`);
});

export interface TokenResponse {
  access_token: string;
  expires_in: number;
  refresh_token?: string;
  id_token?: string;
  scope?: string;
}

export function requireOAuthClient(
  {oauthClients}: ProviderServices,
  provider: Provider,
): OAuthClient {
  const client = oauthClients[provider];
  if (!client) {
    throw new HttpError(501, 'not_configured', `Provider ${provider} has no OAuth settings.`);
  }
  return client;
}

export async function requestTokens(
  client: OAuthClient,
  grant: Record<string, string>,
): Promise<TokenResponse> {
  const {status, data} = await providerHttpClient.post(
    client.tokenUrl,
    new URLSearchParams({...grant, client_id: client.clientId, client_secret: client.clientSecret}),
  );
  // Microsoft answers `interaction_required` when a policy demands a new sign-in.
  if (['invalid_grant', 'interaction_required'].includes(data?.error)) {
    throw new InvalidGrantError(`The token endpoint answered ${data.error}.`);
  }
  if (!data?.access_token) {
    throw new ProviderUnavailableError(`The token endpoint answered ${status} without a token.`);
  }
  return data;
}
