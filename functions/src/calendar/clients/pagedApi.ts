import {assertOccurrenceCount, CalendarError} from '../calendarError';
import type {OutboundFetch} from '../outbound/outboundFetch';
import {createResponseError} from './calendarClient';

const MAX_PAGE_COUNT = 200;

export interface Page<Item> {
  items: Item[];
  nextUrl: string | undefined;
}

/** Reads every page of a JSON listing that starts at `firstUrl`. */
export type ListItems = <Body, Item>(
  firstUrl: string,
  readPage: (body: Body) => Page<Item>,
) => Promise<Item[]>;

async function readApiError(response: Response): Promise<CalendarError> {
  const text = await response.text();
  // Google sends both rate limits and a withdrawn scope with status 403.
  if (/usageLimits|LimitExceeded|quotaExceeded/.test(text)) {
    return createResponseError(response, 'calendar_unavailable');
  }
  return createResponseError(
    response,
    text.includes('insufficientPermissions') ? 'calendar_unauthorized' : undefined,
  );
}

export function createItemLister(
  outboundFetch: OutboundFetch,
  getAccessToken: (forceRefresh: boolean) => Promise<string>,
): ListItems {
  let accessToken: string | undefined;

  async function sendRequest(url: string, forceRefresh: boolean = false): Promise<Response> {
    if (!accessToken || forceRefresh) {
      accessToken = await getAccessToken(forceRefresh);
    }
    const response = await outboundFetch(url, {headers: {Authorization: `Bearer ${accessToken}`}});
    return response.status === 401 && !forceRefresh ? sendRequest(url, true) : response;
  }

  return async <Body, Item>(firstUrl: string, readPage: (body: Body) => Page<Item>) => {
    let items: Item[] = [];
    let url = firstUrl;
    let hasRestarted = false;

    for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
      const response = await sendRequest(url);
      // 410 means that the paging state has expired.
      if (response.status === 410 && !hasRestarted) {
        hasRestarted = true;
        items = [];
        url = firstUrl;
        continue;
      }
      if (!response.ok) {
        throw await readApiError(response);
      }
      const page = await (response.json() as Promise<Body>).then(readPage).catch(() => undefined);
      if (!Array.isArray(page?.items)) {
        throw new CalendarError(
          'calendar_unavailable',
          'The response is not a page of the listing.',
        );
      }
      items.push(...page.items);
      assertOccurrenceCount(items.length);
      if (!page.nextUrl) {
        return items;
      }
      url = page.nextUrl;
    }
    throw new CalendarError(
      'calendar_too_large',
      `The listing has more than ${MAX_PAGE_COUNT} pages.`,
    );
  };
}
