import {useCapabilitySync} from '../hooks/useCapability';
import {useDeviceSettingsSync} from '../hooks/useDeviceSettingsSync';
import {useNotificationEffects} from '../screens/notifications/useNotificationEffects';
import {useIntegrationEffects} from '../screens/integrations/useIntegrationEffects';
import {useImportEffects} from '../screens/import/useImportEffects';

/** Runs each feature's background work while the signed-in screens are mounted. */
export function SessionEffects(): null {
  useDeviceSettingsSync();
  useCapabilitySync();
  useNotificationEffects();
  useIntegrationEffects();
  useImportEffects();
  return null;
}
