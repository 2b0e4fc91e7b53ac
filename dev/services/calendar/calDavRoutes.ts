import express, {type Response, Router} from 'express';
import escapeXml from 'lodash/escape';
import groupBy from 'lodash/groupBy';
import type {FakeCalendarAccount} from './fakeCalendarAccount';
import {formatIcsCalendar} from './icsRoutes';

export const CALDAV_LOGIN = {username: 'alex', password: 'app-password'};

/** Sends one `response` element for each href, with the given XML as its properties. */
function sendMultistatus(
  response: Response,
  resources: [href: string, properties: string][],
): void {
  const elements = resources.map(
    ([href, properties]) =>
      `<d:response><d:href>${href}</d:href><d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 200 OK</d:status></d:propstat></d:response>`,
  );
  response
    .status(207)
    .type('application/xml')
    .send(
      `<d:multistatus xmlns:d="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav">${elements.join('')}</d:multistatus>`,
    );
}

function findRangeBound(queryXml: string, attribute: 'start' | 'end'): number | undefined {
  const value = new RegExp(` ${attribute}="(\\w+)"`).exec(queryXml)?.[1];
  return value
    ? Date.parse(value.replace(/(....)(..)(..)T(..)(..)/, '$1-$2-$3T$4:$5:'))
    : undefined;
}

/** RFC 4791 discovery, `calendar-query` and `calendar-multiget`. Mount it at `/caldav`. */
export function createCalDavRoutes(account: FakeCalendarAccount): Router {
  const authorization = `Basic ${btoa(`${CALDAV_LOGIN.username}:${CALDAV_LOGIN.password}`)}`;
  return Router()
    .use(
      account.injectFailure,
      express.text({type: '*/xml', limit: '5mb'}),
      (request, response, next) => {
        if (request.get('Authorization') === authorization) {
          next();
        } else {
          response.set('WWW-Authenticate', 'Basic realm="CalDAV"').sendStatus(401);
        }
      },
    )
    .propfind(['/', '/principal'], (request, response) =>
      sendMultistatus(response, [
        [
          request.originalUrl,
          `<d:current-user-principal><d:href>/caldav/principal/</d:href></d:current-user-principal>
          <c:calendar-home-set><d:href>/caldav/calendars/</d:href></c:calendar-home-set>
          <c:calendar-user-address-set><d:href>mailto:${account.email}</d:href></c:calendar-user-address-set>`,
        ],
      ]),
    )
    .propfind('/calendars{/:calendarId}', ({params: {calendarId}}, response) =>
      sendMultistatus(
        response,
        account.calendars
          .filter(({id}) => !calendarId || id === calendarId)
          .map(({id, name}) => [
            `/caldav/calendars/${id}/`,
            `<d:displayname>${escapeXml(name)}</d:displayname>
            <d:resourcetype><d:collection/><c:calendar/></d:resourcetype>
            <c:supported-calendar-component-set><c:comp name="VEVENT"/></c:supported-calendar-component-set>`,
          ]),
      ),
    )
    .report('/calendars/:calendarId', ({params: {calendarId}, body}, response) => {
      const events = account.listEvents(
        calendarId,
        findRangeBound(body, 'start') ?? 0,
        findRangeBound(body, 'end') ?? Infinity,
      );
      const resources = Object.entries(groupBy(events, 'uid')).map(
        ([uid, series]): [string, string] => [
          `/caldav/calendars/${calendarId}/${encodeURIComponent(uid)}`,
          body.includes('calendar-data')
            ? `<c:calendar-data>${escapeXml(formatIcsCalendar(series, account.email))}</c:calendar-data>`
            : '<d:getetag>"1"</d:getetag>',
        ],
      );
      const isMultiget = body.includes('calendar-multiget');
      sendMultistatus(
        response,
        resources.filter(([href]) => !isMultiget || body.includes(`${href}<`)),
      );
    });
}
