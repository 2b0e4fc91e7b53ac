import {useRef, useState} from 'react';
import {getQueryParameter} from '../../core/providers/authorizationLink';
import type {ConnectionPurpose, Provider, ProviderConnection} from '../../core/providers/types';
import {useSession} from '../context/SessionContext';
import {ApiError} from '../services/apiClient';

export interface ProviderConnector {
  /** Set during the requests before and after the browser, but not while the browser is open. */
  connectingProvider: Provider | null;
  /**
   * Resolves to null when the owner declines, and after showing an error. It stays pending while
   * the consent page is unanswered, because the owner can return to that page at any time.
   */
  connectAccount: (provider: Provider) => Promise<ProviderConnection | null>;
}

/** Connects a Google or Microsoft account through OAuth in the system browser. */
export function useProviderConnection(purpose: ConnectionPurpose): ProviderConnector {
  const {api, device, messages} = useSession();
  const [connectingProvider, setConnectingProvider] = useState<Provider | null>(null);
  const isRequestPending = useRef(false);

  async function sendRequest<Result>(
    provider: Provider,
    path: string,
    body: object,
  ): Promise<Result> {
    isRequestPending.current = true;
    setConnectingProvider(provider);
    try {
      return await api.request<Result>('POST', path, body);
    } finally {
      isRequestPending.current = false;
      setConnectingProvider(null);
    }
  }

  function showError(code: string | null): void {
    const {t, showToast} = messages;
    const textsByCode: Partial<Record<string, string>> = {
      network: t('common.networkError'),
      rate_limited: t('common.rateLimited'),
      scope_denied: t(`providers.scopeDenied.${purpose}`),
    };
    showToast({text: textsByCode[code ?? ''] ?? t('providers.failed'), tone: 'error'});
  }

  async function connectAccount(provider: Provider): Promise<ProviderConnection | null> {
    if (isRequestPending.current) {
      return null;
    }
    try {
      const {url} = await sendRequest<{url: string}>(provider, '/providers/authorizations', {
        provider,
        purpose,
      });
      const link = await device.authorizeInBrowser(url);
      if (!link || getQueryParameter(link, 'error') === 'access_denied') {
        return null;
      }
      return await sendRequest<ProviderConnection>(provider, '/providers/connections', {
        state: getQueryParameter(link, 'state'),
        code: getQueryParameter(link, 'code'),
      });
    } catch (error) {
      showError(error instanceof ApiError ? error.code : null);
      return null;
    }
  }

  return {connectingProvider, connectAccount};
}
