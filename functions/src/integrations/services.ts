import type {Settings} from '../platform/settings';

export type IntegrationServices = object;

export function createIntegrationServices(_settings: Settings): IntegrationServices {
  return {};
}
