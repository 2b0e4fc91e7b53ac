import type {LoopbackServer} from '../loopbackServer';

export async function startProviderServers(): Promise<LoopbackServer[]> {
  return [];
}
