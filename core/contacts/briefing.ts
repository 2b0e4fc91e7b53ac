import orderBy from 'lodash/orderBy';
import truncate from 'lodash/truncate';
import type {CalendarEvent} from '../calendar/types';
import {getSummaryPoints} from '../interactions/transcript';
import type {Interaction} from '../interactions/types';
import {isTaskOpen} from '../tasks/taskWrites';
import type {Task} from '../tasks/types';
import {DAY_MS, HOUR_MS} from '../time/durations';
import {listUpcomingDates} from './importantDates';
import type {Contact, Enrichment, ImportantDate, Ping, ProfileEntry} from './types';

export const BRIEFING_INTERACTION_COUNT = 5;
const LAST_INTERACTION_POINT_COUNT = 3;
const RECENT_NOTE_COUNT = 3;
const UPCOMING_DAY_COUNT = 30;
const MAX_ROLE_CHANGE_AGE_MS = 180 * DAY_MS;
const MAX_TEXT_LENGTH = 280;

export type BriefingLineKind =
  | 'lastInteraction'
  | 'ownerTask'
  | 'contactTask'
  | 'birthday'
  | 'anniversary'
  | 'customDate'
  | 'roleChange'
  | 'earlierInteraction'
  | 'ping'
  | 'contactNote'
  | 'eventNote'
  | 'profile'
  | 'interests';

export interface BriefingSource {
  /** With `contact` and `enrichment`, `id` is the contact's. */
  type: 'interaction' | 'task' | 'ping' | 'event' | 'contact' | 'enrichment';
  id: string;
  /** The position in the interaction's audio. */
  startMs?: number;
}

/** Holds only the owner's own text. The reader adds the wording for `kind`. */
export interface BriefingLine {
  kind: BriefingLineKind;
  /** Empty for a birthday, an anniversary, and an interaction or ping without any text. */
  text: string;
  /** The title of the interaction or event, or the previous role. */
  detail: string | null;
  /** When it happened or is due. For an important date, noon of its next occurrence. */
  at: number | null;
  source: BriefingSource;
}

export interface Briefing {
  contactId: string;
  /** False means "No prior context", although `lines` can still hold dates and the profile. */
  hasHistory: boolean;
  lines: BriefingLine[];
}

/** The lists may also hold other contacts' records. */
export interface BriefingInput {
  contact: Contact;
  enrichment?: Enrichment;
  interactions: Interaction[];
  tasks: Task[];
  pings: Ping[];
  importantDates: ImportantDate[];
  /** Only events that ended before `now` are used. */
  events: CalendarEvent[];
  now: number;
  timeZone: string;
}

function createLine(
  kind: BriefingLineKind,
  text: string,
  source: BriefingSource,
  {detail = null, at = null}: Partial<Pick<BriefingLine, 'detail' | 'at'>> = {},
): BriefingLine {
  const shortText = truncate(text.trim(), {length: MAX_TEXT_LENGTH, omission: '…'});
  return {kind, text: shortText, detail, at, source};
}

export function formatProfileEntry({title, organization}: ProfileEntry): string {
  return [title, organization].filter(Boolean).join(', ');
}

function listInteractionLines(interaction: Interaction, isLast: boolean): BriefingLine[] {
  const kind = isLast ? 'lastInteraction' : 'earlierInteraction';
  const source: BriefingSource = {type: 'interaction', id: interaction.id};
  const context = {
    detail: interaction.title ?? interaction.generatedTitle,
    at: interaction.occurredAt,
  };
  const lines = getSummaryPoints(interaction)
    .slice(0, isLast ? LAST_INTERACTION_POINT_COUNT : 1)
    .map(({text, startMs}) => createLine(kind, text, {...source, startMs}, context));
  if (lines.length === 0 || (isLast && interaction.notes)) {
    lines.push(createLine(kind, interaction.notes || (interaction.summary ?? ''), source, context));
  }
  return lines;
}

function listTaskLines({contact, tasks}: BriefingInput): BriefingLine[] {
  const openTasks = tasks.filter(task => task.contactId === contact.id && isTaskOpen(task));
  return orderBy(openTasks, ['assignee', 'dueAt'], ['desc', 'asc']).map(
    ({id, title, assignee, dueAt}) =>
      createLine(`${assignee}Task`, title, {type: 'task', id}, {at: dueAt}),
  );
}

