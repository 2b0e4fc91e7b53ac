import {buildActivityDeleteWrite, buildActivityWrite} from '../feed/activityWrites';
import {buildCreateWrite, buildDeleteWrite, type Write} from '../records/writes';
import {buildTouchRemovalWrites, buildTouchWrites, type TouchRecords} from './touches';
import type {Ping} from './types';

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
