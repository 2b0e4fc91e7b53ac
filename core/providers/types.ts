export const PROVIDERS = ['google', 'microsoft'] as const;
export const CONNECTION_PURPOSES = ['contacts', 'calendar'] as const;

/** Also the name of the capability that a deployment with the provider's settings reports. */
export type Provider = (typeof PROVIDERS)[number];
export type ConnectionPurpose = (typeof CONNECTION_PURPOSES)[number];

/** An OAuth grant. Connecting the same account for the same purpose again keeps its `id`. */
export interface ProviderConnection {
  id: string;
  provider: Provider;
  purpose: ConnectionPurpose;
  externalAccountId: string;
  email: string;
}
