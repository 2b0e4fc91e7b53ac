import type {FeatureModule, PlatformServices} from '../platform/featureModule';

export function createContactsModule(_services: PlatformServices): FeatureModule {
  return {};
}
