import {createAccountServices, type AccountServices} from '../../../functions/src/account/services';

export function createDevAccountServices(): AccountServices {
  return createAccountServices({});
}
