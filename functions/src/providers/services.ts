import type {Provider} from '../../../core/providers/types';
import type {Settings} from '../platform/settings';
import {createSecretCipher, type SecretCipher} from './secretCipher';

export interface ProviderEndpoints {
  authorizationUrl: string;
  tokenUrl: string;
  /** Microsoft has no endpoint that revokes a single grant. */
  revocationUrl: string | null;
  contactsApiUrl: string;
}

export interface OAuthClient extends ProviderEndpoints {
  clientId: string;
  clientSecret: string;
  redirectUrl: string;
}

export interface ProviderServices {
  /** Null without the setting `ENCRYPTION_KEY`. */
  secretCipher: SecretCipher | null;
  /** Only the providers whose settings are complete. */
  oauthClients: Partial<Record<Provider, OAuthClient>>;
  /** The only origins from which the server downloads a photo that a contact links to. */
  photoOrigins: string[];
}

const PRODUCTION_ENDPOINTS: Record<Provider, ProviderEndpoints> = {
  google: {
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    revocationUrl: 'https://oauth2.googleapis.com/revoke',
    contactsApiUrl: 'https://people.googleapis.com/v1',
  },
  microsoft: {
    authorizationUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
    tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
    revocationUrl: null,
    contactsApiUrl: 'https://graph.microsoft.com/v1.0',
  },
};

export function createProviderServices(
  settings: Settings,
  endpoints: Record<Provider, ProviderEndpoints> = PRODUCTION_ENDPOINTS,
): ProviderServices {
  const {ENCRYPTION_KEY: encryptionKey, OAUTH_REDIRECT_URL: redirectUrl} = settings;

  function createClient(
    provider: Provider,
    clientId?: string,
    clientSecret?: string,
  ): OAuthClient | undefined {
    return encryptionKey && redirectUrl && clientId && clientSecret
      ? {...endpoints[provider], clientId, clientSecret, redirectUrl}
      : undefined;
  }

  return {
    secretCipher: encryptionKey ? createSecretCipher(encryptionKey) : null,
    photoOrigins: [3, 4, 5, 6].map(index => `https://lh${index}.googleusercontent.com`),
    oauthClients: {
      google: createClient('google', settings.GOOGLE_CLIENT_ID, settings.GOOGLE_CLIENT_SECRET),
      microsoft: createClient(
        'microsoft',
        settings.MICROSOFT_CLIENT_ID,
        settings.MICROSOFT_CLIENT_SECRET,
      ),
    },
  };
}
