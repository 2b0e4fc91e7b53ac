import type {LoopbackServer} from './loopbackServer';
import {startTranscriptionServers} from './transcription/servers';
import {startNotificationServers} from './notifications/servers';
import {startProviderServers} from './providers/servers';
import {startCalendarServers} from './calendar/servers';
import {startAccountServers} from './account/servers';
import {startIntegrationServers} from './integrations/servers';

export async function startFakeServers(): Promise<LoopbackServer[]> {
  const servers = await Promise.all([
    startTranscriptionServers(),
    startNotificationServers(),
    startProviderServers(),
    startCalendarServers(),
    startAccountServers(),
    startIntegrationServers(),
  ]);
  return servers.flat();
}
