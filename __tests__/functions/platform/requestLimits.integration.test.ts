import axios from 'axios';
import express from 'express';
import times from 'lodash/times';
import {startLoopbackServer} from '../../../dev/services/loopbackServer';
import {createApi} from '../../../functions/src/platform/createApi';
import {registerCleanup} from '../../support/cleanup';
import {
  OWNER_ENDPOINTS,
  parseEndpoint,
  productionModules,
  PUBLIC_ENDPOINTS,
} from '../../support/endpoints';
import {startTestBackend} from '../../support/testBackend';

const OVERSIZED_BODY = {query: 'a'.repeat(17 * 1024)};

async function startApi() {
  const backend = await startTestBackend(productionModules.map(module => () => module));
  const createClient = (headers: object) =>
    axios.create({
      baseURL: backend.url,
      headers,
      validateStatus: null,
      maxRedirects: 0,
      proxy: false,
    });
  return {
    backend,
    createClient,
    createOwnerClient: async () =>
      createClient({Authorization: `Bearer ${(await backend.createAccount()).idToken}`}),
  };
}

async function listUnlimitedEndpoints(client, endpoints: string[]) {
  const responses = await Promise.all(
    endpoints.map(parseEndpoint).map(([method, url]) =>
      client.request({
        method,
        url,
        data: '{',
        transformRequest: [],
        headers: {'Content-Type': 'application/json'},
      }),
    ),
  );
  return endpoints.filter((_, index) => !responses[index].headers['x-ratelimit-limit']);
}

function sendRequests(client, path: string, requestCount: number) {
  return Promise.all(times(requestCount, () => client.get(path)));
}

test('every owner endpoint has a limit', async () => {
  const {createOwnerClient} = await startApi();

  expect(await listUnlimitedEndpoints(await createOwnerClient(), OWNER_ENDPOINTS)).toEqual([]);
});

test('every public endpoint has a limit', async () => {
  const {createClient} = await startApi();

  expect(await listUnlimitedEndpoints(createClient({}), PUBLIC_ENDPOINTS)).toEqual([]);
});

test('only the owner who exceeds a rate gets 429, with Retry-After', async () => {
  const {createOwnerClient} = await startApi();
  const [client, otherClient] = [await createOwnerClient(), await createOwnerClient()];

  const responses = await sendRequests(client, '/calendar', 121);
  responses.push(await otherClient.get('/calendar'));

  expect(responses.filter(({status}) => status === 429)).toMatchObject([
    {data: {code: 'rate_limited'}, headers: {'retry-after': expect.stringMatching(/^\d+$/)}},
  ]);
});

test('a public rate is counted by the address that the front end appends', async () => {
  const {createClient} = await startApi();
  const getStatus = async (addresses: string) =>
    (await createClient({'X-Forwarded-For': addresses}).get('/providers/callback')).status;

  await sendRequests(createClient({'X-Forwarded-For': '192.0.2.1'}), '/providers/callback', 120);

  expect(await getStatus('192.0.2.2, 192.0.2.1')).toBe(429);
  expect(await getStatus('192.0.2.1, 192.0.2.2')).toBe(302);
});

test('an oversized body gets 413', async () => {
  const client = await (await startApi()).createOwnerClient();

  expect(await client.post('/search', OVERSIZED_BODY)).toMatchObject({
    status: 413,
    data: {code: 'too_large', message: 'The body exceeds 16384 bytes.'},
  });
});

test('an oversized body that Cloud Functions has already parsed gets 413', async () => {
  const {backend, createOwnerClient} = await startApi();
  const server = await startLoopbackServer(
    express().use(express.json({limit: '32mb'}), createApi(backend.services, backend.modules)),
  );
  registerCleanup(server.close);

  const {status} = await (await createOwnerClient()).post(`${server.url}/search`, OVERSIZED_BODY);

  expect(status).toBe(413);
});
