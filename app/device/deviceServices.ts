import type {AudioServices} from './audioServices';
import type {FileServices} from './fileServices';
import type {SystemServices} from './systemServices';
import type {ContactDeviceServices} from './contactServices';
import type {NotificationDeviceServices} from './notificationServices';
import type {ImportDeviceServices} from './importServices';
import type {AccountDeviceServices} from './accountServices';
import type {IntegrationDeviceServices} from './integrationServices';
import type {EventModeDeviceServices} from './eventModeServices';

/** Everything that the app needs from the phone. An entry point builds it and passes it to `App`. */
export type DeviceServices = SystemServices &
  FileServices &
  AudioServices &
  EventModeDeviceServices &
  IntegrationDeviceServices &
  AccountDeviceServices &
  ImportDeviceServices &
  NotificationDeviceServices &
  ContactDeviceServices;
