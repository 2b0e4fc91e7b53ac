import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createAccountModule(_services: PlatformServices): FeatureModule {
  return {};
}
