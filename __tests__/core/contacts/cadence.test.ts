import {isCadenceOverdue, listDueContacts} from '../../../core/contacts/cadence';
import {
  buildPingDeletionWrites,
  buildPingUpdateWrites,
  buildPingWrites,
} from '../../../core/contacts/pingWrites';
import {DAY_MS} from '../../../core/time/durations';
import {
  applyToRecords,
  buildContact,
  buildPing,
  buildRecords,
  buildTask,
  NOW,
  OWNER_ID,
} from '../../support/factories';

test.each([
  [{cadenceDays: 7, lastTouchAt: NOW - 8 * DAY_MS}, true],
  [{cadenceDays: 7, lastTouchAt: NOW - 7 * DAY_MS}, false],
  [{cadenceDays: 7, createdAt: NOW - 8 * DAY_MS}, true],
  [{cadenceDays: 7, createdAt: NOW - 6 * DAY_MS}, false],
  [{cadenceDays: null, lastTouchAt: 0}, false],
])('isCadenceOverdue(%j) is %s', (fields, isOverdue) => {
  expect(isCadenceOverdue(buildContact(fields), NOW)).toBe(isOverdue);
});

function listDueIds(...fieldSets) {
  const contacts = fieldSets.map(fields => buildContact({cadenceDays: 7, createdAt: 0, ...fields}));
  return listDueContacts(contacts, NOW).map(({id}) => id);
}

test('listDueContacts orders by circle, then by how long the contact is overdue', () => {
  const ids = listDueIds(
    {id: 'unassigned'},
    {id: 'distant', circle: 5},
    {id: 'recent', circle: 1, lastTouchAt: DAY_MS},
    {id: 'oldest', circle: 1},
  );

  expect(ids).toEqual(['oldest', 'recent', 'distant', 'unassigned']);
});

test('listDueContacts leaves out deleted contacts and those snoozed past now', () => {
  const ids = listDueIds({deletedAt: NOW}, {snoozedUntil: NOW + 1}, {id: 'due', snoozedUntil: NOW});

  expect(ids).toEqual(['due']);
});

describe('lastTouchAt', () => {
  const ping = buildPing({at: NOW});
  const records = buildRecords({
    contacts: [buildContact({id: 'maya', lastTouchAt: NOW})],
    tasks: [buildTask({contactId: 'maya', status: 'done', completedAt: NOW - 5 * DAY_MS})],
    pings: [ping],
  });

  function getLastTouchAt(writes) {
    return applyToRecords(records, writes).contacts.maya.lastTouchAt;
  }

  test('does not move backwards for a backdated ping', () => {
    expect(getLastTouchAt(buildPingWrites(OWNER_ID, buildPing({at: NOW - DAY_MS})))).toBe(NOW);
  });

  test('returns to the previous touch when the latest ping is deleted', () => {
    expect(getLastTouchAt(buildPingDeletionWrites(records, ping))).toBe(NOW - 5 * DAY_MS);
  });

  test('follows a corrected ping date', () => {
    const writes = buildPingUpdateWrites(records, OWNER_ID, ping, {...ping, at: NOW - DAY_MS});

    expect(getLastTouchAt(writes)).toBe(NOW - DAY_MS);
  });
});
