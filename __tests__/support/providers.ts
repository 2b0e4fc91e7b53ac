import type {ConnectionPurpose, Provider} from '../../core/providers/types';
import {createDevProviderServices} from '../../dev/services/providers/devServices';
import {startFakeProviderServer} from '../../dev/services/providers/servers';
import {
  completeAuthorization,
  startAuthorization,
} from '../../functions/src/providers/authorization';
import type {ConnectionServices} from '../../functions/src/providers/connections';
import {registerCleanup} from './cleanup';

/** Starts the fake Google and Microsoft servers on a free port. */
export async function startTestProviders() {
  const server = await startFakeProviderServer();
  registerCleanup(server.close);

  function approveConsent(provider: Provider, url: string, overrides: Record<string, string> = {}) {
    const query: Record<string, string> = {};
    new URL(url).searchParams.forEach((value, name) => (query[name] = value));
    return server.oauth[provider].approveRequest({...query, ...overrides});
  }

  return {
    ...server,
    services: createDevProviderServices(server.url),
    approveConsent,
    async connectAccount(
      services: ConnectionServices,
      ownerId: string,
      provider: Provider,
      purpose: ConnectionPurpose,
    ) {
      const url = await startAuthorization(services, ownerId, {provider, purpose});
      return completeAuthorization(services, ownerId, approveConsent(provider, url));
    },
  };
}
