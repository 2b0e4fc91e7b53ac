import axios from 'axios';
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

export function createHttpPushGateway(baseURL: string, apiKey?: string): PushGateway {
  const client = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    maxRedirects: 0,
    headers: apiKey ? {Authorization: `Bearer ${apiKey}`} : {},
  });
  return {
    async register(token) {
      await client.post('/register', {token});
    },
    async send(userId, payload) {
      await client.post('/send', {userId, payload});
    },
  };
}
