import type {Firestore} from 'firebase-admin/firestore';
import type {CalendarEvent} from '../../../core/calendar/types';
import type {Interaction} from '../../../core/interactions/types';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../core/time/durations';
import {getCollectionRef, queryRecords, readRecord} from '../platform/records';

/** A recording can start before its meeting, and a voice note can follow it. */
const MARGIN_MS = 15 * MINUTE_MS;
const MAX_EVENT_DURATION_MS = 12 * HOUR_MS;

/** Returns the interaction's own event, else those under way in its middle, else those near it. */
export async function loadConcurrentEvents(
  firestore: Firestore,
  {ownerId, eventId, occurredAt, durationSec}: Interaction,
): Promise<CalendarEvent[]> {
  const linkedEvent = eventId && (await readRecord(firestore, ownerId, 'events', eventId));
  if (linkedEvent) {
    return [linkedEvent];
  }
  const middleAt = occurredAt + (durationSec * SECOND_MS) / 2;
  const startedEvents = await queryRecords(
    getCollectionRef(firestore, ownerId, 'events')
      .where('startAt', '>=', occurredAt - MAX_EVENT_DURATION_MS)
      .where('startAt', '<=', middleAt + MARGIN_MS),
  );
  const nearbyEvents = startedEvents.filter(
    ({status, allDay, endAt}) =>
      status === 'confirmed' && !allDay && endAt >= occurredAt - MARGIN_MS,
  );
  const ongoingEvents = nearbyEvents.filter(
    ({startAt, endAt}) => startAt <= middleAt && middleAt < endAt,
  );
  return ongoingEvents.length > 0 ? ongoingEvents : nearbyEvents;
}
