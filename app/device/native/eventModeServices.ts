import type {EventModeDeviceServices} from '../eventModeServices';

export function createEventModeServices(): EventModeDeviceServices {
  return {};
}
