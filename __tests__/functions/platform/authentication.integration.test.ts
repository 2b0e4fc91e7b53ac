import {createDevServices} from '../../../dev/functions/devServices';
import {createModules} from '../../../functions/src/createModules';
import {createFilesModule} from '../../../functions/src/files/module';
import {createInteractionsModule} from '../../../functions/src/interactions/module';
import {buildInteraction} from '../../support/factories';
import {startTestBackend} from '../../support/testBackend';

const productionModules = createModules(createDevServices());

const OWNER_ROUTES = productionModules
  .flatMap(module => module.ownerRoutes?.stack ?? [])
  .flatMap(({route}) =>
    route ? [[Object.keys(route.methods)[0].toUpperCase(), route.path.replace(/:\w+/g, '0')]] : [],
  );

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
    OWNER_ROUTES.map(([method, path]) => backend.sendRequest(token, method, path)),
  );

  expect(new Set(responses.map(({status}) => status))).toEqual(new Set([401]));
});

test.each([
  ['POST', '/interactions/coffee/submit'],
  ['POST', '/interactions/coffee/retry'],
  ['POST', '/interactions/coffee/reprocess'],
  ['GET', '/interactions/coffee/audio/0'],
  ['POST', '/uploads/coffee/complete'],
])("%s %s does not find another owner's record", async (method, path) => {
  const backend = await startTestBackend([createFilesModule, createInteractionsModule]);
  const [owner, otherUser] = [await backend.createAccount(), await backend.createAccount()];
  await owner.saveRecords({
    interactions: [buildInteraction({id: 'coffee', status: 'failed', audioKey: 'coffee.aac'})],
  });
  await owner.request('PUT', '/uploads/coffee', {byteCount: 1, sha256: '0'.repeat(64)});

  const {body} = await otherUser.request(method, path);

  expect(body.code).toBe('not_found');
});
