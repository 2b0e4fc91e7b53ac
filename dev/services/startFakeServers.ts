import type {LoopbackServer} from './loopbackServer';
import {startTranscriptionServers} from './transcription/servers';

export async function startFakeServers(): Promise<LoopbackServer[]> {
  const servers = await Promise.all([startTranscriptionServers()]);
  return servers.flat();
}
