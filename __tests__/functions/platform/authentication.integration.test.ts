import {OWNER_ENDPOINTS, parseEndpoint, productionModules} from '../../support/endpoints';
import {startTestBackend} from '../../support/testBackend';

/** Returns a token with the claims of `idToken` and `claims`. The emulator's tokens are unsigned. */
function replaceClaims(idToken, claims) {
  const [header, payload] = idToken.split('.');
  const changedPayload = {...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...claims};
  return `${header}.${Buffer.from(JSON.stringify(changedPayload)).toString('base64url')}.`;
}

test.each([
  ['a missing token', () => null],
  ['an invalid token', () => 'invalid'],
  ['an expired token', idToken => replaceClaims(idToken, {exp: 1})],
  ['a token of another project', idToken => replaceClaims(idToken, {aud: 'demo-other'})],
])('every owner route rejects %s', async (_description, buildToken) => {
  const backend = await startTestBackend(productionModules.map(module => () => module));
  const token = buildToken((await backend.createAccount()).idToken);

  const responses = await Promise.all(
    OWNER_ENDPOINTS.map(endpoint => backend.sendRequest(token, ...parseEndpoint(endpoint))),
  );

  expect(new Set(responses.map(({status}) => status))).toEqual(new Set([401]));
});
