import compact from 'lodash/compact';
import {getMidnight, type Invitee, type Occurrence} from '../occurrences';
import type {CalendarClient} from './calendarClient';
import type {ListItems} from './pagedApi';

interface GraphRecipient {
  emailAddress?: {name?: string | null; address?: string | null};
  type?: string;
}

interface GraphEvent {
  iCalUId: string;
  type: 'singleInstance' | 'occurrence' | 'exception';
  subject: string | null;
  bodyPreview: string | null;
  /** In UTC, without an offset. */
  start: {dateTime: string};
  end: {dateTime: string};
  originalStart?: string | null;
  isAllDay: boolean;
  isCancelled: boolean;
  isOrganizer: boolean;
  responseStatus: {response: string} | null;
  location: {displayName?: string; coordinates?: {latitude?: number; longitude?: number}} | null;
  organizer: GraphRecipient | null;
  attendees: GraphRecipient[];
}

interface GraphCalendar {
  id: string;
  name: string;
  isDefaultCalendar: boolean;
}

const EVENT_FIELDS =
  'iCalUId,type,subject,bodyPreview,start,end,originalStart,isAllDay,isCancelled,isOrganizer,responseStatus,location,organizer,attendees';

/** Class id, occurrence date, creation time with reserved bytes and size, data (MS-OXOCAL). */
const GLOBAL_OBJECT_ID = /^(040000008200E00074C5B7101A82E008)[0-9A-F]{8}([0-9A-F]{40})([0-9A-F]*)$/;
const FOREIGN_UID_PREFIX = 'vCal-Uid\x01\0\0\0';

/** Returns the UID that other calendars have for the meeting with Exchange's `iCalUId`. */
export function decodeGlobalObjectId(iCalUId: string): string {
  const [, classId, header, data] = GLOBAL_OBJECT_ID.exec(iCalUId.toUpperCase()) ?? [];
  if (!classId) {
    return iCalUId;
  }
  const text = Buffer.from(data, 'hex').toString();
  return text.startsWith(FOREIGN_UID_PREFIX)
    ? text.slice(FOREIGN_UID_PREFIX.length).replaceAll('\0', '')
    : `${classId}00000000${header}${data}`;
}

function listInvitees({attendees, organizer, isOrganizer, responseStatus}: GraphEvent): Invitee[] {
  const owner: Invitee = {
    name: '',
    email: (isOrganizer && organizer?.emailAddress?.address) || '',
    isOwner: true,
    isResource: false,
    hasDeclined: responseStatus?.response === 'declined',
  };
  const recipients = compact([...attendees, organizer]).map(({emailAddress, type}) => ({
    name: emailAddress?.name ?? '',
    email: emailAddress?.address ?? '',
    isOwner: false,
    isResource: type === 'resource',
    hasDeclined: false,
  }));
  return [owner, ...recipients];
}

function mapEvent(event: GraphEvent, timeZone: string): Occurrence {
  const parseTime = (dateTime: string): number =>
    event.isAllDay ? getMidnight(dateTime, timeZone) : Date.parse(`${dateTime}Z`);
  const originalStart = event.originalStart ?? `${event.start.dateTime}Z`;
  const recurrenceId = event.isAllDay ? originalStart.slice(0, 10) : Date.parse(originalStart);
  return {
    uid: decodeGlobalObjectId(event.iCalUId),
    recurrenceId: event.type === 'singleInstance' ? null : recurrenceId,
    title: event.subject ?? '',
    startAt: parseTime(event.start.dateTime),
    endAt: parseTime(event.end.dateTime),
    allDay: event.isAllDay,
    location: event.location?.displayName || null,
    description: event.bodyPreview ?? '',
    lat: event.location?.coordinates?.latitude ?? null,
    lng: event.location?.coordinates?.longitude ?? null,
    invitees: listInvitees(event),
  };
}

export function createMicrosoftClient(apiUrl: string, listItems: ListItems): CalendarClient {
  function listResources<Item>(path: string, query: Record<string, string> = {}): Promise<Item[]> {
    return listItems(
      `${apiUrl}${path}?${new URLSearchParams({$top: '500', ...query})}`,
      (body: {value: Item[]; '@odata.nextLink'?: string}) => ({
        items: body.value,
        nextUrl: body['@odata.nextLink'],
      }),
    );
  }

  return {
    async listCalendars() {
      const calendars = await listResources<GraphCalendar>('/me/calendars');
      return calendars.map(({id, name, isDefaultCalendar}) => ({
        id,
        name,
        isSelected: isDefaultCalendar,
      }));
    },
    async listOccurrences(calendarId, {rangeStart, rangeEnd, timeZone}) {
      const events = await listResources<GraphEvent>(
        `/me/calendars/${encodeURIComponent(calendarId)}/calendarView`,
        {
          startDateTime: new Date(rangeStart).toISOString(),
          endDateTime: new Date(rangeEnd).toISOString(),
          $select: EVENT_FIELDS,
        },
      );
      return events.filter(({isCancelled}) => !isCancelled).map(event => mapEvent(event, timeZone));
    },
  };
}
