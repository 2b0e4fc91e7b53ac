import type {IntegrationDeviceServices} from '../integrationServices';

export function createIntegrationServices(): IntegrationDeviceServices {
  return {};
}
