import type {AccountDeviceServices} from '../../../app/device/accountServices';

export function createAccountServices(): AccountDeviceServices {
  return {};
}
