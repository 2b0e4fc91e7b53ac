import type {AccountDeviceServices} from '../accountServices';

export function createAccountServices(): AccountDeviceServices {
  return {};
}
