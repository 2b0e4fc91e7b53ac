import type {LoopbackServer} from '../loopbackServer';

export async function startIntegrationServers(): Promise<LoopbackServer[]> {
  return [];
}
