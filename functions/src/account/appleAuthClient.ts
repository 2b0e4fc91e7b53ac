import jwt from 'jsonwebtoken';
import {SECOND_MS} from '../../../core/time/durations';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export interface AppleAuthClient {
  /** Returns a refresh token, unless `authorizationCode` is used or older than five minutes. */
  exchangeCode(authorizationCode: string): Promise<string | undefined>;
  revokeToken(refreshToken: string): Promise<void>;
}

interface AppleAuthOptions {
  baseUrl: string;
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The content of the key's `.p8` file. */
  privateKey: string;
}

export function createAppleAuthClient({
  baseUrl,
  clientId,
  teamId,
  keyId,
  privateKey,
}: AppleAuthOptions): AppleAuthClient {
  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = jwt.sign({}, privateKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: teamId,
      subject: clientId,
      audience: 'https://appleid.apple.com',
      expiresIn: '5m',
    });
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({client_id: clientId, client_secret: clientSecret, ...fields}),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // `invalid_grant` refuses the code or the token itself, so a retry cannot succeed.
    if (!response.ok && !(await response.clone().text()).includes('invalid_grant')) {
      throw Object.assign(new Error(`Apple's ${path} returned status ${response.status}.`), {
        status: response.status,
      });
    }
    return response;
  }

  return {
    async exchangeCode(code) {
      const response = await postForm('/auth/token', {grant_type: 'authorization_code', code});
      return ((await response.json()) as {refresh_token?: string}).refresh_token;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', {token, token_type_hint: 'refresh_token'});
    },
  };
}
