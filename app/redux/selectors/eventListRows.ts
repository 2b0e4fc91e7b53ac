import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {getNextDayStart} from '../../../core/calendar/agenda';
import {findOverlaps} from '../../../core/eventMode/agenda';
import type {
  AgendaItem,
  EventList,
  Exhibitor,
  ListItem,
  ListKey,
  Match,
  Participant,
} from '../../../core/eventMode/types';
import {normalizeText, splitQuery} from '../../../core/text/normalizeText';
import type {RootState} from '../store';
import {
  selectAgendaItems,
  selectExhibitors,
  selectMatches,
  selectParticipants,
} from './eventModeSelectors';

export type EventListRow = {key: string} & (
  | {type: 'exhibitor'; exhibitor: Exhibitor}
  | {type: 'day'; day: number}
  | {type: 'agendaItem'; item: AgendaItem; overlappingTitle: string | undefined}
  | {type: 'section'; name: 'matches' | 'others' | 'everyone'; count: number}
  | {type: 'person'; match?: Match; participant?: Participant}
);

type ItemFilter = (item: ListItem | Match) => boolean;

const SEARCHED_FIELDS = ['name', 'booth', 'title', 'location', 'company', 'jobTitle'];

const getSearchText = weakMapMemoize((item: object) =>
  normalizeText(SEARCHED_FIELDS.map(field => (item as Record<string, unknown>)[field]).join(' ')),
);

function createItemFilter(query: string): ItemFilter {
  const terms = splitQuery(query);
  return item => terms.every(term => getSearchText(item).includes(term));
}

function listExhibitorRows(
  exhibitors: Exhibitor[],
  query: string,
  isMarkedOnly: boolean,
): EventListRow[] {
  return exhibitors
    .filter(({starred}) => starred || !isMarkedOnly)
    .filter(createItemFilter(query))
    .map(exhibitor => ({type: 'exhibitor', key: exhibitor.id, exhibitor}));
}

function listAgendaRows(items: AgendaItem[], query: string, isMarkedOnly: boolean): EventListRow[] {
  const overlaps = findOverlaps(items);
  const rows: EventListRow[] = [];
  let dayEnd = -Infinity;
  for (const item of items
    .filter(({selected}) => selected || !isMarkedOnly)
    .filter(createItemFilter(query))) {
    if (item.startAt >= dayEnd) {
      dayEnd = getNextDayStart(item.startAt);
      rows.push({type: 'day', key: String(dayEnd), day: item.startAt});
    }
    rows.push({
      type: 'agendaItem',
      key: item.id,
      item,
      overlappingTitle: overlaps.get(item.id)?.title,
    });
  }
  return rows;
}

function listPersonRows(
  matches: Match[],
  participants: Participant[],
  query: string,
): EventListRow[] {
  const isVisible = createItemFilter(query);
  const participantsById = new Map<string | null, Participant>(
    participants.map(person => [person.id, person]),
  );
  const matchedIds = new Set(matches.map(({participantId}) => participantId));
  // The match of a removed participant stays until the next ranking.
  const matchRows = matches.flatMap((match): EventListRow[] => {
    const participant = participantsById.get(match.participantId);
    const isListed =
      (participant ?? (match.participantId === null && match.contactId)) &&
      isVisible(participant ?? match);
    return isListed ? [{type: 'person', key: match.id, match, participant}] : [];
  });
  const otherRows = participants
    .filter(participant => !matchedIds.has(participant.id) && isVisible(participant))
    .map((participant): EventListRow => ({type: 'person', key: participant.id, participant}));

  const sections = [
    ['matches', matchRows],
    [matchRows.length > 0 ? 'others' : 'everyone', otherRows],
  ] as const;
  return sections.flatMap(([name, rows]): EventListRow[] =>
    rows.length > 0 ? [{type: 'section', key: name, name, count: rows.length}, ...rows] : [],
  );
}

const selectQuery = (_state: RootState, _eventId: string, query: string): string => query;
const selectIsMarkedOnly = (
  _state: RootState,
  _eventId: string,
  _query: string,
  isMarkedOnly: boolean,
): boolean => isMarkedOnly;

const ROW_SELECTORS: Record<
  EventList,
  (state: RootState, eventId: string, query: string, isMarkedOnly: boolean) => EventListRow[]
> = {
  exhibitors: createSelector(selectExhibitors, selectQuery, selectIsMarkedOnly, listExhibitorRows),
  agendaItems: createSelector(selectAgendaItems, selectQuery, selectIsMarkedOnly, listAgendaRows),
  participants: createSelector(selectMatches, selectParticipants, selectQuery, listPersonRows),
};

/** `isMarkedOnly` keeps the starred exhibitors or the selected agenda items. */
export function selectEventListRows(
  state: RootState,
  {eventId, list}: ListKey,
  query: string,
  isMarkedOnly: boolean,
): EventListRow[] {
  return ROW_SELECTORS[list](state, eventId, query, isMarkedOnly);
}
