import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createSearchModule(_services: PlatformServices): FeatureModule {
  return {};
}
