import max from 'lodash/max';
import type {AccountRecords} from '../records/collections';
import {buildUpdateWrite, type Write} from '../records/writes';

/** The collections whose records count as a touch. */
export type TouchRecords = Pick<AccountRecords, 'interactions' | 'pings' | 'tasks'>;

/** Advances `lastTouchAt` of each contact to `at`. A backdated touch never moves it backwards. */
export function buildTouchWrites(contactIds: string[], at: number): Write[] {
  return contactIds.map(id => buildUpdateWrite('contacts', id, {}, {maximum: {lastTouchAt: at}}));
}

function listTouches(records: TouchRecords, contactId: string): {id: string; at: number | null}[] {
  return [
    ...Object.values(records.pings).filter(ping => ping.contactId === contactId),
    ...Object.values(records.interactions)
      .filter(interaction => interaction.contactIds.includes(contactId))
      .map(({id, occurredAt}) => ({id, at: occurredAt})),
    ...Object.values(records.tasks)
      .filter(task => task.contactId === contactId)
      .map(({id, completedAt}) => ({id, at: completedAt})),
  ];
}

/** Recomputes `lastTouchAt` of each contact without the record whose id is `removedRecordId`. */
export function buildTouchRemovalWrites(
  records: TouchRecords,
  contactIds: string[],
  removedRecordId: string,
): Write[] {
  return contactIds.map(contactId => {
    const touches = listTouches(records, contactId).filter(({id}) => id !== removedRecordId);
    const lastTouchAt = max(touches.map(touch => touch.at)) ?? null;
    return buildUpdateWrite('contacts', contactId, {lastTouchAt});
  });
}
