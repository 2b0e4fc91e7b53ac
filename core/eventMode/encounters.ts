import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import type {CalendarEvent} from '../calendar/types';
import {buildPingWrites} from '../contacts/pingWrites';
import {buildTagWrites, normalizeTag} from '../contacts/tags';
import type {Contact, Ping} from '../contacts/types';
import type {Interaction} from '../interactions/types';
import type {AccountRecords} from '../records/collections';
import {deriveId, generateId} from '../records/ids';
import {buildCreateWrite, buildSetWrite, buildUpdateWrite, type Write} from '../records/writes';
import type {Encounter, FollowUpOutcome} from './types';

export interface PersonMet {
  contact: Contact;
  metAt: number;
  /** The owner's notes, then the summaries of the conversations at the event. */
  notes: string[];
  /** Empty for a contact who is only linked to one of the event's conversations. */
  encounterIds: string[];
  outcome: FollowUpOutcome | null;
}

/** Tags `contact` with the event's title, and stores `note` as a ping in the contact's timeline. */
export function buildEncounterWrites(
  event: CalendarEvent,
  contact: Contact,
  note: string,
  metAt: number,
): Write[] {
  const id = generateId();
  const contactId = contact.id;
  const ping: Ping = {id, contactId, channel: 'in_person', note: note || null, at: metAt};
  return [
    ...buildTagWrites([contact], compact([normalizeTag(event.title)]), []),
    ...buildPingWrites(event.ownerId, ping),
    buildCreateWrite('encounters', {
      id,
      eventId: event.id,
      contactId,
      pingId: id,
      metAt,
      outcome: null,
    }),
  ];
}

/** Returns each contact of one event's encounters and interactions once, first met first. */
export function listPeopleMet(
  encounters: Encounter[],
  interactions: Interaction[],
  {contacts, pings}: Pick<AccountRecords, 'contacts' | 'pings'>,
): PersonMet[] {
  const people = new Map<string, PersonMet>();

  function addMeeting(
    contactId: string | null,
    metAt: number,
    note?: string | null,
  ): PersonMet | null {
    const storedContact: Contact | undefined = contacts[contactId ?? ''];
    const contact = contacts[storedContact?.mergedIntoId ?? ''] ?? storedContact;
    if (contact?.deletedAt !== null) {
      return null;
    }
    const person = people.get(contact.id) ?? {
      contact,
      metAt,
      notes: [],
      encounterIds: [],
      outcome: null,
    };
    person.notes = compact([...person.notes, note]);
    people.set(contact.id, person);
    return person;
  }

  for (const {id, contactId, metAt, pingId, outcome} of sortBy(encounters, 'metAt')) {
    const person = addMeeting(contactId, metAt, pings[pingId ?? '']?.note);
    if (person) {
      person.encounterIds.push(id);
      person.outcome ??= outcome;
    }
  }
  for (const {contactIds, occurredAt, summary} of interactions) {
    contactIds.forEach(contactId => addMeeting(contactId, occurredAt, summary));
  }
  return sortBy([...people.values()], 'metAt');
}

export function buildOutcomeWrites(
  eventId: string,
  {contact, metAt, encounterIds}: PersonMet,
  outcome: FollowUpOutcome | null,
): Write[] {
  if (encounterIds.length > 0) {
    return encounterIds.map(id => buildUpdateWrite('encounters', id, {outcome}));
  }
  const id = deriveId('encounter', eventId, contact.id);
  return [
    buildSetWrite('encounters', {id, eventId, contactId: contact.id, pingId: null, metAt, outcome}),
  ];
}
