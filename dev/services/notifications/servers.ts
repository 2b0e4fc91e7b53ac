import type {LoopbackServer} from '../loopbackServer';

export async function startNotificationServers(): Promise<LoopbackServer[]> {
  return [];
}
