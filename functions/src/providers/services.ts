import type {Settings} from '../platform/settings';

export type ProviderServices = object;

export function createProviderServices(_settings: Settings): ProviderServices {
  return {};
}
