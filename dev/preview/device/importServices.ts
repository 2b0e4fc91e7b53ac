import type {ImportDeviceServices} from '../../../app/device/importServices';

export function createImportServices(): ImportDeviceServices {
  return {};
}
