import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createCalendarModule(_services: PlatformServices): FeatureModule {
  return {};
}
