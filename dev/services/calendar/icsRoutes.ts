import {Router} from 'express';
import {escapeContentText, formatContentLines} from '../../../core/formats/contentLines';
import type {FakeCalendarAccount, FakeEvent} from './fakeCalendarAccount';

function listEventLines(event: FakeEvent, email: string): (string | undefined | false)[] {
  function formatTime(name: string, at: number): string {
    const value = new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');
    return event.allDay ? `${name};VALUE=DATE:${value.slice(0, 8)}` : `${name}:${value}`;
  }
  return [
    'BEGIN:VEVENT',
    `UID:${event.uid}`,
    `SUMMARY:${escapeContentText(event.title)}`,
    formatTime('DTSTART', event.startAt),
    formatTime('DTEND', event.endAt),
    event.originalStartAt !== undefined && formatTime('RECURRENCE-ID', event.originalStartAt),
    event.location && `LOCATION:${escapeContentText(event.location)}`,
    event.description && `DESCRIPTION:${escapeContentText(event.description)}`,
    event.isCancelled && 'STATUS:CANCELLED',
    `ORGANIZER;CN=Alex Rossi:mailto:${email}`,
    `ATTENDEE;PARTSTAT=${event.isDeclined ? 'DECLINED' : 'ACCEPTED'}:mailto:${email}`,
    ...event.invitees.map(
      invitee =>
        `ATTENDEE;CN="${invitee.name}";CUTYPE=${invitee.isRoom ? 'ROOM' : 'INDIVIDUAL'}:mailto:${invitee.email}`,
    ),
    'END:VEVENT',
  ];
}

export function formatIcsCalendar(events: FakeEvent[], email: string, name?: string): string {
  return formatContentLines([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Afterword//Fake calendar server//EN',
    name && `X-WR-CALNAME:${escapeContentText(name)}`,
    ...events.flatMap(event => listEventLines(event, email)),
    'END:VCALENDAR',
  ]);
}

/** Publishes each calendar as `/{calendarId}.ics`. */
export function createIcsRoutes(account: FakeCalendarAccount): Router {
  return Router()
    .use(account.injectFailure)
    .get('/:calendarId.ics', (request, response) => {
      const calendar = account.calendars.find(({id}) => id === request.params.calendarId);
      if (calendar) {
        response
          .type('text/calendar')
          .send(formatIcsCalendar(calendar.events, account.email, calendar.name));
      } else {
        response.sendStatus(404);
      }
    });
}
