import type {ContactDeviceServices} from '../contactServices';

export function createContactServices(): ContactDeviceServices {
  return {};
}
