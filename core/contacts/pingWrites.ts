import {buildActivityDeleteWrite, buildActivityWrite} from '../feed/activityWrites';
import {buildCreateWrite, buildDeleteWrite, buildUpdateWrite, type Write} from '../records/writes';
import {buildTouchRemovalWrites, buildTouchWrites, type TouchRecords} from './touches';
import type {Ping, PingFields} from './types';

export function buildPingWrites(ownerId: string, ping: Ping): Write[] {
  return [
    buildCreateWrite('pings', ping),
    buildActivityWrite({ownerId, type: 'ping', refId: ping.id, at: ping.at}),
    ...buildTouchWrites([ping.contactId], ping.at),
  ];
}

export function buildPingDeletionWrites(records: TouchRecords, ping: Ping): Write[] {
  return [
    buildDeleteWrite('pings', ping.id),
    buildActivityDeleteWrite('ping', ping.id),
    ...buildTouchRemovalWrites(records, [ping.contactId], ping.id),
  ];
}

export function buildPingUpdateWrites(
  records: TouchRecords,
  ownerId: string,
  {id, contactId}: Ping,
  fields: PingFields,
): Write[] {
  return [
    buildUpdateWrite('pings', id, fields),
    buildActivityWrite({ownerId, type: 'ping', refId: id, at: fields.at}),
    ...buildTouchRemovalWrites(records, [contactId], id),
    ...buildTouchWrites([contactId], fields.at),
  ];
}
