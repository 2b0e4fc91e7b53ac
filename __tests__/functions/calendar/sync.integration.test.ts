import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import {buildUpdateWrite} from '../../../core/records/writes';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {buildFakeEvent, MAYA_ATTENDEE} from '../../support/calendar';
import {buildInteraction, NOW} from '../../support/factories';
import {startCalendarFixture} from './calendarFixture';

const PROVIDERS = ['google', 'microsoft', 'caldav', 'ics'] as const;
const TWELVE_EVENTS = times(12, index => buildFakeEvent({uid: `event-${index}`}));

async function connectWithNotes(provider = 'google', fakeEvent = buildFakeEvent()) {
  const fixture = await startCalendarFixture();
  const account = await fixture.connectAccount(provider, [fakeEvent]);
  const [{id: eventId}] = await fixture.listEvents();
  await fixture.owner.commit([buildUpdateWrite('events', eventId, {notes: 'Bring the numbers'})]);
  return {...fixture, account, eventId};
}

describe('providers', () => {
  test.each(PROVIDERS)('%s events are mapped to the same records', async provider => {
    const {connectAccount, listEvents} = await startCalendarFixture({timezone: 'Asia/Tokyo'});

    await connectAccount(provider, [
      buildFakeEvent({
        location: 'Café, 2nd floor',
        invitees: [
          {name: 'Maya Chen', email: 'Maya@Example.com'},
          {name: 'Room 4', email: 'room4@example.com', isRoom: true},
        ],
      }),
      buildFakeEvent({
        uid: 'b',
        title: 'Retreat',
        allDay: true,
        startAt: Date.parse('2027-01-14'),
        endAt: Date.parse('2027-01-16'),
      }),
      buildFakeEvent({uid: 'c', title: 'Sales call', isDeclined: true}),
      buildFakeEvent({uid: 'd', isCancelled: true}),
    ]);

    expect(sortBy(await listEvents(), 'title')).toMatchObject([
      {
        title: 'Pilot review',
        startAt: Date.parse('2027-01-12T12:00Z'),
        endAt: Date.parse('2027-01-12T13:00Z'),
        location: 'Café, 2nd floor',
        attendees: [MAYA_ATTENDEE],
        status: 'confirmed',
      },
      {
        title: 'Retreat',
        allDay: true,
        startAt: Date.parse('2027-01-13T15:00Z'),
        endAt: Date.parse('2027-01-15T15:00Z'),
      },
      {title: 'Sales call', status: 'declined'},
    ]);
  });

  test.each([
    ['google', /pageToken=5/],
    ['microsoft', /skip=5/],
  ])('%s paging restarts after a 410 and reads every page', async (provider, urlPattern) => {
    const {connectAccount, listEvents, server} = await startCalendarFixture();
    server.accounts[provider].failures.push({status: 410, urlPattern});

    await connectAccount(provider, TWELVE_EVENTS);

    expect(server.accounts[provider].failures).toEqual([]);
    expect(await listEvents()).toHaveLength(12);
  });

  test('an occurrence that all four providers hold is stored once', async () => {
    const {connectAccount, listEvents} = await startCalendarFixture();

    for (const provider of PROVIDERS) {
      await connectAccount(provider, [buildFakeEvent({originalStartAt: NOW + 2 * HOUR_MS})]);
    }

    expect(await listEvents()).toHaveLength(1);
  });
});

