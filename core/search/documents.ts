import compact from 'lodash/compact';
import type {CalendarEvent} from '../calendar/types';
import type {Contact, Enrichment, Ping, ProfileEntry} from '../contacts/types';
import {applySegmentCorrections, getSummaryPoints} from '../interactions/transcript';
import type {Interaction, TranscriptSegment} from '../interactions/types';
import type {Task} from '../tasks/types';
import type {Passage, SearchDocument} from './types';

// Each function returns the documents of one record: none when the record is not searchable.

function buildPassages(texts: (string | null)[]): Passage[] {
  return compact(texts).map(text => ({text}));
}

function joinFields(fields: (string | null)[]): string {
  return compact(fields).join(' · ');
}

function listProfileTexts(enrichment: Enrichment | undefined): string[] {
  const values: (string | ProfileEntry)[] = Object.values(enrichment?.dimensions ?? {}).flat();
  return compact(values).map(value =>
    typeof value === 'string' ? value : joinFields([value.title, value.organization]),
  );
}

export function buildContactDocuments(contact: Contact, enrichment?: Enrichment): SearchDocument[] {
  if (contact.deletedAt !== null || contact.mergedIntoId !== null) {
    return [];
  }
  const profileDocument: SearchDocument = {
    collection: 'contacts',
    id: contact.id,
    group: 'contacts',
    at: contact.lastTouchAt ?? contact.createdAt,
    title: contact.name,
    passages: buildPassages([
      joinFields([contact.title, contact.company]),
      joinFields(contact.tags),
      ...listProfileTexts(enrichment),
      ...contact.emails,
      ...contact.phones,
    ]),
  };
  if (!contact.notes) {
    return [profileDocument];
  }
  return [
    profileDocument,
    {...profileDocument, group: 'notes', title: '', passages: [{text: contact.notes}]},
  ];
}

export function buildInteractionDocuments(
  interaction: Interaction,
  segments: TranscriptSegment[],
): SearchDocument[] {
  const timedPassages = [
    ...applySegmentCorrections(segments, interaction.segmentCorrections),
    ...getSummaryPoints(interaction),
  ].map(({text, startMs}) => ({text, startMs}));
  return [
    {
      collection: 'interactions',
      id: interaction.id,
      group: 'interactions',
      at: interaction.occurredAt,
      title: interaction.title ?? interaction.generatedTitle ?? '',
      passages: [...timedPassages, ...buildPassages([interaction.notes])],
    },
  ];
}

/** `contacts` needs the ping's contact and, after a merge, the contact that replaced it. */
export function buildPingDocuments(
  {id, contactId, at, note}: Ping,
  contacts: Partial<Record<string, Contact>>,
): SearchDocument[] {
  const contact = contacts[contacts[contactId]?.mergedIntoId ?? contactId];
  return note && contact?.deletedAt === null
    ? [{collection: 'pings', id, group: 'notes', at, title: '', passages: [{text: note}]}]
    : [];
}

/** A proposed task is found through the transcript that it quotes. */
export function buildTaskDocuments({
  id,
  title,
  notes,
  proposed,
  createdAt,
}: Task): SearchDocument[] {
  const passages = buildPassages([notes]);
  return proposed
    ? []
    : [{collection: 'tasks', id, group: 'tasks', at: createdAt, title, passages}];
}

export function buildEventDocuments(event: CalendarEvent): SearchDocument[] {
  const {id, title, startAt} = event;
  const passages = buildPassages([
    event.notes,
    event.location,
    event.description,
    ...event.attendees.map(({name, email}) => name || email),
  ]);
  return event.status === 'cancelled'
    ? []
    : [{collection: 'events', id, group: 'events', at: startAt, title, passages}];
}
