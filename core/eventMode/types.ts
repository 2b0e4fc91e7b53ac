export const EVENT_LISTS = ['exhibitors', 'agendaItems', 'participants'] as const;

/** A collection that the owner fills for one event. */
export type EventList = (typeof EVENT_LISTS)[number];

export interface ListKey {
  eventId: string;
  list: EventList;
}

interface EventRecord {
  id: string;
  eventId: string;
}

/** Written only by the server. */
export interface Relevance {
  /** From 0 to 1. Null before the first ranking, and when nothing in the list is relevant. */
  score: number | null;
  /** The matching topics, in the owner's language. Empty when no topic matches. */
  reason: string;
}

export interface ExhibitorFields {
  name: string;
  description: string;
  booth: string;
}

export interface ExhibitorRelevance extends Relevance {
  /** The closest of the `contactCount` contacts who work for the exhibitor. */
  contactId: string | null;
  contactCount: number;
}

export interface Exhibitor extends EventRecord, ExhibitorFields, ExhibitorRelevance {
  starred: boolean;
}

export interface AgendaItemFields {
  title: string;
  description: string;
  location: string;
  startAt: number;
  endAt: number;
}

export interface AgendaItem extends EventRecord, AgendaItemFields, Relevance {
  selected: boolean;
}

export interface ParticipantFields {
  name: string;
  email: string;
  jobTitle: string;
  company: string;
  school: string;
  interests: string;
}

export interface Participant extends EventRecord, ParticipantFields {
  contactId: string | null;
}

export interface EventListFields {
  exhibitors: ExhibitorFields;
  agendaItems: AgendaItemFields;
  participants: ParticipantFields;
}

export type ListItemFields = EventListFields[EventList];
export type ListItem = Exhibitor | AgendaItem | Participant;

/** A person worth meeting. Written only by the server. */
export interface Match extends EventRecord {
  name: string;
  reason: string;
  score: number;
  /** Null for a contact who is only on the calendar invitation. */
  participantId: string | null;
  contactId: string | null;
}

export type FollowUpOutcome = 'ping' | 'task' | 'skipped';

/** The owner met a contact at an event. */
export interface Encounter extends EventRecord {
  /** Null once the contact has been erased. */
  contactId: string | null;
  /** The ping that holds the owner's note. */
  pingId: string | null;
  metAt: number;
  outcome: FollowUpOutcome | null;
}
