import compact from 'lodash/compact';
import once from 'lodash/once';
import unescapeHtml from 'lodash/unescape';
import {getMidnight, type Occurrence} from '../occurrences';
import type {CalendarClient} from './calendarClient';
import type {ListItems} from './pagedApi';

type GoogleTime = {date: string} | {dateTime: string};

interface GooglePerson {
  email?: string;
  displayName?: string;
  /** The holder of the calendar that was listed, who is not the owner in a shared calendar. */
  self?: boolean;
  resource?: boolean;
  responseStatus?: string;
}

interface GoogleEvent {
  iCalUID: string;
  status?: string;
  eventType?: string;
  summary?: string;
  /** Can be HTML. */
  description?: string;
  location?: string;
  hangoutLink?: string;
  start: GoogleTime;
  end: GoogleTime;
  originalStartTime?: GoogleTime;
  organizer?: GooglePerson;
  attendees?: GooglePerson[];
}

interface GoogleCalendar {
  id: string;
  summary: string;
  summaryOverride?: string;
  primary?: boolean;
}

function parseTime(time: GoogleTime, timeZone: string): number {
  return 'date' in time ? getMidnight(time.date, timeZone) : Date.parse(time.dateTime);
}

function getRecurrenceId(originalStart: GoogleTime): Occurrence['recurrenceId'] {
  return 'date' in originalStart ? originalStart.date : Date.parse(originalStart.dateTime);
}

/** Removes the tags that Google's description editor produces. */
function removeFormatting(description: string): string {
  return unescapeHtml(
    description
      .replace(/<br ?\/?>|<\/(p|li|div)>/g, '\n')
      .replace(/<\/?(a|b|i|u|p|ul|ol|li|div|span|strong|em|html-blob)( [^<>]*)?>/g, '')
      .replaceAll('&nbsp;', ' '),
  ).trim();
}

function mapEvent(event: GoogleEvent, isPrimaryCalendar: boolean, timeZone: string): Occurrence {
  return {
    uid: event.iCalUID,
    recurrenceId: event.originalStartTime ? getRecurrenceId(event.originalStartTime) : null,
    title: event.summary ?? '',
    startAt: parseTime(event.start, timeZone),
    endAt: parseTime(event.end, timeZone),
    allDay: 'date' in event.start,
    location: event.location || (event.hangoutLink ?? null),
    description: removeFormatting(event.description ?? ''),
    lat: null,
    lng: null,
    invitees: compact([...(event.attendees ?? []), event.organizer]).map(person => ({
      name: person.displayName ?? '',
      email: person.email ?? '',
      isOwner: isPrimaryCalendar && person.self === true,
      isResource: person.resource === true,
      hasDeclined: person.responseStatus === 'declined',
    })),
  };
}

export function createGoogleClient(apiUrl: string, listItems: ListItems): CalendarClient {
  function listResources<Item>(path: string, query: Record<string, string>): Promise<Item[]> {
    const url = `${apiUrl}${path}?${new URLSearchParams(query)}`;
    return listItems(
      url,
      ({items = [], nextPageToken}: {items?: Item[]; nextPageToken?: string}) => ({
        items,
        nextUrl: nextPageToken && `${url}&pageToken=${encodeURIComponent(nextPageToken)}`,
      }),
    );
  }

  const loadCalendars = once(() =>
    listResources<GoogleCalendar>('/users/me/calendarList', {minAccessRole: 'reader'}),
  );

  return {
    async listCalendars() {
      return (await loadCalendars()).map(({id, summary, summaryOverride, primary = false}) => ({
        id,
        name: summaryOverride ?? summary,
        isSelected: primary,
      }));
    },
    async listOccurrences(calendarId, {rangeStart, rangeEnd, timeZone}) {
      const isPrimary = (await loadCalendars()).some(
        ({id, primary}) => primary && id === calendarId,
      );
      const events = await listResources<GoogleEvent>(
        `/calendars/${encodeURIComponent(calendarId)}/events`,
        {
          singleEvents: 'true',
          maxResults: '1000',
          timeMin: new Date(rangeStart).toISOString(),
          timeMax: new Date(rangeEnd).toISOString(),
        },
      );
      return events
        .filter(({status, eventType}) => status !== 'cancelled' && eventType !== 'workingLocation')
        .map(event => mapEvent(event, isPrimary, timeZone));
    },
  };
}
