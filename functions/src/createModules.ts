import type {Services} from './createServices';
import {createFilesModule} from './files/module';
import {createInteractionsModule} from './interactions/module';
import type {FeatureModule} from './platform/featureModule';

export function createModules(services: Services): FeatureModule[] {
  return [createFilesModule(services), createInteractionsModule(services)];
}
