import axios, {type AxiosResponse, isAxiosError} from 'axios';
import {MINUTE_MS} from '../../core/time/durations';

/** Enough for one upload chunk on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;

export class ApiError extends Error {
  constructor(
    /** The function's error code, or `network` when there was no response. */
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface ApiClient {
  /** Calls a function with the owner's ID token. Rejects with an `ApiError`. */
  request<Result = unknown>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    body?: object,
  ): Promise<Result>;
}

/** Cloud Functions itself answers 429, without a JSON body, when no instance is free. */
function getErrorCode({status, data}: AxiosResponse): string {
  return data?.code ?? (status === 429 ? 'rate_limited' : 'internal');
}

export function createApiClient(
  baseURL: string,
  getIdToken: (forceRefresh: boolean) => Promise<string>,
): ApiClient {
  const client = axios.create({baseURL, timeout: REQUEST_TIMEOUT_MS});
  let isTokenRefused = false;

  return {
    async request(method, url, body = {}) {
      try {
        const headers = {Authorization: `Bearer ${await getIdToken(isTokenRefused)}`};
        isTokenRefused = false;
        const response = await client.request({
          method,
          url,
          headers,
          data: method === 'GET' ? undefined : body,
        });
        return response.data;
      } catch (error) {
        const response = isAxiosError(error) ? error.response : undefined;
        isTokenRefused = response?.status === 401;
        const code = response ? getErrorCode(response) : 'network';
        throw new ApiError(code, response?.data?.message ?? (error as Error).message);
      }
    },
  };
}
