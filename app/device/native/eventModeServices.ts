import type {EventModeDeviceServices} from '../eventModeServices';
import {MapView} from './MapView';

export function createEventModeServices(): EventModeDeviceServices {
  return {MapView};
}
