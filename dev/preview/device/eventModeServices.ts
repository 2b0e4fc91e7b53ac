import type {EventModeDeviceServices} from '../../../app/device/eventModeServices';

export function createEventModeServices(): EventModeDeviceServices {
  return {};
}
