import type {ImportDeviceServices} from '../importServices';

export function createImportServices(): ImportDeviceServices {
  return {};
}
