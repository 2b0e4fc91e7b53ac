import express from 'express';
import * as logger from 'firebase-functions/logger';
import {startLoopbackServer} from '../../../dev/services/loopbackServer';
import {sendErrorResponse} from '../../../functions/src/platform/http';
import {redactError} from '../../../functions/src/platform/redactError';
import {registerCleanup} from '../../support/cleanup';

jest.mock('firebase-functions/logger');

test('redactError keeps the class, the codes and the stack frames', () => {
  const error = Object.assign(new TypeError('Maya Chen'), {code: 'ECONNRESET', status: 502});

  expect(redactError(error).stack).toMatch(/^TypeError ECONNRESET 502\n {4}at .*logs\.test\.ts/);
});

test.each([
  ['a message line that looks like a frame', new Error('Meet\n    at Maya Chen')],
  ['a property', Object.assign(new Error(), {config: {data: 'Maya Chen'}, code: 'Maya Chen'})],
  ['a thrown string', 'Maya Chen'],
])('redactError drops %s', (_description, error) => {
  const redactedError = redactError(error);

  expect(JSON.stringify([redactedError, redactedError.stack])).not.toContain('Maya');
});

test('a failed request logs its route, but not its parameters, token or body', async () => {
  const api = express()
    .post('/links/:token', express.text(), ({url, headers, body}) => {
      throw new Error(`${url} ${headers.authorization} ${body}`);
    })
    .use(sendErrorResponse);
  const server = await startLoopbackServer(api);
  registerCleanup(server.close);

  await fetch(`${server.url}/links/hidden-1`, {
    method: 'POST',
    headers: {Authorization: 'hidden-2'},
    body: 'hidden-3',
  });

  expect(jest.mocked(logger.error).mock.calls).toEqual([
    ['Request failed.', {route: '/links/:token', stack: expect.not.stringContaining('hidden-')}],
  ]);
});
