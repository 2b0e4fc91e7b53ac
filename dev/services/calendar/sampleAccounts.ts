import {addDays} from 'date-fns/addDays';
import range from 'lodash/range';
import type {CalendarProvider} from '../../../core/calendar/types';
import {HOUR_MS} from '../../../core/time/durations';
import {TEST_ACCOUNT_EMAILS} from '../providers/fakeOAuthServer';
import {FakeCalendarAccount, type FakeEvent} from './fakeCalendarAccount';

export type FakeCalendarAccounts = Record<CalendarProvider, FakeCalendarAccount>;

const FEED_EMAIL = 'alex@climbing.example';

/** An event of one hour. An invitee's address is the first name at example.com. */
function createSampleEvent(
  title: string,
  dayOffset: number,
  hour: number,
  names: string[],
): FakeEvent {
  const startAt = addDays(Date.now(), dayOffset).setHours(hour, 0, 0, 0);
  const invitees = names.map(name => ({
    name,
    email: `${name.split(' ')[0].toLowerCase()}@example.com`,
  }));
  return {uid: title.replace(/\W+/g, '-'), title, startAt, endAt: startAt + HOUR_MS, invitees};
}

export function createSampleAccounts(): FakeCalendarAccounts {
  const weeklyEvents = range(-13, 60, 7)
    .map(dayOffset => createSampleEvent('Weekly check-in', dayOffset, 11, ['Priya Nair']))
    .map(event => ({...event, originalStartAt: event.startAt}));
  return {
    google: new FakeCalendarAccount(TEST_ACCOUNT_EMAILS.google, [
      {
        id: 'work',
        name: 'Work',
        events: [
          ...weeklyEvents,
          createSampleEvent('Roadmap workshop', 3, 14, ['Maya Chen', 'Noor Haddad']),
        ],
      },
      {id: 'family', name: 'Family', events: [createSampleEvent('Family dinner', 4, 19, [])]},
    ]),
    microsoft: new FakeCalendarAccount(TEST_ACCOUNT_EMAILS.microsoft, [
      {
        id: 'main',
        name: 'Calendar',
        events: [createSampleEvent('Board prep', 1, 16, ['David Okafor'])],
      },
    ]),
    caldav: new FakeCalendarAccount('alex@home.example', [
      {id: 'home', name: 'Home', events: [createSampleEvent('Dentist', 5, 8, [])]},
    ]),
    ics: new FakeCalendarAccount(FEED_EMAIL, [
      {
        id: 'climbing',
        name: FEED_EMAIL,
        events: [createSampleEvent('Bouldering night', 2, 19, ['Maya Chen'])],
      },
    ]),
  };
}
