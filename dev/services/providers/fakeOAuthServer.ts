import {createHash, randomUUID} from 'node:crypto';
import express, {type Request, Router} from 'express';
import type {Provider} from '../../../core/providers/types';
import {renderConsentPage} from './consentPage';

export const FAKE_CLIENT = {id: 'afterword-dev', secret: 'afterword-dev-secret'};

export const TEST_ACCOUNT_EMAILS: Record<Provider, string> = {
  google: 'alex.rossi@gmail.example',
  microsoft: 'alex.rossi@outlook.example',
};

type Parameters = Record<string, string>;

/** Tokens carry their own claims, so they survive a restart and work in other fake servers. */
interface TokenClaims {
  email: string;
  scope: string;
  grantId: string;
}

function encodeToken(type: string, claims: object): string {
  return [type, Buffer.from(JSON.stringify(claims)).toString('base64url'), randomUUID()].join('.');
}

function decodeToken(type: string, token: string = ''): TokenClaims | undefined {
  const [tokenType, payload] = token.split('.');
  return tokenType === type ? JSON.parse(Buffer.from(payload, 'base64url').toString()) : undefined;
}

/** Returns the claims of the request's Bearer token, if a `FakeOAuthServer` issued it. */
export function readAccessToken(request: Request): TokenClaims | undefined {
  return decodeToken('access', request.get('Authorization')?.replace('Bearer ', ''));
}

/** The authorization code flow of one provider, with PKCE, refresh and revocation. */
export class FakeOAuthServer {
  readonly router = Router();
  readonly revokedGrantIds = new Set<string>();
  /** Makes the token endpoint answer 503. */
  isUnavailable = false;
  private readonly requestsByCode = new Map<string, Parameters>();
  private readonly grantIds: string[] = [];

  constructor(private readonly provider: Provider) {
    this.router.use(express.urlencoded());
    this.router.get('/authorize', (request, response) => {
      const query = request.query as Parameters;
      const buildRedirectUrl = (result: Parameters): string =>
        `${query.redirect_uri}?${new URLSearchParams(result)}`;
      response.send(
        renderConsentPage({
          email: TEST_ACCOUNT_EMAILS[provider],
          scope: query.scope,
          allowUrl: buildRedirectUrl(this.approveRequest(query)),
          denyUrl: buildRedirectUrl({state: query.state, error: 'access_denied'}),
        }),
      );
    });
    this.router.post('/token', ({body}, response) => {
      if (this.isUnavailable) {
        response.status(503).json({error: 'temporarily_unavailable'});
      } else if (body.client_id !== FAKE_CLIENT.id || body.client_secret !== FAKE_CLIENT.secret) {
        response.status(401).json({error: 'invalid_client'});
      } else {
        const tokens =
          body.grant_type === 'refresh_token' ? this.refreshTokens(body) : this.redeemCode(body);
        response.status(tokens ? 200 : 400).json(tokens ?? {error: 'invalid_grant'});
      }
    });
    this.router.post('/revoke', ({body}, response) => {
      const claims = decodeToken('refresh', body.token);
      if (claims) {
        this.revokedGrantIds.add(claims.grantId);
      }
      response.status(claims ? 200 : 400).json({});
    });
  }

  /** Consents to the authorization request `query`, as the test account or as `query.login_hint`. */
  approveRequest(query: Parameters): {state: string; code: string} {
    const code = `4/${randomUUID()}`;
    this.requestsByCode.set(code, query);
    return {state: query.state, code};
  }

  revokeAllGrants(): void {
    this.grantIds.forEach(grantId => this.revokedGrantIds.add(grantId));
  }

  private issueTokens(claims: TokenClaims, hasRefreshToken: boolean): object {
    return {
      token_type: 'Bearer',
      expires_in: 3599,
      scope: claims.scope,
      access_token: encodeToken('access', claims),
      id_token: encodeToken('id', {sub: `subject-${claims.email}`, email: claims.email}),
      refresh_token: hasRefreshToken ? encodeToken('refresh', claims) : undefined,
    };
  }

  private redeemCode(body: Parameters): object | undefined {
    const query = this.requestsByCode.get(body.code);
    this.requestsByCode.delete(body.code);
    const challenge = createHash('sha256')
      .update(body.code_verifier ?? '')
      .digest('base64url');
    if (query?.code_challenge !== challenge || query.redirect_uri !== body.redirect_uri) {
      return undefined;
    }
    const grantId = randomUUID();
    this.grantIds.push(grantId);
    return this.issueTokens(
      {email: query.login_hint ?? TEST_ACCOUNT_EMAILS[this.provider], scope: query.scope, grantId},
      query.access_type === 'offline' || query.scope.includes('offline_access'),
    );
  }

  private refreshTokens(body: Parameters): object | undefined {
    const claims = decodeToken('refresh', body.refresh_token);
    return claims && !this.revokedGrantIds.has(claims.grantId)
      ? this.issueTokens(claims, this.provider === 'microsoft')
      : undefined;
  }
}
