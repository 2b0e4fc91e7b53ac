import type {Settings} from '../platform/settings';

export type AccountServices = object;

export function createAccountServices(_settings: Settings): AccountServices {
  return {};
}
