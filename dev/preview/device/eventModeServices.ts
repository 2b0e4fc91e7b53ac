import type {EventModeDeviceServices} from '../../../app/device/eventModeServices';
import {MapView} from './MapView';

export function createEventModeServices(): EventModeDeviceServices {
  return {MapView};
}
