import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {getLoopbackUrl, HOST} from '../addresses';

export interface LoopbackServer {
  url: string;
  close(): Promise<void>;
}

/** Serves `handler` on the loopback interface. Port 0 selects a free port. */
export async function startLoopbackServer(
  handler: RequestListener,
  port: number = 0,
): Promise<LoopbackServer> {
  const server = createServer(handler).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
