import type {CalendarProvider} from '../../../core/calendar/types';
import {CALDAV_LOGIN} from '../../../dev/services/calendar/calDavRoutes';
import {createDevCalendarServices} from '../../../dev/services/calendar/devServices';
import type {FakeEvent} from '../../../dev/services/calendar/fakeCalendarAccount';
import {startFakeCalendarServer} from '../../../dev/services/calendar/servers';
import {createCalendarModule} from '../../../functions/src/calendar/module';
import {registerCleanup} from '../../support/cleanup';
import {startTestProviders} from '../../support/providers';
import {startTestBackend} from '../../support/testBackend';

export async function startCalendarFixture(userFields = {}) {
  const providers = await startTestProviders();
  const server = await startFakeCalendarServer();
  registerCleanup(server.close);
  const backend = await startTestBackend([createCalendarModule], () => ({
    ...providers.services,
    ...createDevCalendarServices(server.url),
  }));
  const owner = await backend.createAccount(userFields);
  const credentials = {
    caldav: {url: server.url, ...CALDAV_LOGIN},
    ics: {url: `${server.url}/ics/climbing.ics`},
  };

  /** Connects an account whose primary calendar holds `events`. */
  async function connectAccount(provider: CalendarProvider, events: FakeEvent[]) {
    const fake = server.accounts[provider];
    fake.calendars[0].events = events;
    const request = credentials[provider]
      ? {credentials: credentials[provider]}
      : {
          connectionId: (
            await providers.connectAccount(backend.services, owner.ownerId, provider, 'calendar')
          ).id,
        };
    const {body} = await owner.request('POST', '/calendar/accounts', request);
    expect(body).toMatchObject({state: 'active'});
    return {
      id: body.id,
      fake,
      read: () => owner.readRecord('calendarAccounts', body.id),
      selectCalendars: (selectedCalendarIds: string[]) =>
        owner.request('POST', `/calendar/accounts/${body.id}/sync`, {selectedCalendarIds}),
      disconnect: () => owner.request('DELETE', `/calendar/accounts/${body.id}`),
      syncEvents(nextEvents = fake.calendars[0].events) {
        fake.calendars[0].events = nextEvents;
        return owner.request('POST', `/calendar/accounts/${body.id}/sync`);
      },
    };
  }

  return {
    backend,
    owner,
    providers,
    server,
    credentials,
    connectAccount,
    listEvents: () => owner.listRecords('events'),
  };
}