describe('reconciliation', () => {
  test('a moved event stays one event, with the owner fields and a briefing at the new time', async () => {
    const {account, owner, eventId, listEvents} = await connectWithNotes();
    const ownerFields = {professional: true, goals: 'Hire', customPosition: {lat: 1, lng: 2}};
    await owner.commit([buildUpdateWrite('events', eventId, ownerFields)]);

    await account.syncEvents([buildFakeEvent({startAt: Date.parse('2027-01-13T15:00Z')})]);

    expect(await listEvents()).toMatchObject([
      {
        id: eventId,
        notes: 'Bring the numbers',
        ...ownerFields,
        briefingDueAt: Date.parse('2027-01-13T14:00Z'),
      },
    ]);
  });

  test('an unchanged event is compared by its stored hash, not by its document', async () => {
    const {account, backend, owner, eventId, listEvents} = await connectWithNotes();
    await backend.services.firestore
      .doc(`users/${owner.ownerId}/events/${eventId}`)
      .update({title: 'Not read'});

    await account.syncEvents();

    expect(await listEvents()).toMatchObject([{title: 'Not read'}]);
  });

  test('a cancelled event without notes is deleted', async () => {
    const {connectAccount, listEvents} = await startCalendarFixture();
    const account = await connectAccount('caldav', [buildFakeEvent()]);

    await account.syncEvents([]);

    expect(await listEvents()).toEqual([]);
  });

  test('a cancelled event with notes is marked as cancelled', async () => {
    const {account, listEvents} = await connectWithNotes();

    await account.syncEvents([buildFakeEvent({isCancelled: true})]);

    expect(await listEvents()).toMatchObject([{status: 'cancelled', notes: 'Bring the numbers'}]);
  });

  test('a cancelled event with a linked interaction is marked as cancelled', async () => {
    const {connectAccount, listEvents, owner} = await startCalendarFixture();
    const account = await connectAccount('ics', [buildFakeEvent()]);
    await owner.saveRecords({
      interactions: [buildInteraction({eventId: (await listEvents())[0].id})],
    });

    await account.syncEvents([]);

    expect(await listEvents()).toMatchObject([{status: 'cancelled'}]);
  });

  test('an event that the window has passed stays', async () => {
    const {backend, connectAccount, listEvents} = await startCalendarFixture();
    const account = await connectAccount('google', [buildFakeEvent()]);
    backend.clock.now = NOW + 31 * DAY_MS;

    await account.syncEvents();

    expect(await listEvents()).toMatchObject([{status: 'confirmed'}]);
  });

  test('an event that is postponed past the window moves there', async () => {
    const {account, listEvents} = await connectWithNotes();

    await account.syncEvents([buildFakeEvent({startAt: Date.parse('2027-09-01T10:00Z')})]);

    expect(await listEvents()).toMatchObject([
      {status: 'confirmed', startAt: Date.parse('2027-09-01T10:00Z')},
    ]);
  });

  test('a past event that a feed drops stays', async () => {
    const {connectAccount, listEvents} = await startCalendarFixture();
    const account = await connectAccount('ics', [buildFakeEvent({startAt: NOW - 2 * HOUR_MS})]);

    await account.syncEvents([]);

    expect(await listEvents()).toMatchObject([{status: 'confirmed'}]);
  });

  test('a feed does not overwrite the copy of a provider account', async () => {
    const {connectAccount, listEvents} = await connectWithNotes();

    await connectAccount('ics', [buildFakeEvent({title: 'Busy', invitees: []})]);

    expect(await listEvents()).toMatchObject([{title: 'Pilot review', attendees: [MAYA_ATTENDEE]}]);
  });

  test('the other account takes a shared meeting over after a disconnection', async () => {
    const {account, connectAccount, listEvents} = await connectWithNotes();
    const feed = await connectAccount('ics', [buildFakeEvent({title: 'Feed copy'})]);

    await account.disconnect();
    await feed.syncEvents();

    expect(await listEvents()).toMatchObject([{title: 'Feed copy', calendarAccountId: feed.id}]);
  });
});

