import type {LoopbackServer} from '../loopbackServer';

export async function startAccountServers(): Promise<LoopbackServer[]> {
  return [];
}
