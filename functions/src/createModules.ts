import type {Services} from './createServices';
import {createFilesModule} from './files/module';
import {createInteractionsModule} from './interactions/module';
import type {FeatureModule} from './platform/featureModule';
import {createContactsModule} from './contacts/module';
import {createNotificationsModule} from './notifications/module';
import {createSearchModule} from './search/module';
import {createImportModule} from './import/module';
import {createCalendarModule} from './calendar/module';
import {createCardModule} from './card/module';
import {createAccountModule} from './account/module';
import {createIntegrationsModule} from './integrations/module';
import {createEventModeModule} from './eventMode/module';

export function createModules(services: Services): FeatureModule[] {
  return [
    createFilesModule(services),
    createInteractionsModule(services),
    createContactsModule(services),
    createNotificationsModule(services),
    createSearchModule(services),
    createImportModule(services),
    createCalendarModule(services),
    createCardModule(services),
    createAccountModule(services),
    createIntegrationsModule(services),
    createEventModeModule(services),
  ];
}
