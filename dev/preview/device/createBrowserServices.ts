import type {DeviceServices} from '../../../app/device/deviceServices';
import {createAudioServices} from './audioServices';
import {fileServices} from './fileServices';
import {createSystemServices} from './systemServices';
import {createContactServices} from './contactServices';
import {createNotificationServices} from './notificationServices';
import {createImportServices} from './importServices';
import {createAccountServices} from './accountServices';
import {createIntegrationServices} from './integrationServices';
import {createEventModeServices} from './eventModeServices';

export function createBrowserServices(): DeviceServices {
  return {
    ...createSystemServices(),
    ...createContactServices(),
    ...createNotificationServices(),
    ...createImportServices(),
    ...createAccountServices(),
    ...createIntegrationServices(),
    ...createEventModeServices(),
    ...fileServices,
    ...createAudioServices(),
  };
}
