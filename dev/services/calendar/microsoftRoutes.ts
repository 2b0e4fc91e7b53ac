import {Router} from 'express';
import {type FakeCalendarAccount, type FakeEvent, requireAccessToken} from './fakeCalendarAccount';

/** Wraps an iCalendar UID as Exchange does. */
function encodeGlobalObjectId(uid: string): string {
  const data = Buffer.from(`vCal-Uid\x01\0\0\0${uid}\0`);
  const header = Buffer.alloc(40);
  header.write('040000008200E00074C5B7101A82E008', 'hex');
  header.writeUInt32LE(data.length, 36);
  return Buffer.concat([header, data]).toString('hex').toUpperCase();
}

function formatTime(at: number): object {
  return {dateTime: new Date(at).toISOString().replace('Z', '0000'), timeZone: 'UTC'};
}

function formatEvent(event: FakeEvent, email: string): object {
  return {
    iCalUId: encodeGlobalObjectId(event.uid),
    type: event.originalStartAt ? 'occurrence' : 'singleInstance',
    subject: event.title,
    bodyPreview: event.description ?? '',
    start: formatTime(event.startAt),
    end: formatTime(event.endAt),
    originalStart: event.originalStartAt && new Date(event.originalStartAt).toISOString(),
    isAllDay: event.allDay ?? false,
    isCancelled: event.isCancelled ?? false,
    isOrganizer: true,
    responseStatus: {response: event.isDeclined ? 'declined' : 'organizer'},
    location: {displayName: event.location ?? '', coordinates: {}},
    organizer: {emailAddress: {name: 'Alex Rossi', address: email}},
    attendees: event.invitees.map(({name, email: address, isRoom}) => ({
      type: isRoom ? 'resource' : 'required',
      emailAddress: {name, address},
    })),
  };
}

/** Microsoft Graph v1.0. */
export function createMicrosoftRoutes(account: FakeCalendarAccount): Router {
  return Router()
    .use(account.injectFailure, requireAccessToken)
    .get('/me/calendars', (_request, response) => {
      response.json({
        value: account.calendars.map(({id, name}, index) => ({
          id,
          name,
          isDefaultCalendar: index === 0,
        })),
      });
    })
    .get('/me/calendars/:calendarId/calendarView', (request, response) => {
      const {startDateTime, endDateTime, $skip = '0'} = request.query as Record<string, string>;
      const events = account.listEvents(
        request.params.calendarId,
        Date.parse(startDateTime),
        Date.parse(endDateTime),
      );
      const {items, nextOffset} = account.getPage(events, Number($skip));
      const nextUrl = new URL(request.originalUrl, `http://${request.host}`);
      nextUrl.searchParams.set('$skip', nextOffset ?? '');
      response.json({
        value: items.map(event => formatEvent(event, account.email)),
        '@odata.nextLink': nextOffset && nextUrl.href,
      });
    });
}
