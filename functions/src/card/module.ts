import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createCardModule(_services: PlatformServices): FeatureModule {
  return {};
}
