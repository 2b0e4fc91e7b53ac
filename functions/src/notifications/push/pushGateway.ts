import type {NotificationContent} from '../../../../core/notifications/types';
import {SECOND_MS} from '../../../../core/time/durations';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export interface PushPayload extends NotificationContent {
  /** The installations that are signed in as the user. The gateway delivers to no others. */
  tokens: string[];
}

/** Both methods reject when the gateway is unreachable or refuses the request. */
export interface PushGateway {
  register(token: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

export function createHttpPushGateway(gatewayUrl: string, apiKey?: string): PushGateway {
  async function postJson(path: string, body: object): Promise<void> {
    const {ok, status} = await fetch(gatewayUrl.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && {Authorization: `Bearer ${apiKey}`}),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!ok) {
      throw Object.assign(
        new Error(`The push gateway responded to ${path} with status ${status}.`),
        {status},
      );
    }
  }

  return {
    register: token => postJson('/register', {token}),
    send: (userId, payload) => postJson('/send', {userId, payload}),
  };
}
