import {
  createProviderServices,
  type ProviderEndpoints,
  type ProviderServices,
} from '../../../functions/src/providers/services';
import {EMULATOR_CONFIG, getLoopbackUrl, PORTS} from '../../addresses';
import {FAKE_CLIENT} from './fakeOAuthServer';

function buildEndpoints(baseUrl: string): ProviderEndpoints {
  return {
    authorizationUrl: `${baseUrl}/authorize`,
    tokenUrl: `${baseUrl}/token`,
    revocationUrl: `${baseUrl}/revoke`,
    contactsApiUrl: `${baseUrl}/api`,
  };
}

export function createDevProviderServices(
  serverUrl: string = getLoopbackUrl(PORTS.providers),
): ProviderServices {
  const services = createProviderServices(
    {
      ENCRYPTION_KEY: Buffer.alloc(32, 'development').toString('base64'),
      OAUTH_REDIRECT_URL: `${EMULATOR_CONFIG.apiUrl}/providers/callback`,
      GOOGLE_CLIENT_ID: FAKE_CLIENT.id,
      GOOGLE_CLIENT_SECRET: FAKE_CLIENT.secret,
      MICROSOFT_CLIENT_ID: FAKE_CLIENT.id,
      MICROSOFT_CLIENT_SECRET: FAKE_CLIENT.secret,
    },
    {
      google: buildEndpoints(`${serverUrl}/google`),
      microsoft: {...buildEndpoints(`${serverUrl}/microsoft`), revocationUrl: null},
    },
  );
  return {...services, photoOrigins: [serverUrl]};
}
