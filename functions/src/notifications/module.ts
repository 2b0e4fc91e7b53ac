import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createNotificationsModule(_services: PlatformServices): FeatureModule {
  return {};
}
