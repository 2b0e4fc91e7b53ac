import {createHash, randomBytes} from 'node:crypto';
import type {DocumentReference} from 'firebase-admin/firestore';
import type {ConnectionPurpose, Provider, ProviderConnection} from '../../../core/providers/types';
import {getRecordPath} from '../../../core/records/collections';
import {deriveId} from '../../../core/records/ids';
import {MINUTE_MS} from '../../../core/time/durations';
import {HttpError} from '../platform/http';
import {type ConnectionServices, saveConnection} from './connections';
import {requestTokens, requireOAuthClient} from './tokenEndpoint';

const STATE_LIFETIME_MS = 15 * MINUTE_MS;

const PURPOSE_SCOPES: Record<Provider, Record<ConnectionPurpose, string>> = {
  google: {
    contacts: 'https://www.googleapis.com/auth/contacts.readonly',
    calendar: 'https://www.googleapis.com/auth/calendar.readonly',
  },
  microsoft: {contacts: 'Contacts.Read', calendar: 'Calendars.Read'},
};

const BASE_SCOPES: Record<Provider, string> = {
  google: 'openid email',
  microsoft: 'openid email profile offline_access',
};

const PROVIDER_PARAMETERS: Record<Provider, Record<string, string>> = {
  // Without both, a repeated authorization returns no refresh token.
  google: {access_type: 'offline', prompt: 'select_account consent'},
  microsoft: {prompt: 'select_account'},
};

export interface AuthorizationRequest {
  provider: Provider;
  purpose: ConnectionPurpose;
}

export interface AuthorizationResponse {
  state: string;
  code: string;
}

interface PendingAuthorization extends AuthorizationRequest {
  stateHash: string;
  codeVerifier: string;
  expiresAt: number;
}

interface IdentityClaims {
  sub: string;
  email?: string;
  preferred_username?: string;
}

/** An owner has one pending authorization, so abandoned ones do not accumulate. */
function getPendingRef({firestore}: ConnectionServices, ownerId: string): DocumentReference {
  return firestore.doc(getRecordPath(ownerId, 'authorizations', 'pending'));
}

function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** Returns the URL of the provider's consent page. */
export async function startAuthorization(
  services: ConnectionServices,
  ownerId: string,
  {provider, purpose}: AuthorizationRequest,
): Promise<string> {
  const client = requireOAuthClient(services, provider);
  const state = generateSecret();
  const codeVerifier = generateSecret();
  await getPendingRef(services, ownerId).set({
    provider,
    purpose,
    codeVerifier,
    stateHash: hashSecret(state),
    expiresAt: services.getNow() + STATE_LIFETIME_MS,
  } satisfies PendingAuthorization);
  const query = new URLSearchParams({
    ...PROVIDER_PARAMETERS[provider],
    client_id: client.clientId,
    redirect_uri: client.redirectUrl,
    response_type: 'code',
    scope: `${BASE_SCOPES[provider]} ${PURPOSE_SCOPES[provider][purpose]}`,
    state,
    code_challenge: hashSecret(codeVerifier),
    code_challenge_method: 'S256',
  });
  return `${client.authorizationUrl}?${query}`;
}

function consumeState(
  services: ConnectionServices,
  ownerId: string,
  state: string,
): Promise<PendingAuthorization> {
  const pendingRef = getPendingRef(services, ownerId);
  return services.firestore.runTransaction(async transaction => {
    const pending = (await transaction.get(pendingRef)).data() as PendingAuthorization | undefined;
    if (pending?.stateHash !== hashSecret(state) || pending.expiresAt < services.getNow()) {
      throw new HttpError(400, 'invalid_state', 'The state is unknown, used or expired.');
    }
    transaction.delete(pendingRef);
    return pending;
  });
}

/** The ID token comes straight from the token endpoint, so TLS authenticates it. */
function decodeIdentityClaims(idToken: string): IdentityClaims {
  return JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString());
}

export async function completeAuthorization(
  services: ConnectionServices,
  ownerId: string,
  {state, code}: AuthorizationResponse,
): Promise<ProviderConnection> {
  const {provider, purpose, codeVerifier} = await consumeState(services, ownerId, state);
  const client = requireOAuthClient(services, provider);
  const response = await requestTokens(client, {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: client.redirectUrl,
  });

  // Google's consent page lets the owner withhold single scopes.
  const requiredScope = PURPOSE_SCOPES[provider][purpose];
  const grantedScopes = response.scope ?? requiredScope;
  if (!response.id_token || !grantedScopes.toLowerCase().includes(requiredScope.toLowerCase())) {
    throw new HttpError(403, 'scope_denied', `The scope ${requiredScope} was not granted.`);
  }

  const claims = decodeIdentityClaims(response.id_token);
  const connection: ProviderConnection = {
    id: deriveId(provider, purpose, claims.sub),
    provider,
    purpose,
    externalAccountId: claims.sub,
    email: claims.email ?? claims.preferred_username ?? '',
  };
  await saveConnection(services, ownerId, connection, response);
  return connection;
}
