import express from 'express';
import {PORTS} from '../../addresses';
import {type LoopbackServer, startLoopbackServer} from '../loopbackServer';
import {createCalDavRoutes} from './calDavRoutes';
import {createGoogleRoutes} from './googleRoutes';
import {createIcsRoutes} from './icsRoutes';
import {createMicrosoftRoutes} from './microsoftRoutes';
import {createSampleAccounts, type FakeCalendarAccounts} from './sampleAccounts';

export interface FakeCalendarServer extends LoopbackServer {
  accounts: FakeCalendarAccounts;
}

export async function startFakeCalendarServer(port?: number): Promise<FakeCalendarServer> {
  const accounts = createSampleAccounts();
  const app = express()
    .use('/google', createGoogleRoutes(accounts.google))
    .use('/microsoft', createMicrosoftRoutes(accounts.microsoft))
    .use('/caldav', createCalDavRoutes(accounts.caldav))
    .all('/.well-known/caldav', (_request, response) => response.redirect(301, '/caldav/'))
    .use('/ics', createIcsRoutes(accounts.ics))
    // Lets another process publish a `FakeCalendar` as a feed, or replace one.
    .post('/feeds', express.json(), (request, response) => {
      accounts.ics.calendars.unshift(request.body);
      response.json({});
    });
  return {...(await startLoopbackServer(app, port)), accounts};
}

export async function startCalendarServers(): Promise<LoopbackServer[]> {
  return [await startFakeCalendarServer(PORTS.calendars)];
}
