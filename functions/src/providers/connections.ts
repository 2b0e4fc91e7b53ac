import type {CollectionReference} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {ProviderConnection} from '../../../core/providers/types';
import {getCollectionPath} from '../../../core/records/collections';
import {MINUTE_MS, SECOND_MS} from '../../../core/time/durations';
import type {PlatformServices} from '../platform/featureModule';
import {queryRecords} from '../platform/records';
import {InvalidGrantError} from './errors';
import {deleteSecret, readSecret, saveSecret} from './secrets';
import type {ProviderServices} from './services';
import {
  providerHttpClient,
  requestTokens,
  requireOAuthClient,
  type TokenResponse,
} from './tokenEndpoint';

/** A returned access token outlasts one sync or import. */
const MIN_TOKEN_LIFETIME_MS = 10 * MINUTE_MS;

export type ConnectionServices = Pick<PlatformServices, 'firestore' | 'getNow'> & ProviderServices;

interface StoredTokens {
  accessToken: string;
  expiresAt: number;
  refreshToken?: string;
}

function getConnectionsRef(
  {firestore}: ConnectionServices,
  ownerId: string,
): CollectionReference<ProviderConnection> {
  return firestore.collection(
    getCollectionPath(ownerId, 'providerConnections'),
  ) as CollectionReference<ProviderConnection>;
}

function saveTokens(
  services: ConnectionServices,
  ownerId: string,
  connectionId: string,
  response: TokenResponse,
): Promise<void> {
  return saveSecret(services, ownerId, connectionId, {
    accessToken: response.access_token,
    expiresAt: services.getNow() + response.expires_in * SECOND_MS,
    refreshToken: response.refresh_token,
  } satisfies StoredTokens);
}

export async function saveConnection(
  services: ConnectionServices,
  ownerId: string,
  connection: ProviderConnection,
  response: TokenResponse,
): Promise<void> {
  await getConnectionsRef(services, ownerId).doc(connection.id).set(connection);
  await saveTokens(services, ownerId, connection.id, response);
}

export async function readConnection(
  services: ConnectionServices,
  ownerId: string,
  connectionId: string,
): Promise<ProviderConnection | undefined> {
  return (await getConnectionsRef(services, ownerId).doc(connectionId).get()).data();
}

/**
 * Returns a valid access token. Pass `forceRefresh` after an API has answered 401. Throws
 * `InvalidGrantError` when the owner must connect again, and `ProviderUnavailableError` in an outage.
 */
export async function getAccessToken(
  services: ConnectionServices,
  ownerId: string,
  connectionId: string,
  {forceRefresh = false}: {forceRefresh?: boolean} = {},
): Promise<string> {
  const [connection, tokens] = await Promise.all([
    readConnection(services, ownerId, connectionId),
    readSecret<StoredTokens>(services, ownerId, connectionId),
  ]);
  if (!connection || !tokens?.refreshToken) {
    throw new InvalidGrantError(`Connection ${connectionId} has no refresh token.`);
  }
  if (!forceRefresh && tokens.expiresAt - services.getNow() >= MIN_TOKEN_LIFETIME_MS) {
    return tokens.accessToken;
  }
  const response = await requestTokens(requireOAuthClient(services, connection.provider), {
    grant_type: 'refresh_token',
    refresh_token: tokens.refreshToken,
  });
  // Microsoft rotates the refresh token; Google omits it.
  await saveTokens(services, ownerId, connectionId, {
    refresh_token: tokens.refreshToken,
    ...response,
  });
  return response.access_token;
}

async function revokeGrant(
  services: ConnectionServices,
  ownerId: string,
  {id, provider}: ProviderConnection,
): Promise<void> {
  const revocationUrl = services.oauthClients[provider]?.revocationUrl;
  const token = (await readSecret<StoredTokens>(services, ownerId, id))?.refreshToken;
  if (revocationUrl && token) {
    await providerHttpClient.post(revocationUrl, new URLSearchParams({token}));
  }
}

/** Deletes the tokens, also when the provider is unreachable. It is idempotent. */
export async function deleteConnection(
  services: ConnectionServices,
  ownerId: string,
  connectionId: string,
): Promise<void> {
  const connections = await queryRecords(getConnectionsRef(services, ownerId));
  const connection = connections.find(({id}) => id === connectionId);
  // A revocation ends the account's grants for every purpose.
  const isAccountShared = connections.some(
    other => other !== connection && other.externalAccountId === connection?.externalAccountId,
  );
  if (connection && !isAccountShared) {
    await revokeGrant(services, ownerId, connection).catch(() =>
      logger.warn('Grant revocation failed.', {provider: connection.provider}),
    );
  }
  await deleteSecret(services, ownerId, connectionId);
  await getConnectionsRef(services, ownerId).doc(connectionId).delete();
}

export async function deleteAllConnections(
  services: ConnectionServices,
  ownerId: string,
): Promise<void> {
  for (const {id} of await queryRecords(getConnectionsRef(services, ownerId))) {
    await deleteConnection(services, ownerId, id);
  }
}
