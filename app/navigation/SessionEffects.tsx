import {useCapabilitySync} from '../hooks/useCapability';
import {useDeviceSettingsSync} from '../hooks/useDeviceSettingsSync';

/** Runs each feature's background work while the signed-in screens are mounted. */
export function SessionEffects(): null {
  useDeviceSettingsSync();
  useCapabilitySync();
  return null;
}
