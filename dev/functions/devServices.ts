import {createServices, type Services} from '../../functions/src/createServices';
import {getTranscriptionSettings} from '../services/transcription/recognizer';
import {connectAdminApp} from './adminApp';

/** The production services, pointed at the emulators and the loopback servers. */
export function createDevServices(): Services {
  connectAdminApp();
  return createServices({
    ...getTranscriptionSettings(),
  });
}