function listDateLines({contact, importantDates, now, timeZone}: BriefingInput): BriefingLine[] {
  const dates = importantDates.filter(({contactId}) => contactId === contact.id);
  return listUpcomingDates(dates, now, timeZone, UPCOMING_DAY_COUNT).map(({date, startAt}) =>
    createLine(
      date.kind === 'custom' ? 'customDate' : date.kind,
      date.label ?? '',
      {type: 'contact', id: contact.id},
      {at: startAt + 12 * HOUR_MS},
    ),
  );
}

/** A changed role stays in the briefing while it is recent or newer than the last touch. */
function listRoleChangeLines({contact, enrichment, now}: BriefingInput): BriefingLine[] {
  const cutoffAt = Math.min(now - MAX_ROLE_CHANGE_AGE_MS, contact.lastTouchAt ?? 0);
  return orderBy(enrichment?.roleChanges, 'capturedAt', 'desc')
    .slice(0, 1)
    .filter(({capturedAt}) => capturedAt > cutoffAt)
    .map(({currentRole, previousRole, capturedAt}) =>
      createLine(
        'roleChange',
        formatProfileEntry(currentRole),
        {type: 'enrichment', id: contact.id},
        {detail: formatProfileEntry(previousRole), at: capturedAt},
      ),
    );
}

/** The last ping, and the earlier ones that have a note. */
function listPingLines({contact, pings}: BriefingInput): BriefingLine[] {
  const contactPings = pings.filter(({contactId}) => contactId === contact.id);
  return orderBy(contactPings, 'at', 'desc')
    .filter(({note}, index) => index === 0 || note)
    .slice(0, RECENT_NOTE_COUNT)
    .map(({id, note, at}) => createLine('ping', note ?? '', {type: 'ping', id}, {at}));
}

function listNoteLines({contact, events, now}: BriefingInput): BriefingLine[] {
  const emails = contact.emails.map(email => email.toLowerCase());
  const notedEvents = events.filter(
    ({notes, endAt, attendees}) =>
      notes &&
      endAt <= now &&
      attendees.some(
        ({contactId, email}) => contactId === contact.id || emails.includes(email.toLowerCase()),
      ),
  );
  const eventLines = orderBy(notedEvents, 'startAt', 'desc')
    .slice(0, RECENT_NOTE_COUNT)
    .map(({id, title, notes, startAt}) =>
      createLine('eventNote', notes, {type: 'event', id}, {detail: title, at: startAt}),
    );
  const contactLine = createLine('contactNote', contact.notes, {type: 'contact', id: contact.id});
  return [contactLine, ...eventLines].filter(({text}) => text);
}

function listProfileLines({contact, enrichment}: BriefingInput): BriefingLine[] {
  const {headline, currentRole, summary, location, interests = []} = enrichment?.dimensions ?? {};
  const description = headline || (currentRole && formatProfileEntry(currentRole)) || summary;
  const source: BriefingSource = {type: 'enrichment', id: contact.id};
  return [
    createLine('profile', [description, location].filter(Boolean).join('\n'), source),
    createLine('interests', interests.join(', '), source),
  ].filter(({text}) => text);
}

/** Returns what the owner should know before talking to `input.contact`, most useful first. */
export function buildBriefing(input: BriefingInput): Briefing {
  const {contact, interactions} = input;
  const linkedInteractions = interactions.filter(({contactIds}) => contactIds.includes(contact.id));
  const [lastLines = [], ...earlierLines] = orderBy(linkedInteractions, 'occurredAt', 'desc')
    .slice(0, BRIEFING_INTERACTION_COUNT)
    .map((interaction, index) => listInteractionLines(interaction, index === 0));
  const currentLines = [...lastLines, ...listTaskLines(input)];
  const olderLines = [...earlierLines.flat(), ...listPingLines(input), ...listNoteLines(input)];
  return {
    contactId: contact.id,
    hasHistory: currentLines.length + olderLines.length > 0,
    lines: [
      ...currentLines,
      ...listDateLines(input),
      ...listRoleChangeLines(input),
      ...olderLines,
      ...listProfileLines(input),
    ],
  };
}
