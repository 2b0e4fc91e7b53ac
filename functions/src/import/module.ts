import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createImportModule(_services: PlatformServices): FeatureModule {
  return {};
}
