import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createEventModeModule(_services: PlatformServices): FeatureModule {
  return {};
}
