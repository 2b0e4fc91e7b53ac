import {createExtensionAuth} from './backend';
import {startBackground} from './startBackground';

/** The build replaces it with the settings in `.env`. */
declare const RELEASE_CONFIG: {apiKey: string; apiUrl: string};

startBackground({auth: createExtensionAuth(RELEASE_CONFIG.apiKey), apiUrl: RELEASE_CONFIG.apiUrl});
