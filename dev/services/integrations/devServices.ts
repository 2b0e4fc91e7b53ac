import {
  createIntegrationServices,
  type IntegrationServices,
} from '../../../functions/src/integrations/services';

export function createDevIntegrationServices(): IntegrationServices {
  return createIntegrationServices({});
}
