import {connectAuthEmulator} from 'firebase/auth/web-extension';
import {createExtensionAuth} from '../../extension/src/background/backend';
import {startBackground} from '../../extension/src/background/startBackground';
import {EMULATOR_CONFIG, getLoopbackUrl, PORTS} from '../addresses';

const auth = createExtensionAuth(EMULATOR_CONFIG.firebase.apiKey);
connectAuthEmulator(auth, getLoopbackUrl(PORTS.auth), {disableWarnings: true});
startBackground({auth, apiUrl: EMULATOR_CONFIG.apiUrl});
