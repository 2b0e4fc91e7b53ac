import express, {type Request, type RequestHandler, type Response, Router} from 'express';
import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import {MINUTE_MS} from '../../../core/time/durations';
import {HttpError} from './http';

const KB = 1024;
const MB = 1024 * KB;

export interface RequestLimit {
  /** The first entry whose prefix matches applies, and its routes share one count per caller. */
  pathPrefix: string;
  maxBodyByteCount: number;
  maxRequestsPerMinute: number;
}

/** Counted by owner. */
export const OWNER_LIMITS: RequestLimit[] = [
  {pathPrefix: '/uploads', maxBodyByteCount: 2 * MB, maxRequestsPerMinute: 3000},
  {pathPrefix: '/interactions', maxBodyByteCount: 16 * KB, maxRequestsPerMinute: 3000},
  {pathPrefix: '/account', maxBodyByteCount: 16 * KB, maxRequestsPerMinute: 3000},
  {pathPrefix: '/search', maxBodyByteCount: 16 * KB, maxRequestsPerMinute: 1200},
  {pathPrefix: '/import-previews', maxBodyByteCount: 64 * KB, maxRequestsPerMinute: 600},
  {pathPrefix: '/calendar', maxBodyByteCount: MB, maxRequestsPerMinute: 120},
  {pathPrefix: '/', maxBodyByteCount: 2 * MB, maxRequestsPerMinute: 300},
];

/** Counted by address, which a venue's guests or all of a provider's webhooks can share. */
export const PUBLIC_LIMITS: RequestLimit[] = [
  {pathPrefix: '/webhooks', maxBodyByteCount: 3 * MB, maxRequestsPerMinute: 12_000},
  {pathPrefix: '/c', maxBodyByteCount: KB, maxRequestsPerMinute: 3000},
  {pathPrefix: '/extension', maxBodyByteCount: MB, maxRequestsPerMinute: 300},
  {pathPrefix: '/unsubscribe', maxBodyByteCount: 16 * KB, maxRequestsPerMinute: 600},
  {pathPrefix: '/open', maxBodyByteCount: KB, maxRequestsPerMinute: 600},
  {pathPrefix: '/providers/callback', maxBodyByteCount: KB, maxRequestsPerMinute: 120},
];

/**
 * Returns the caller's IPv4 address or IPv6 subnet. Google's front end appends the address to
 * `X-Forwarded-For`, and earlier entries are the caller's own text.
 */
export function getCallerAddress(request: Request): string {
  return ipKeyGenerator(
    request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? request.ip ?? '',
  );
}

export function getRawBody(request: Request): Buffer | undefined {
  return (request as {rawBody?: Buffer}).rawBody;
}

/** Cloud Functions has already parsed the body, so there the parser's own limit never applies. */
function limitBodySize(maxBodyByteCount: number): RequestHandler {
  return (request, _response, next) => {
    if ((getRawBody(request)?.length ?? Number(request.get('Content-Length'))) > maxBodyByteCount) {
      throw new HttpError(413, 'too_large', `The body exceeds ${maxBodyByteCount} bytes.`);
    }
    next();
  };
}

/** Refuses a request beyond its limit, and otherwise sets its JSON `body` and its `rawBody`. */
export function enforceLimits(
  limits: RequestLimit[],
  getCallerId: (request: Request, response: Response) => string,
): Router {
  const router = Router();
  for (const {pathPrefix, maxBodyByteCount, maxRequestsPerMinute} of limits) {
    router.use(
      pathPrefix,
      rateLimit({
        windowMs: MINUTE_MS,
        limit: maxRequestsPerMinute,
        keyGenerator: getCallerId,
        message: {
          code: 'rate_limited',
          message: `The rate exceeds ${maxRequestsPerMinute} requests per minute.`,
        },
      }),
      limitBodySize(maxBodyByteCount),
      express.json({
        limit: maxBodyByteCount,
        verify: (request, _response, rawBody) => Object.assign(request, {rawBody}),
      }),
      (_request, _response, next) => next('router'),
    );
  }
  return router;
}
