import type {CalendarEvent} from '../../../core/calendar/types';
import {HttpError} from '../platform/http';
import {readRecord} from '../platform/records';
import {deleteEventRecords, type EventScope} from './eventRecords';

/** For a missing event, it also deletes the records that were written after its deletion. */
export async function requireEvent(scope: EventScope): Promise<CalendarEvent> {
  const event = await readRecord(scope.firestore, scope.ownerId, 'events', scope.eventId);
  if (!event) {
    await deleteEventRecords(scope);
    throw new HttpError(404, 'not_found', `Event ${scope.eventId} does not exist.`);
  }
  return event;
}
