import type {DeviceServices} from '../../../app/device/deviceServices';
import {createAudioServices} from './audioServices';
import {fileServices} from './fileServices';
import {createSystemServices} from './systemServices';

export function createBrowserServices(): DeviceServices {
  return {
    ...createSystemServices(),
    ...fileServices,
    ...createAudioServices(),
  };
}