describe('failures', () => {
  test('a failure on a later page deletes nothing', async () => {
    const {connectAccount, listEvents} = await startCalendarFixture();
    const account = await connectAccount('google', TWELVE_EVENTS);
    account.fake.failures.push({status: 503, urlPattern: /pageToken=5/});

    const {body} = await account.syncEvents();

    expect(body.error).toBe('calendar_unavailable');
    expect(await listEvents()).toHaveLength(12);
  });

  test.each([
    ['microsoft', {status: 429, retryAfterSeconds: 3600}, 60],
    ['google', {status: 403, reason: 'rateLimitExceeded'}, 15],
    ['caldav', {status: 503, urlPattern: /principal/}, 15],
  ])('%s only backs off after %j', async (provider, failure, expectedMinuteCount) => {
    const account = await (await startCalendarFixture()).connectAccount(provider, []);
    account.fake.failures.push(failure);

    await account.syncEvents();

    expect(await account.read()).toMatchObject({
      state: 'active',
      error: 'calendar_unavailable',
      syncDueAt: NOW + expectedMinuteCount * MINUTE_MS,
    });
  });

  test('a revoked grant expires the account at the next scheduled sync', async () => {
    const {account, backend, providers} = await connectWithNotes();
    providers.oauth.google.revokeAllGrants();
    account.fake.failures.push({status: 401});

    await backend.runDueJobs(NOW + 15 * MINUTE_MS);

    expect(await account.read()).toMatchObject({state: 'expired', syncDueAt: null});
  });

  test('an outage of the token endpoint leaves the account active', async () => {
    const {account, backend, providers} = await connectWithNotes();
    providers.oauth.google.isUnavailable = true;
    backend.clock.now = NOW + DAY_MS;

    await account.syncEvents();

    expect(await account.read()).toMatchObject({state: 'active', error: 'calendar_unavailable'});
  });

  test.each([
    ['calendar_unauthorized', ({caldav}) => ({...caldav, password: 'incorrect'})],
    ['calendar_not_found', ({ics}) => ({url: ics.url.replace('climbing', 'missing')})],
    ['calendar_address_refused', ({ics}) => ({url: ics.url.replace('http:', 'https:')})],
  ])('a connection that fails with %s stores no account', async (expectedCode, getCredentials) => {
    const {owner, credentials} = await startCalendarFixture();

    const {body} = await owner.request('POST', '/calendar/accounts', {
      credentials: getCredentials(credentials),
    });

    expect(body.code).toBe(expectedCode);
    expect(await owner.listRecords('calendarAccounts')).toEqual([]);
  });
});

describe('accounts', () => {
  test('choosing another calendar replaces the events', async () => {
    const {connectAccount, listEvents} = await startCalendarFixture();
    const account = await connectAccount('google', [buildFakeEvent()]);
    account.fake.calendars[1].events = [buildFakeEvent({uid: 'dinner', title: 'Dinner'})];

    await account.selectCalendars(['family']);

    expect(await listEvents()).toMatchObject([{title: 'Dinner'}]);
  });

  test('reconnecting keeps the chosen calendars', async () => {
    const {connectAccount, owner} = await startCalendarFixture();
    await (await connectAccount('google', [])).selectCalendars(['family']);

    await connectAccount('google', []);

    expect(await owner.listRecords('calendarAccounts')).toMatchObject([
      {calendars: [{isSelected: false}, {isSelected: true}]},
    ]);
  });

  test('disconnecting keeps only the events with notes, as local events', async () => {
    const {account, listEvents} = await connectWithNotes();
    await account.syncEvents([buildFakeEvent(), buildFakeEvent({uid: 'other'})]);

    await account.disconnect();

    expect(await listEvents()).toMatchObject([
      {notes: 'Bring the numbers', calendarAccountId: null},
    ]);
  });

  test('disconnecting deletes the account, its credentials and its manifest', async () => {
    const {account, backend, owner} = await connectWithNotes('caldav');

    await account.disconnect();

    const collections = await backend.services.firestore
      .doc(`users/${owner.ownerId}`)
      .listCollections();
    expect(collections.map(({id}) => id)).toEqual(['events', 'tombstones']);
  });

  test('the readable record of a feed does not hold its secret address', async () => {
    const account = await (await startCalendarFixture()).connectAccount('ics', []);

    expect(JSON.stringify(await account.read())).not.toContain('climbing.ics');
  });

  test('another user cannot sync the account', async () => {
    const {account, backend} = await connectWithNotes();
    const otherUser = await backend.createAccount();

    expect((await otherUser.request('POST', `/calendar/accounts/${account.id}/sync`)).status).toBe(
      404,
    );
  });
});
