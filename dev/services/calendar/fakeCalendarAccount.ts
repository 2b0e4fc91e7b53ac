import type {RequestHandler} from 'express';
import {readAccessToken} from '../providers/fakeOAuthServer';

export interface FakeInvitee {
  name: string;
  email: string;
  isRoom?: boolean;
}

/** One occurrence. An all-day event starts and ends at UTC midnights. */
export interface FakeEvent {
  uid: string;
  title: string;
  startAt: number;
  endAt: number;
  /** The account's holder is added as the organizer. */
  invitees: FakeInvitee[];
  allDay?: boolean;
  location?: string;
  description?: string;
  /** Set for an occurrence of a series. */
  originalStartAt?: number;
  isCancelled?: boolean;
  isDeclined?: boolean;
}

export interface FakeCalendar {
  id: string;
  name: string;
  events: FakeEvent[];
}

export interface FakeFailure {
  status: number;
  /** Without it, the next request fails. */
  urlPattern?: RegExp;
  retryAfterSeconds?: number;
  /** Google's error reason. */
  reason?: string;
}

export function formatIsoDate(at: number): string {
  return new Date(at).toISOString().slice(0, 10);
}

export const requireAccessToken: RequestHandler = (request, response, next) => {
  if (/calendar/i.test(readAccessToken(request)?.scope ?? '')) {
    next();
  } else {
    response.status(401).json({error: {code: 401, message: 'Invalid credentials.'}});
  }
};

/** The state behind one provider's protocol. Tests change its fields directly. */
export class FakeCalendarAccount {
  /** Small, so that every listing has several pages. */
  pageSize = 5;
  /** Each failure answers one matching request. */
  failures: FakeFailure[] = [];

  /** The first calendar is the primary one. */
  constructor(
    readonly email: string,
    public calendars: FakeCalendar[],
  ) {}

  readonly injectFailure: RequestHandler = (request, response, next) => {
    const index = this.failures.findIndex(
      ({urlPattern}) => urlPattern?.test(request.originalUrl) ?? true,
    );
    if (index === -1) {
      next();
      return;
    }
    const [{status, retryAfterSeconds, reason}] = this.failures.splice(index, 1);
    response
      .status(status)
      .set(retryAfterSeconds ? {'Retry-After': retryAfterSeconds} : {})
      .json({error: {code: status, errors: [{reason}]}});
  };

  listEvents(calendarId: string, rangeStart: number, rangeEnd: number): FakeEvent[] {
    const events = this.calendars.find(({id}) => id === calendarId)?.events ?? [];
    return events.filter(({startAt, endAt}) => startAt < rangeEnd && endAt > rangeStart);
  }

  getPage<Item>(items: Item[], offset: number): {items: Item[]; nextOffset?: string} {
    const endIndex = offset + this.pageSize;
    return {
      items: items.slice(offset, endIndex),
      nextOffset: endIndex < items.length ? String(endIndex) : undefined,
    };
  }
}
