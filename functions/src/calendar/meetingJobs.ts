import once from 'lodash/once';
import pMap from 'p-map';
import type {User} from '../../../core/account/types';
import {getBriefingTime, getFollowUpTime, isMeeting} from '../../../core/calendar/events';
import {buildEventActivityWrite} from '../../../core/calendar/eventWrites';
import {
  type AttendeeBriefing,
  buildBriefingReminder,
  buildFollowUpReminder,
  formatBriefingText,
} from '../../../core/calendar/reminders';
import type {CalendarEvent} from '../../../core/calendar/types';
import {BRIEFING_INTERACTION_COUNT, buildBriefing} from '../../../core/contacts/briefing';
import type {Contact} from '../../../core/contacts/types';
import {buildUpdateWrite} from '../../../core/records/writes';
import {sendNotification} from '../notifications/sendNotification';
import type {DueJobPayload} from '../platform/dispatchDueJobs';
import type {PlatformServices} from '../platform/featureModule';
import {commitWrites, getCollectionRef, queryRecords, readRecord} from '../platform/records';
import {readAttendeeContacts} from './attendeeContacts';

const CONTACT_CONCURRENCY = 10;
const RECENT_PING_COUNT = 10;
const NOTIFIED_ATTENDEE_COUNT = 3;

async function readMeeting(
  {firestore}: PlatformServices,
  ownerId: string,
  eventId: string,
): Promise<{user?: User; event?: CalendarEvent}> {
  const event = await readRecord(firestore, ownerId, 'events', eventId);
  return event && isMeeting(event)
    ? {event, user: await readRecord(firestore, ownerId, 'users', ownerId)}
    : {};
}

async function buildAttendeeBriefings(
  {firestore, getNow}: PlatformServices,
  user: User,
  event: CalendarEvent,
): Promise<AttendeeBriefing[]> {
  const loadNotedEvents = once(() =>
    queryRecords(getCollectionRef(firestore, user.id, 'events').where('notes', '>', '')),
  );

  async function buildContactBriefing(contact: Contact): Promise<AttendeeBriefing> {
    const [enrichment, interactions, tasks, pings, importantDates] = await Promise.all([
      readRecord(firestore, user.id, 'enrichments', contact.id),
      queryRecords(
        getCollectionRef(firestore, user.id, 'interactions')
          .where('contactIds', 'array-contains', contact.id)
          .orderBy('occurredAt', 'desc')
          .limit(BRIEFING_INTERACTION_COUNT),
      ),
      queryRecords(
        getCollectionRef(firestore, user.id, 'tasks')
          .where('contactId', '==', contact.id)
          .where('completedAt', '==', null),
      ),
      queryRecords(
        getCollectionRef(firestore, user.id, 'pings')
          .where('contactId', '==', contact.id)
          .orderBy('at', 'desc')
          .limit(RECENT_PING_COUNT),
      ),
      queryRecords(
        getCollectionRef(firestore, user.id, 'importantDates').where('contactId', '==', contact.id),
      ),
    ]);
    const input = {
      contact,
      enrichment,
      interactions,
      tasks,
      pings,
      importantDates,
      now: getNow(),
      timeZone: user.timezone,
    };
    const briefing = buildBriefing({...input, events: []});
    // Notes on events cannot be queried by attendee, and the stored text needs them only as a last resort.
    return {
      name: contact.name,
      ...(briefing.hasHistory
        ? briefing
        : buildBriefing({...input, events: await loadNotedEvents()})),
    };
  }

  const contacts = await readAttendeeContacts(firestore, user.id, event.attendees);
  return pMap(contacts, buildContactBriefing, {concurrency: CONTACT_CONCURRENCY});
}

export async function sendBriefing(
  services: PlatformServices,
  ownerId: string,
  {recordId, dueAt}: DueJobPayload,
): Promise<void> {
  const {user, event} = await readMeeting(services, ownerId, recordId);
  // An event that was postponed after this job was enqueued has a later job.
  if (!user || !event || dueAt < getBriefingTime(event) || event.endAt <= services.getNow()) {
    return;
  }
  const briefing = formatBriefingText(await buildAttendeeBriefings(services, user, event), user);
  await commitWrites(services.firestore, ownerId, [
    buildUpdateWrite('events', event.id, {
      briefing,
      briefingStartAt: event.startAt,
      // A meeting that was rescheduled after its follow-up has another one pending.
      followUpSent: event.followUpSent && event.followUpDueAt === null,
    }),
  ]);
  await sendNotification(services, ownerId, {
    ...buildBriefingReminder(event, user),
    body: briefing.split('\n').slice(0, NOTIFIED_ATTENDEE_COUNT).join('\n'),
  });
}

export async function sendFollowUp(
  services: PlatformServices,
  ownerId: string,
  {recordId, dueAt}: DueJobPayload,
): Promise<void> {
  const {user, event} = await readMeeting(services, ownerId, recordId);
  if (!user || !event || dueAt !== getFollowUpTime(event)) {
    return;
  }
  await sendNotification(services, ownerId, buildFollowUpReminder(event, user));
  await commitWrites(services.firestore, ownerId, [
    buildUpdateWrite('events', event.id, {followUpSent: true}),
    buildEventActivityWrite(event),
  ]);
}
