import {
  createProviderServices,
  type ProviderServices,
} from '../../../functions/src/providers/services';

export function createDevProviderServices(): ProviderServices {
  return createProviderServices({});
}
