import type {AudioServices} from './audioServices';
import type {FileServices} from './fileServices';
import type {SystemServices} from './systemServices';

/** Everything that the app needs from the phone. An entry point builds it and passes it to `App`. */
export type DeviceServices = SystemServices & FileServices & AudioServices;
