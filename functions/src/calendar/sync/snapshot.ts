import {createHash} from 'node:crypto';
import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';
import {
  MAX_ATTENDEE_COUNT,
  MAX_EVENT_LOCATION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
} from '../../../../core/calendar/events';
import type {Attendee, SyncedEventFields} from '../../../../core/calendar/types';
import {deriveId} from '../../../../core/records/ids';
import {assertOccurrenceCount} from '../calendarError';
import type {CalendarClient} from '../clients/calendarClient';
import {type Invitee, markOwner, type Occurrence, type OccurrenceRange} from '../occurrences';
import type {ManifestEntry} from './manifests';

const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_ATTENDEE_NAME_LENGTH = 100;
const EMAIL_PATTERN = /^[^\s@]{1,64}@[^\s@]{1,189}$/;
/** Google gives rooms and secondary calendars such addresses, and lists the latter as organizers. */
const GOOGLE_CALENDAR_ADDRESS = /[@.]calendar\.google\.com$/;

export interface FetchedEvent {
  id: string;
  externalId: string;
  fields: SyncedEventFields;
  entry: ManifestEntry;
}

/** Everything that one account has in a range, by event id. */
export type Snapshot = Map<string, FetchedEvent>;

export interface SnapshotSource {
  client: CalendarClient;
  calendarIds: string[];
  ownerEmails: string[];
}

export function hashValue(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 12);
}

function limitText(text: string, length: number): string {
  return truncate(text.trim(), {length, omission: '…'});
}

function listAttendees(invitees: Invitee[]): Attendee[] {
  const excludedEmails = new Set(
    invitees
      .filter(({isOwner, isResource}) => isOwner || isResource)
      .map(({email}) => email.toLowerCase()),
  );
  const attendees = invitees
    .map(({name, email}) => ({
      name:
        name.toLowerCase() === email.toLowerCase() ? '' : limitText(name, MAX_ATTENDEE_NAME_LENGTH),
      email: email.toLowerCase(),
      contactId: null,
    }))
    .filter(
      ({email}) =>
        EMAIL_PATTERN.test(email) &&
        !excludedEmails.has(email) &&
        !GOOGLE_CALENDAR_ADDRESS.test(email),
    );
  // Providers do not promise an order, and a different order would change the hash.
  const orderedAttendees = sortBy(attendees, ({name}) => name === '', 'name', 'email');
  return uniqBy(orderedAttendees, 'email').slice(0, MAX_ATTENDEE_COUNT);
}

/** Every calendar's copy of a meeting gets the same id, which a move does not change. */
function convertOccurrence(occurrence: Occurrence, calendarKey: string): FetchedEvent {
  const {uid, recurrenceId, startAt, endAt, allDay, location, lat, lng, invitees} = occurrence;
  const fields: SyncedEventFields = {
    title: limitText(occurrence.title, MAX_EVENT_TITLE_LENGTH),
    startAt,
    endAt,
    allDay,
    location: location && limitText(location, MAX_EVENT_LOCATION_LENGTH),
    description: limitText(occurrence.description, MAX_DESCRIPTION_LENGTH),
    lat,
    lng,
    attendees: listAttendees(invitees),
    status: invitees.some(({isOwner, hasDeclined}) => isOwner && hasDeclined)
      ? 'declined'
      : 'confirmed',
  };
  return {
    id: deriveId('event', uid, recurrenceId ?? ''),
    externalId: limitText(uid, MAX_DESCRIPTION_LENGTH),
    fields,
    entry: {hash: hashValue(fields), calendarKey, startAt, endAt},
  };
}

export async function fetchSnapshot(
  {client, calendarIds, ownerEmails}: SnapshotSource,
  range: OccurrenceRange,
): Promise<Snapshot> {
  const snapshot: Snapshot = new Map();
  for (const calendarId of calendarIds) {
    const calendarKey = hashValue(calendarId);
    for (const occurrence of await client.listOccurrences(calendarId, range)) {
      const event = convertOccurrence(markOwner(occurrence, ownerEmails), calendarKey);
      const otherCopy = snapshot.get(event.id);
      if (!otherCopy || isBetterCopy(event.fields, otherCopy.fields)) {
        snapshot.set(event.id, event);
      }
    }
    assertOccurrenceCount(snapshot.size);
  }
  return snapshot;
}

/** Published feeds often omit the attendees. */
export function isBetterCopy(copy: SyncedEventFields, otherCopy: SyncedEventFields): boolean {
  return copy.attendees.length > 0 && otherCopy.attendees.length === 0;
}
