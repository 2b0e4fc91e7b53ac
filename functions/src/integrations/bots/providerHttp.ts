import {createHash, timingSafeEqual} from 'node:crypto';
import type {AxiosError, AxiosInstance, CreateAxiosDefaults} from 'axios';
import {MINUTE_MS} from '../../../../core/time/durations';
import {createHttpClient} from '../../platform/httpClient';

const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

interface ErrorBody {
  /** Telegram's form. */
  description?: string;
  /** WhatsApp's form. */
  error?: {code?: number};
}

/** WhatsApp reports rate limits and an expired token with these codes and a 4xx status. */
const TRANSIENT_WHATSAPP_CODES = ['4', '190', '80007', '130429', '131056'];

/** A failed request to a messaging provider. Unlike an `AxiosError`, it holds no URL or token. */
export class ProviderError extends Error {
  constructor(
    /** 0 when there was no response. */
    readonly status: number,
    /** Telegram's description or WhatsApp's error code. */
    readonly reason: string,
  ) {
    super(`The messaging provider responded with status ${status} and reason "${reason}".`);
  }

  /** Whether the same request can never succeed, as when the recipient has blocked the bot. */
  get isPermanent(): boolean {
    return [400, 403, 404].includes(this.status) && !TRANSIENT_WHATSAPP_CODES.includes(this.reason);
  }
}

export function createProviderClient(options: CreateAxiosDefaults): AxiosInstance {
  const client = createHttpClient({timeout: MINUTE_MS, ...options});
  client.interceptors.response.use(null, ({response, code}: AxiosError<ErrorBody | undefined>) => {
    const reason = response?.data?.description ?? response?.data?.error?.code ?? code;
    throw new ProviderError(response?.status ?? 0, String(reason));
  });
  return client;
}

/** Rejects with a transient error when a malformed response gave no `url` or the wrong content. */
export async function downloadFile(
  client: AxiosInstance,
  url: string | undefined,
  expectedByteCount: number | undefined,
): Promise<Buffer> {
  if (!url) {
    throw new ProviderError(200, 'The file has no URL');
  }
  const {data} = await client.get<Buffer>(url, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  if (expectedByteCount && data.length !== expectedByteCount) {
    throw new ProviderError(200, `The file has ${data.length} of ${expectedByteCount} bytes`);
  }
  return data;
}

/** Compares in constant time. */
export function isSameSecret(actual: unknown, expected: string): boolean {
  const hash = (text: string): Buffer => createHash('sha256').update(text).digest();
  return typeof actual === 'string' && timingSafeEqual(hash(actual), hash(expected));
}
