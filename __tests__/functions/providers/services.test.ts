import {createSecretCipher} from '../../../functions/src/providers/secretCipher';
import {createProviderServices} from '../../../functions/src/providers/services';

test('a secret does not decrypt with other associated data', () => {
  const cipher = createSecretCipher(Buffer.alloc(32).toString('base64'));

  expect(() => cipher.decrypt(cipher.encrypt('token', 'users/a'), 'users/b')).toThrow(
    'unable to authenticate',
  );
});

test('a key of the wrong length is refused', () => {
  expect(() => createSecretCipher('c2hvcnQ=')).toThrow('ENCRYPTION_KEY must be 32 bytes');
});

test('a provider is disabled without ENCRYPTION_KEY', () => {
  const {oauthClients} = createProviderServices({
    OAUTH_REDIRECT_URL: 'https://example.com/callback',
    GOOGLE_CLIENT_ID: 'id',
    GOOGLE_CLIENT_SECRET: 'secret',
  });

  expect(oauthClients.google).toBeUndefined();
});
