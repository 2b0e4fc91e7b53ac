import {HOUR_MS} from '../../../core/time/durations';
import {deleteConnection, getAccessToken} from '../../../functions/src/providers/connections';
import {InvalidGrantError, ProviderUnavailableError} from '../../../functions/src/providers/errors';
import {createProvidersModule} from '../../../functions/src/providers/module';
import {readSecret} from '../../../functions/src/providers/secrets';
import {startTestProviders} from '../../support/providers';
import {startTestBackend} from '../../support/testBackend';

async function setUpProviders() {
  const providers = await startTestProviders();
  const backend = await startTestBackend([createProvidersModule], () => providers.services);
  const account = await backend.createAccount();
  const {services} = backend;
  const {ownerId} = account;
  return {
    ...backend,
    ownerId,
    oauth: providers.oauth,
    async obtainCode(overrides) {
      const {body} = await account.request('POST', '/providers/authorizations', {
        provider: 'google',
        purpose: 'contacts',
      });
      return providers.approveConsent('google', body.url, overrides);
    },
    redeemCode: async (response, caller = account) =>
      (await caller.request('POST', '/providers/connections', response)).body,
    connectAccount: async (provider = 'google', purpose = 'calendar') =>
      (await providers.connectAccount(services, ownerId, provider, purpose)).id,
  };
}

describe('authorization', () => {
  test('gives a connection without tokens', async () => {
    const {obtainCode, redeemCode} = await setUpProviders();

    expect(await redeemCode(await obtainCode())).toEqual({
      id: expect.any(String),
      provider: 'google',
      purpose: 'contacts',
      externalAccountId: 'subject-alex.rossi@gmail.example',
      email: 'alex.rossi@gmail.example',
    });
  });

  test('refuses a used state', async () => {
    const {obtainCode, redeemCode} = await setUpProviders();
    const response = await obtainCode();
    await redeemCode(response);

    expect((await redeemCode(response)).code).toBe('invalid_state');
  });

  test("refuses another owner's state", async () => {
    const {obtainCode, redeemCode, createAccount} = await setUpProviders();

    expect((await redeemCode(await obtainCode(), await createAccount())).code).toBe(
      'invalid_state',
    );
  });

  test('refuses an expired state', async () => {
    const {obtainCode, redeemCode, clock} = await setUpProviders();
    const response = await obtainCode();
    clock.now += HOUR_MS;

    expect((await redeemCode(response)).code).toBe('invalid_state');
  });

  test('refuses a grant without the scope of its purpose', async () => {
    const {obtainCode, redeemCode} = await setUpProviders();

    expect((await redeemCode(await obtainCode({scope: 'openid email'}))).code).toBe('scope_denied');
  });

  test('returns to the app through the callback', async () => {
    const {url} = await setUpProviders();

    const response = await fetch(`${url}/providers/callback?state=s&code=4%2Fc&scope=x`, {
      redirect: 'manual',
    });

    expect(response.headers.get('Location')).toBe('afterword://oauth?state=s&code=4%2Fc');
  });
});

test('a stored secret does not contain its token', async () => {
  const {services, ownerId, connectAccount} = await setUpProviders();
  const id = await connectAccount();

  const snapshot = await services.firestore.doc(`users/${ownerId}/secrets/${id}`).get();

  expect(Object.values(snapshot.data()).join()).not.toContain(
    await getAccessToken(services, ownerId, id),
  );
});

describe('getAccessToken', () => {
  test('refreshes an expired token', async () => {
    const {services, ownerId, connectAccount, clock} = await setUpProviders();
    const id = await connectAccount();
    const firstToken = await getAccessToken(services, ownerId, id);
    clock.now += HOUR_MS;

    expect(await getAccessToken(services, ownerId, id)).not.toBe(firstToken);
  });

  test.each([
    ['keeps', 'google', true],
    ['rotates', 'microsoft', false],
  ])('%s the refresh token of %s', async (_behaviour, provider, isKept) => {
    const {services, ownerId, connectAccount} = await setUpProviders();
    const id = await connectAccount(provider);
    const {refreshToken} = await readSecret(services, ownerId, id);

    await getAccessToken(services, ownerId, id, {forceRefresh: true});

    expect((await readSecret(services, ownerId, id)).refreshToken === refreshToken).toBe(isKept);
  });

  test.each([
    ['a revocation', server => server.revokeAllGrants(), InvalidGrantError],
    ['an outage', server => (server.isUnavailable = true), ProviderUnavailableError],
  ])('reports %s', async (_failure, causeFailure, expectedError) => {
    const {services, ownerId, connectAccount, oauth} = await setUpProviders();
    const id = await connectAccount();
    causeFailure(oauth.google);

    await expect(getAccessToken(services, ownerId, id, {forceRefresh: true})).rejects.toThrow(
      expectedError,
    );
  });
});

describe('deleteConnection', () => {
  test('revokes the grant', async () => {
    const {services, ownerId, connectAccount, oauth} = await setUpProviders();

    await deleteConnection(services, ownerId, await connectAccount());

    expect(oauth.google.revokedGrantIds.size).toBe(1);
  });

  test('keeps the grant while the account serves another purpose', async () => {
    const {services, ownerId, connectAccount, oauth} = await setUpProviders();
    await connectAccount('google', 'calendar');

    await deleteConnection(services, ownerId, await connectAccount('google', 'contacts'));

    expect(oauth.google.revokedGrantIds.size).toBe(0);
  });
});
