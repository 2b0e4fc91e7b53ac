import {buildCalendarAccount, buildEvent, MAYA_ATTENDEE} from '../support/calendar';
import {OWNER_ID} from '../support/factories';
import {
  connectAs,
  describeCollectionRules,
  describeServerOnlyPath,
  storeAsServer,
} from '../support/rules';

describeCollectionRules('calendarAccounts', {
  record: buildCalendarAccount(),
  ownerOperations: ['get', 'list'],
});

describeCollectionRules('events', {
  record: buildEvent(),
  validUpdate: {title: 'Lunch', attendees: [], notes: 'Bring the numbers'},
  refusedFields: {
    ownerId: 'other',
    calendarAccountId: 'google',
    status: 'cancelled',
    briefing: 'Text',
    briefingStartAt: 1,
    followUpSent: true,
    lat: 1,
    title: 'x'.repeat(201),
    endAt: 1,
    attendees: Array(201).fill(MAYA_ATTENDEE),
    goals: 'x'.repeat(2001),
    customPosition: {lat: 91, lng: 0},
  },
});

describe('a synced event', () => {
  const path = 'users/owner/events/synced';
  const event = buildEvent({id: 'synced', calendarAccountId: 'google'});

  test.each([
    [
      'allowed',
      {
        notes: 'Text',
        professional: true,
        goals: 'Hire',
        customPosition: {lat: 38.7, lng: -9},
        briefingDueAt: 1,
      },
    ],
    ['denied', {title: 'Lunch'}],
    ['denied', {startAt: 1}],
    ['denied', {attendees: []}],
    ['denied', {calendarAccountId: null}],
    ['denied', {followUpSent: true}],
  ])('an update by the owner is %s with %j', async (expectedOutcome, fields) => {
    await storeAsServer(path, event);

    expect(await connectAs(OWNER_ID).update(path, fields)).toBe(expectedOutcome);
  });

  test.each([
    ['denied', 'confirmed'],
    ['allowed', 'cancelled'],
  ])('deletion by the owner is %s when it is %s', async (expectedOutcome, status) => {
    await storeAsServer(path, {...event, status});

    expect(await connectAs(OWNER_ID).delete(path)).toBe(expectedOutcome);
  });
});

describeServerOnlyPath('users/owner/calendarManifests/google');
