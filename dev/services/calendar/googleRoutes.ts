import {Router} from 'express';
import {deriveId} from '../../../core/records/ids';
import {
  type FakeCalendarAccount,
  type FakeEvent,
  formatIsoDate,
  requireAccessToken,
} from './fakeCalendarAccount';

function formatEvent(event: FakeEvent, email: string): object {
  const formatTime = (at: number): object =>
    event.allDay ? {date: formatIsoDate(at)} : {dateTime: new Date(at).toISOString()};
  const id = deriveId(event.uid, event.originalStartAt ?? '');
  if (event.isCancelled) {
    return {id, status: 'cancelled'};
  }
  return {
    id,
    iCalUID: event.uid,
    status: 'confirmed',
    summary: event.title,
    location: event.location,
    description: event.description,
    start: formatTime(event.startAt),
    end: formatTime(event.endAt),
    originalStartTime: event.originalStartAt && formatTime(event.originalStartAt),
    organizer: {email, self: true},
    attendees: [
      {email, self: true, responseStatus: event.isDeclined ? 'declined' : 'accepted'},
      ...event.invitees.map(invitee => ({
        email: invitee.email,
        displayName: invitee.name,
        resource: invitee.isRoom,
        responseStatus: 'accepted',
      })),
    ],
  };
}

/** Google Calendar API v3. */
export function createGoogleRoutes(account: FakeCalendarAccount): Router {
  return Router()
    .use(account.injectFailure, requireAccessToken)
    .get('/users/me/calendarList', (_request, response) => {
      response.json({
        items: account.calendars.map(({id, name}, index) => ({
          id,
          summary: name,
          ...(index === 0 && {primary: true}),
        })),
      });
    })
    .get('/calendars/:calendarId/events', (request, response) => {
      const {timeMin, timeMax, pageToken} = request.query as Record<string, string>;
      // Google can send an empty page before the last one.
      if (!pageToken) {
        response.json({items: [], nextPageToken: '0'});
        return;
      }
      const events = account.listEvents(
        request.params.calendarId,
        Date.parse(timeMin),
        Date.parse(timeMax),
      );
      const {items, nextOffset} = account.getPage(events, Number(pageToken));
      response.json({
        items: items.map(event => formatEvent(event, account.email)),
        nextPageToken: nextOffset,
      });
    });
}
