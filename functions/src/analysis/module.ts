import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createAnalysisModule(_services: PlatformServices): FeatureModule {
  return {};
}
