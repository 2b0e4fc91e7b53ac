import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createIntegrationsModule(_services: PlatformServices): FeatureModule {
  return {};
}
