import {createServices, type Services} from '../../functions/src/createServices';
import {getTranscriptionSettings} from '../services/transcription/recognizer';
import {connectAdminApp} from './adminApp';
import {createDevNotificationServices} from '../services/notifications/devServices';
import {createDevProviderServices} from '../services/providers/devServices';
import {createDevCalendarServices} from '../services/calendar/devServices';
import {createDevAccountServices} from '../services/account/devServices';
import {createDevIntegrationServices} from '../services/integrations/devServices';

/** The production services, pointed at the emulators and the loopback servers. */
export function createDevServices(): Services {
  connectAdminApp();
  return {
    ...createServices(getTranscriptionSettings()),
    ...createDevNotificationServices(),
    ...createDevProviderServices(),
    ...createDevCalendarServices(),
    ...createDevAccountServices(),
    ...createDevIntegrationServices(),
  };
}
