import type {ContactDeviceServices} from '../../../app/device/contactServices';

export function createContactServices(): ContactDeviceServices {
  return {};
}
