import {generateKeyPairSync} from 'node:crypto';
import {type AccountServices, createAccountServices} from '../../../functions/src/account/services';
import {EMULATOR_CONFIG, getLoopbackUrl, PORTS} from '../../addresses';

export function createDevAccountServices(
  appleBaseUrl: string = getLoopbackUrl(PORTS.apple),
): AccountServices {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const settings = {
    PUBLIC_URL: EMULATOR_CONFIG.apiUrl,
    APPLE_CLIENT_ID: 'app.afterword',
    APPLE_TEAM_ID: 'DEVTEAM001',
    APPLE_KEY_ID: 'DEVKEY0001',
    APPLE_PRIVATE_KEY: privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
  };
  return createAccountServices(settings, appleBaseUrl);
}
