import {createAttendee} from '../../core/calendar/attendees';
import {createEvent} from '../../core/calendar/events';
import {buildEventCreationWrites} from '../../core/calendar/eventWrites';
import type {Attendee} from '../../core/calendar/types';
import {MINUTE_MS} from '../../core/time/durations';
import {sendBriefing} from '../../functions/src/calendar/meetingJobs';
import {getCollectionRef, queryRecords} from '../../functions/src/platform/records';
import type {SeedContext} from './seedContext';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The events are local, so that no sync moves them away from the time of seeding. */
export async function seedCalendar({
  services,
  ownerId,
  timezone,
  now,
  getInstant,
  commit,
}: SeedContext): Promise<void> {
  const contacts = await queryRecords(getCollectionRef(services.firestore, ownerId, 'contacts'));
  const listAttendees = (...ids: string[]): Attendee[] =>
    ids.flatMap(id => contacts.filter(contact => contact.id === id).map(createAttendee));
  const nextMeetingAt = (Math.floor(now / QUARTER_HOUR_MS) + 3) * QUARTER_HOUR_MS;

  const events = [
    {
      id: 'pilot-review',
      title: 'Pilot review with Northwind',
      startAt: nextMeetingAt,
      endAt: nextMeetingAt + 45 * MINUTE_MS,
      location: 'Video call',
      attendees: [
        ...listAttendees('maya', 'david'),
        {name: 'Lena Fischer', email: 'lena@example.com', contactId: null},
      ],
    },
    {
      id: 'lunch-with-amara',
      title: 'Lunch with Amara',
      startAt: getInstant(1, '13:00'),
      endAt: getInstant(1, '14:00'),
      location: 'Café Central',
      attendees: listAttendees('amara'),
    },
    {
      id: 'product-summit',
      title: 'Product Summit Europe',
      startAt: getInstant(2, '09:00'),
      endAt: getInstant(2, '18:00'),
      location: 'FIL, Lisbon',
      attendees: listAttendees('hiro', 'tomas', 'priya', 'elin', 'jonas'),
      professional: true,
      goals: 'Find an analytics partner and meet investors for our seed round',
      customPosition: {lat: 38.7707, lng: -9.0937},
    },
    {
      id: 'design-review',
      title: 'Design review',
      startAt: getInstant(-2, '15:00'),
      endAt: getInstant(-2, '15:45'),
      attendees: listAttendees('elin'),
      notes: 'Elin prefers the shorter onboarding. Show her the next draft.',
    },
  ];
  await commit(
    events.flatMap(fields =>
      buildEventCreationWrites(createEvent({ownerId, timeZone: timezone, ...fields}, now), now),
    ),
  );
  await sendBriefing(services, ownerId, {recordId: 'pilot-review', dueAt: now});
}
