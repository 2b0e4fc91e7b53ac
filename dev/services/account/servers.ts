import express from 'express';
import jwt from 'jsonwebtoken';
import {PORTS} from '../../addresses';
import {type LoopbackServer, startLoopbackServer} from '../loopbackServer';

export interface FakeAppleServer extends LoopbackServer {
  /** Each refresh token is `refresh-` followed by its authorization code. */
  revokedTokens: string[];
}

/** Checks the claims that Apple documents, but not the signature. */
function isValidClientSecret(clientId: string, clientSecret: string): boolean {
  const token = jwt.decode(clientSecret, {complete: true});
  const {iss, sub, aud, iat, exp} = (token?.payload ?? {}) as jwt.JwtPayload;
  return (
    token?.header.alg === 'ES256' &&
    sub === clientId &&
    aud === 'https://appleid.apple.com' &&
    [token.header.kid, iss, iat, exp].every(Boolean)
  );
}

/** Serves the token and revocation endpoints of Sign in with Apple. */
export async function startFakeAppleServer(port: number = 0): Promise<FakeAppleServer> {
  const usedCodes = new Set<string>();
  const revokedTokens: string[] = [];
  const app = express().use(express.urlencoded(), ({body}, response, next) => {
    if (isValidClientSecret(body?.client_id, body?.client_secret)) {
      next();
    } else {
      response.status(400).json({error: 'invalid_client'});
    }
  });
  app.post('/auth/token', ({body}, response) => {
    if (body.grant_type !== 'authorization_code' || usedCodes.has(body.code)) {
      response.status(400).json({error: 'invalid_grant'});
      return;
    }
    usedCodes.add(body.code);
    response.json({token_type: 'Bearer', expires_in: 3600, refresh_token: `refresh-${body.code}`});
  });
  app.post('/auth/revoke', ({body}, response) => {
    revokedTokens.push(body.token);
    response.end();
  });
  return {...(await startLoopbackServer(app, port)), revokedTokens};
}

export async function startAccountServers(): Promise<LoopbackServer[]> {
  return [await startFakeAppleServer(PORTS.apple)];
}
