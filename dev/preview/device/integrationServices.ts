import type {IntegrationDeviceServices} from '../../../app/device/integrationServices';

export function createIntegrationServices(): IntegrationDeviceServices {
  return {};
}
