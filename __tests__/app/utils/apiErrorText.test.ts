import {createApiClient} from '../../../app/services/apiClient';
import {getApiErrorText} from '../../../app/utils/apiErrorText';
import {startLoopbackServer} from '../../../dev/services/loopbackServer';
import {registerCleanup} from '../../support/cleanup';

test.each([
  [429, '{"code": "rate_limited"}', 'common.rateLimited'],
  [429, 'Rate exceeded.', 'common.rateLimited'],
  [413, '{"code": "too_large"}', 'common.tooLarge'],
  [502, '<html>', 'common.serverError'],
])('status %d with body %s is shown as %s', async (status, body, expectedKey) => {
  const server = await startLoopbackServer((_request, response) =>
    response.writeHead(status).end(body),
  );
  registerCleanup(server.close);

  const error = await createApiClient(server.url, async () => 'token')
    .request('POST', '/search')
    .catch(reason => reason);

  expect(getApiErrorText(error, key => key)).toBe(expectedKey);
});
