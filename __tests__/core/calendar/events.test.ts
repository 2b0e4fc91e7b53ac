import {findNextMeeting, getEventDays, listAgendaEntries} from '../../../core/calendar/agenda';
import {createAttendeeMatcher} from '../../../core/calendar/attendees';
import {
  getEventChanges,
  getEventValues,
  moveStart,
  setAllDay,
} from '../../../core/calendar/eventForm';
import {
  getCurrentBriefing,
  getDueTimeChanges,
  getEventPosition,
} from '../../../core/calendar/events';
import {listEventReminders} from '../../../core/calendar/reminders';
import {icsCredentialsSchema} from '../../../core/calendar/schemas';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../core/time/durations';
import {buildEvent, MAYA_ATTENDEE} from '../../support/calendar';
import {buildContact, buildUser, NOW} from '../../support/factories';

/** An instant of January 2027 in the process's zone. */
function getLocalTime(day: number, hour = 0) {
  return new Date(2027, 0, day, hour).getTime();
}

describe('due times', () => {
  test('an event that is created inside the hour has its briefing due at once', () => {
    expect(buildEvent({startAt: NOW + 10 * MINUTE_MS}).briefingDueAt).toBe(NOW);
  });

  test('a new title changes no due time', () => {
    expect(getDueTimeChanges(buildEvent(), {title: 'Lunch'}, NOW)).toEqual({});
  });

  test('extending a meeting after its follow-up schedules no second one', () => {
    const event = buildEvent({startAt: NOW - 2 * HOUR_MS, followUpSent: true});

    expect(getDueTimeChanges(event, {endAt: NOW}, NOW)).toEqual({followUpDueAt: null});
  });

  test('a meeting that is rescheduled after its follow-up gets both alerts again', () => {
    const event = buildEvent({startAt: NOW - 2 * HOUR_MS, followUpSent: true});

    expect(
      getDueTimeChanges(event, {startAt: NOW + DAY_MS, endAt: NOW + DAY_MS + HOUR_MS}, NOW),
    ).toEqual({
      briefingDueAt: Date.parse('2027-01-13T08:00Z'),
      followUpDueAt: Date.parse('2027-01-13T10:30Z'),
    });
  });
});

test('getCurrentBriefing ignores a briefing for another start', () => {
  expect(getCurrentBriefing(buildEvent({briefing: 'Text', briefingStartAt: NOW}))).toBeNull();
});

test('getEventPosition prefers the position that the owner set', () => {
  expect(getEventPosition(buildEvent({lat: 1, lng: 2, customPosition: {lat: 3, lng: 4}}))).toEqual({
    lat: 3,
    lng: 4,
  });
});

describe('listEventReminders', () => {
  test('returns the briefing and the follow-up of a meeting', () => {
    expect(listEventReminders([buildEvent({id: 'pilot'})], buildUser(), NOW)).toMatchObject([
      {kind: 'briefing', at: Date.parse('2027-01-12T11:00Z'), link: 'afterword://events/pilot'},
      {
        kind: 'followUp',
        at: Date.parse('2027-01-12T13:30Z'),
        link: 'afterword://events/pilot/follow-up',
      },
    ]);
  });

  test.each([
    {status: 'cancelled'},
    {status: 'declined'},
    {attendees: []},
    {startAt: NOW - 70 * MINUTE_MS},
  ])('returns nothing for a new event with %j', fields => {
    expect(listEventReminders([buildEvent(fields)], buildUser(), NOW)).toEqual([]);
  });
});

describe('createAttendeeMatcher', () => {
  const maya = buildContact({id: 'maya', emails: ['maya@example.com']});

  test('ignores a deleted contact', () => {
    expect(createAttendeeMatcher({maya: {...maya, deletedAt: NOW}})(MAYA_ATTENDEE)).toBeUndefined();
  });

  test('follows a merge', () => {
    const duplicate = buildContact({id: 'duplicate', deletedAt: NOW, mergedIntoId: 'maya'});

    expect(
      createAttendeeMatcher({maya, duplicate})({name: 'Maya', email: '', contactId: 'duplicate'}),
    ).toBe(maya);
  });
});

describe('agenda', () => {
  test('an all-day event keeps its date in another zone', () => {
    const event = buildEvent({
      allDay: true,
      timeZone: 'Pacific/Auckland',
      startAt: Date.parse('2027-01-13T11:00Z'),
      endAt: Date.parse('2027-01-14T11:00Z'),
    });

    expect(getEventDays(event)).toEqual({firstDay: getLocalTime(14), lastDay: getLocalTime(14)});
  });

  test('an event is listed under each day that it covers, after an empty first day', () => {
    const entries = listAgendaEntries(
      [buildEvent({startAt: getLocalTime(13, 22), endAt: getLocalTime(15)})],
      getLocalTime(12),
      50,
    );

    expect(entries.map(({type, day}) => `${type} ${new Date(day).getDate()}`)).toEqual([
      'heading 12',
      'emptyDay 12',
      'heading 13',
      'event 13',
      'heading 14',
      'event 14',
    ]);
  });

  test('findNextMeeting prefers an imminent meeting to a long one in progress', () => {
    const events = [
      buildEvent({startAt: NOW - HOUR_MS, endAt: NOW + 8 * HOUR_MS}),
      buildEvent({id: 'imminent', startAt: NOW + 20 * MINUTE_MS}),
    ];

    expect(findNextMeeting(events, NOW)?.id).toBe('imminent');
  });
});

describe('event form', () => {
  const period = {startAt: getLocalTime(12, 10), endAt: getLocalTime(12, 12), allDay: false};

  test('moveStart keeps the duration', () => {
    expect(moveStart(period, getLocalTime(13, 15)).endAt).toBe(getLocalTime(13, 17));
  });

  test('setAllDay ends the event at the next midnight', () => {
    expect(setAllDay(period, true)).toEqual({
      startAt: getLocalTime(12),
      endAt: getLocalTime(13),
      allDay: true,
    });
  });

  test('getEventChanges returns only the edited field', () => {
    const values = getEventValues(buildEvent());

    expect(getEventChanges(values, values, {...values, title: 'Lunch'}, 'UTC')).toEqual({
      title: 'Lunch',
    });
  });
});

test.each([' webcal://example.com/a.ics ', 'example.com/a.ics'])(
  'icsCredentialsSchema converts "%s" to HTTPS',
  url => {
    expect(icsCredentialsSchema.validate({url})).toEqual({
      value: {url: 'https://example.com/a.ics'},
    });
  },
);
