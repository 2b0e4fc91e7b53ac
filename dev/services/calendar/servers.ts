import type {LoopbackServer} from '../loopbackServer';

export async function startCalendarServers(): Promise<LoopbackServer[]> {
  return [];
}
