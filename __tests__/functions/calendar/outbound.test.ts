import {gzipSync} from 'node:zlib';
import noop from 'lodash/noop';
import {startLoopbackServer} from '../../../dev/services/loopbackServer';
import {PUBLIC_HTTPS_POLICY} from '../../../functions/src/calendar/outbound/addressPolicy';
import {createOutboundFetch} from '../../../functions/src/calendar/outbound/outboundFetch';
import {createCalendarServices} from '../../../functions/src/calendar/services';
import {registerCleanup} from '../../support/cleanup';

// These tests call pure functions: none of the addresses is resolved or contacted.
describe('PUBLIC_HTTPS_POLICY', () => {
  test('is the production policy', () => {
    expect(createCalendarServices({}).addressPolicy).toBe(PUBLIC_HTTPS_POLICY);
  });

  test.each([
    ['https://calendar.example.com/feed.ics', true],
    ['https://calendar.example.com:8443/dav/', true],
    ['http://calendar.example.com/', false],
    ['ftp://calendar.example.com/', false],
    ['https://alex:secret@calendar.example.com/', false],
    ['https://127.0.0.1/', false],
    ['https://2130706433/', false],
    ['https://0x7f.1/', false],
    ['https://[::1]/', false],
    ['https://[::ffff:10.0.0.1]/', false],
  ])('isAllowedUrl(%s) is %s', (url, expected) => {
    expect(PUBLIC_HTTPS_POLICY.isAllowedUrl(new URL(url))).toBe(expected);
  });

  test.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '169.254.0.1',
    '172.16.0.1',
    '192.168.1.1',
    '198.18.0.1',
    '224.0.0.1',
    '::',
    '::7f00:1',
    'fe80::1',
    'fd00::1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
  ])('isAllowedIp refuses %s', ip => {
    expect(PUBLIC_HTTPS_POLICY.isAllowedIp(ip)).toBe(false);
  });

  test.each(['93.184.216.34', '2606:2800:220:1::1'])('isAllowedIp allows %s', ip => {
    expect(PUBLIC_HTTPS_POLICY.isAllowedIp(ip)).toBe(true);
  });
});

describe('createOutboundFetch', () => {
  async function startServer(handleRequest) {
    const handler = jest.fn(handleRequest);
    const server = await startLoopbackServer(handler);
    registerCleanup(server.close);
    return {url: server.url, handler};
  }

  function startRedirectServer(location: string) {
    return startServer((_request, response) => response.writeHead(302, {location}).end());
  }

  function createFetch(servers: {url: string}[], timeoutMs = 10_000) {
    const policy = {
      isAllowedUrl: ({origin}) => servers.some(({url}) => url === origin),
      isAllowedIp: () => false,
    };
    return createOutboundFetch(policy, {maxResponseBytes: 1000, timeoutMs});
  }

  test.each(['127.0.0.1', 'localhost'])(
    'the production policy refuses a server on %s',
    async hostname => {
      const {port} = new URL((await startServer(noop)).url);

      await expect(
        createOutboundFetch(PUBLIC_HTTPS_POLICY)(`https://${hostname}:${port}/`),
      ).rejects.toMatchObject({code: 'calendar_address_refused'});
    },
  );

  test('a host name whose addresses are allowed is fetched', async () => {
    const {port} = new URL(
      (await startServer((_request, response) => response.end('calendar'))).url,
    );
    const outboundFetch = createOutboundFetch({
      isAllowedUrl: url => url.port === port,
      isAllowedIp: () => true,
    });

    expect(await (await outboundFetch(`http://localhost:${port}/`)).text()).toBe('calendar');
  });

  test('a redirect to a refused address is not followed', async () => {
    const target = await startServer(noop);
    const server = await startRedirectServer(target.url);

    await expect(createFetch([server])(server.url)).rejects.toMatchObject({
      code: 'calendar_address_refused',
    });
    expect(target.handler).not.toHaveBeenCalled();
  });

  test('a redirect to another origin drops the Authorization header', async () => {
    const target = await startServer((request, response) =>
      response.end(request.headers.authorization ?? 'anonymous'),
    );
    const server = await startRedirectServer(target.url);

    const response = await createFetch([server, target])(server.url, {
      headers: {Authorization: 'Basic secret'},
    });

    expect(await response.text()).toBe('anonymous');
  });

  test('a redirect loop ends', async () => {
    const server = await startRedirectServer('/');

    await expect(createFetch([server])(server.url)).rejects.toMatchObject({
      code: 'calendar_not_found',
    });
  });

  test('maxResponseBytes applies after decompression', async () => {
    const server = await startServer((_request, response) =>
      response.writeHead(200, {'Content-Encoding': 'gzip'}).end(gzipSync('x'.repeat(1001))),
    );

    await expect(createFetch([server])(server.url)).rejects.toMatchObject({
      code: 'calendar_too_large',
    });
  });

  test('timeoutMs ends a response that never finishes', async () => {
    const server = await startServer((_request, response) => response.write('BEGIN'));

    await expect(createFetch([server], 50)(server.url)).rejects.toMatchObject({
      code: 'calendar_unavailable',
    });
  });
});
