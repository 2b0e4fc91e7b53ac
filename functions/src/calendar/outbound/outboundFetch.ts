import {lookup} from 'node:dns/promises';
import axios, {type AxiosError, type AxiosResponse, type LookupAddress} from 'axios';
import {SECOND_MS} from '../../../../core/time/durations';
import {CalendarError} from '../calendarError';
import type {AddressPolicy} from './addressPolicy';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface OutboundLimits {
  /** After decompression. */
  maxResponseBytes: number;
  /** For a request with all of its redirects. */
  timeoutMs: number;
}

const DEFAULT_LIMITS: OutboundLimits = {maxResponseBytes: 25_000_000, timeoutMs: 30 * SECOND_MS};

/** Like `fetch`, but it rejects with a `CalendarError`. */
export type OutboundFetch = (url: string | URL | Request, init?: RequestInit) => Promise<Response>;

function translateError({cause, code, message}: AxiosError): CalendarError {
  if (cause instanceof CalendarError) {
    return cause;
  }
  return message.startsWith('maxContentLength')
    ? new CalendarError('calendar_too_large', 'The response exceeds maxResponseBytes.')
    : new CalendarError('calendar_unavailable', `The request failed with code ${code}.`);
}

function convertResponse({status, headers, data}: AxiosResponse<Buffer<ArrayBuffer>>): Response {
  return new Response(data.length > 0 ? data : null, {
    status,
    headers: Object.entries(headers).map(([name, value]): [string, string] => [
      name,
      String(value),
    ]),
  });
}

export function createOutboundFetch(
  policy: AddressPolicy,
  {maxResponseBytes, timeoutMs}: OutboundLimits = DEFAULT_LIMITS,
): OutboundFetch {
  function parseAllowedUrl(address: string, baseUrl?: URL): URL {
    const url = URL.canParse(address, baseUrl?.href) ? new URL(address, baseUrl) : null;
    if (!url || !policy.isAllowedUrl(url)) {
      throw new CalendarError('calendar_address_refused', 'The address policy refuses the URL.');
    }
    return url;
  }

  // The socket connects to the addresses that are checked here, so DNS cannot change in between.
  async function lookUpAllowedIps(hostname: string): Promise<[LookupAddress[]]> {
    const ips = (await lookup(hostname, {all: true})).map(({address}) => address);
    if (!ips.every(policy.isAllowedIp)) {
      throw new CalendarError('calendar_address_refused', 'The address policy refuses the host.');
    }
    return [ips];
  }

  return async (address, {method = 'GET', body, redirect, ...init} = {}) => {
    const signal = AbortSignal.timeout(timeoutMs);
    const headers = new Headers(init.headers);
    let url = parseAllowedUrl(String(address));

    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const response = await axios
        .request({
          url: url.href,
          method,
          headers: Object.fromEntries(headers),
          data: body,
          signal,
          adapter: 'http',
          lookup: lookUpAllowedIps,
          proxy: false,
          maxRedirects: 0,
          maxContentLength: maxResponseBytes,
          responseType: 'arraybuffer',
          validateStatus: null,
        })
        .then(convertResponse)
        .catch(error => Promise.reject(translateError(error)));

      const location = response.headers.get('Location');
      if (!location || redirect === 'manual' || !REDIRECT_STATUSES.includes(response.status)) {
        return response;
      }
      const nextUrl = parseAllowedUrl(location, url);
      if (nextUrl.origin !== url.origin) {
        headers.delete('Authorization');
      }
      url = nextUrl;
    }
    throw new CalendarError(
      'calendar_not_found',
      `The URL redirects more than ${MAX_REDIRECT_COUNT} times.`,
    );
  };
}
