import {once} from 'node:events';
import {type IncomingMessage, request as createRequest} from 'node:http';
import {buffer} from 'node:stream/consumers';
import fc from 'fast-check';
import omit from 'lodash/omit';
import {startLoopbackServer} from '../../../dev/services/loopbackServer';
import {registerCleanup} from '../../support/cleanup';

const SERVICE_FAULTS = ['hang', 429, 500, 'truncatedBody', 'htmlBody', null, null] as const;
export type ServiceFault = (typeof SERVICE_FAULTS)[number];

/** Every fault, in any order. Null lets a request through. */
export const serviceFaultsArbitrary = fc.shuffledSubarray([...SERVICE_FAULTS], {
  minLength: SERVICE_FAULTS.length,
});

/** Returns the function that makes each pending `AbortSignal.timeout` expire now. */
export function controlTimeouts() {
  const controllers: AbortController[] = [];
  const spy = jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
    const controller = new AbortController();
    controllers.push(controller);
    return controller.signal;
  });
  registerCleanup(() => spy.mockRestore());
  return () => controllers.splice(0).forEach(controller => controller.abort());
}

async function forwardRequest(
  targetUrl: string,
  {url, method, headers}: IncomingMessage,
  body: Buffer,
) {
  const [response] = await once(
    createRequest(targetUrl + url, {method, headers}).end(body),
    'response',
  );
  return {
    status: response.statusCode,
    headers: omit(response.headers, 'content-length', 'transfer-encoding'),
    body: await buffer(response),
  };
}

/**
 * Stands in front of `targetUrl` and applies the next of its `faults` to each request. Error pages
 * quote the request, so a client that logs them leaks its token and content.
 */
export async function startFaultProxy(targetUrl: string, expireTimeouts: () => void) {
  const faults: ServiceFault[] = [];
  const damagedPaths: string[] = [];
  const server = await startLoopbackServer(async (request, response) => {
    const fault = faults.shift();
    const requestBody = await buffer(request);
    const description = `${request.url} ${request.headers.authorization} ${requestBody}`;
    if (fault === 'hang') {
      expireTimeouts();
    } else if (typeof fault === 'number') {
      response.writeHead(fault, {'Retry-After': 0}).end(JSON.stringify({description}));
    } else {
      const {status, headers, body} = await forwardRequest(targetUrl, request, requestBody);
      const damagedBodies = {
        truncatedBody: body.subarray(0, body.length / 2),
        htmlBody: `<p>${description}`,
      };
      damagedPaths.push(...(fault ? [request.url] : []));
      response.writeHead(status, headers).end(fault ? damagedBodies[fault] : body);
    }
  });
  registerCleanup(server.close);
  return {url: server.url, faults, damagedPaths};
}
