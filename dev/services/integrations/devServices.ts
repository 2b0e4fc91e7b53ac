import {
  createIntegrationServices,
  type IntegrationServices,
} from '../../../functions/src/integrations/services';
import {getLoopbackUrl, PORTS} from '../../addresses';
import {getBotSettings} from './settings';

export function createDevIntegrationServices(): IntegrationServices {
  return createIntegrationServices(getBotSettings(getLoopbackUrl(PORTS.bots)));
}
