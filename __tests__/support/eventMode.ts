import type {CalendarEvent} from '../../core/calendar/types';
import {createListItem} from '../../core/eventMode/listItems';
import type {
  AgendaItem,
  Encounter,
  Exhibitor,
  Match,
  Participant,
} from '../../core/eventMode/types';
import {generateId} from '../../core/records/ids';
import {HOUR_MS} from '../../core/time/durations';
import {buildEvent} from './calendar';

export const SUMMIT_START = Date.parse('2027-01-14T09:00Z');

/** A professional event on Thursday 14 January 2027, from 09:00 to 18:00 in London. */
export function buildSummit(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  const {startAt = SUMMIT_START} = fields;
  return buildEvent({
    id: 'summit',
    title: 'Product Summit',
    startAt,
    endAt: startAt + 9 * HOUR_MS,
    attendees: [],
    professional: true,
    ...fields,
  });
}

export function buildExhibitor(fields: Partial<Exhibitor> = {}) {
  const defaults = {
    id: generateId(),
    eventId: 'summit',
    name: 'Kumo Labs',
    description: '',
    booth: '',
  };
  return {...createListItem('exhibitors', defaults), ...fields} as Exhibitor;
}

export function buildAgendaItem(fields: Partial<AgendaItem> = {}) {
  const {startAt = SUMMIT_START} = fields;
  const defaults = {
    id: generateId(),
    eventId: 'summit',
    title: 'Keynote',
    description: '',
    location: '',
    startAt,
    endAt: startAt + HOUR_MS,
  };
  return {...createListItem('agendaItems', defaults), ...fields} as AgendaItem;
}

export function buildParticipant(fields: Partial<Participant> = {}): Participant {
  return {
    id: generateId(),
    eventId: 'summit',
    name: 'Lena Fischer',
    email: '',
    jobTitle: '',
    company: '',
    school: '',
    interests: '',
    contactId: null,
    ...fields,
  };
}

export function buildMatch(fields: Partial<Match> = {}): Match {
  return {
    id: generateId(),
    eventId: 'summit',
    name: 'Lena Fischer',
    reason: 'Also studied at UCL',
    score: 0.45,
    participantId: null,
    contactId: null,
    ...fields,
  };
}

export function buildEncounter(fields: Partial<Encounter> = {}): Encounter {
  return {
    id: generateId(),
    eventId: 'summit',
    contactId: 'maya',
    pingId: null,
    metAt: SUMMIT_START,
    outcome: null,
    ...fields,
  };
}
