import once from 'lodash/once';
import {
  createAccount,
  fetchCalendarObjects,
  fetchCalendars,
  fetchCalendarUserAddresses,
  getBasicAuthHeaders,
} from 'tsdav';
import type {CalDavCredentials} from '../../../../core/calendar/schemas';
import {CalendarError} from '../calendarError';
import {markOwner} from '../occurrences';
import type {OutboundFetch} from '../outbound/outboundFetch';
import {parseIcsEvents} from '../parseIcsEvents';
import {type CalendarClient, createResponseError} from './calendarClient';

/** tsdav's own errors can quote a response, so their messages are dropped. */
function rethrowAsCalendarError(error: unknown): never {
  throw error instanceof CalendarError
    ? error
    : new CalendarError('calendar_not_found', 'The server sent no valid CalDAV response.');
}

export function createCalDavClient(
  outboundFetch: OutboundFetch,
  {url, username, password}: CalDavCredentials,
): CalendarClient {
  // Discovery tries several paths and reports only the last failure, which can hide a 401.
  let requestError: unknown;

  const fetchDavResponse: OutboundFetch = async (...request) => {
    const response = await outboundFetch(...request);
    if (response.status === 401 || response.status === 429 || response.status >= 500) {
      requestError = createResponseError(response);
      throw requestError;
    }
    return response;
  };
  const options = {headers: getBasicAuthHeaders({username, password}), fetch: fetchDavResponse};

  const discoverAccount = once(() =>
    createAccount({...options, account: {accountType: 'caldav', serverUrl: url}}).catch(error =>
      rethrowAsCalendarError(requestError ?? error),
    ),
  );

  // A server without scheduling support has no such property.
  const loadOwnerAddresses = once(async () =>
    fetchCalendarUserAddresses({...options, account: await discoverAccount()}).catch(error =>
      error instanceof CalendarError ? Promise.reject(error) : [],
    ),
  );

  return {
    async listCalendars() {
      const account = await discoverAccount();
      const calendars = await fetchCalendars({...options, account}).catch(rethrowAsCalendarError);
      return calendars
        .filter(({components = []}) => components.length === 0 || components.includes('VEVENT'))
        .map(calendar => ({
          id: calendar.url,
          name: String(calendar.displayName || username),
          isSelected: true,
        }));
    },
    async listOccurrences(calendarId, range) {
      const objects = await fetchCalendarObjects({
        ...options,
        calendar: {url: calendarId},
        timeRange: {
          start: new Date(range.rangeStart).toISOString(),
          end: new Date(range.rangeEnd).toISOString(),
        },
        // The default filter drops objects whose names lack `.ics`.
        urlFilter: objectUrl => !objectUrl.endsWith('/'),
      }).catch(rethrowAsCalendarError);
      if (objects.length === 0) {
        return [];
      }
      const icsText = objects.map(({data}) => String(data).trim()).join('\n');
      const ownerEmails = (await loadOwnerAddresses()).map(address =>
        address.replace(/^mailto:/i, ''),
      );
      return parseIcsEvents({icsText, ...range}).map(occurrence =>
        markOwner(occurrence, ownerEmails),
      );
    },
  };
}
