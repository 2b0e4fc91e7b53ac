import type {FeatureModule, PlatformServices} from '../platform/featureModule';
import {createProvidersModule} from '../providers/module';
import type {ProviderServices} from '../providers/services';

export function createImportModule(services: PlatformServices & ProviderServices): FeatureModule {
  return createProvidersModule(services);
}
