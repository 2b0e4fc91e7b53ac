import {createSelector} from '@reduxjs/toolkit';
import {listPeopleMet} from '../../../core/eventMode/encounters';
import type {EventList, Exhibitor, Match} from '../../../core/eventMode/types';
import type {RecordTypes} from '../../../core/records/collections';
import type {RootState} from '../store';
import {selectEventInteractions} from './calendarSelectors';
import {selectContactMap} from './contactSelectors';
import {createListSelector} from './recordSelectors';

type EventCollection = EventList | 'matches' | 'encounters';

/** Creates a selector of one event's records, in the order of `compare`. */
function createEventSelector<Name extends EventCollection>(
  collection: Name,
  compare?: (a: RecordTypes[Name], b: RecordTypes[Name]) => number,
): (state: RootState, eventId: string) => RecordTypes[Name][] {
  return createSelector(
    createListSelector(collection),
    (_state: RootState, eventId: string) => eventId,
    (records: RecordTypes[Name][], eventId: string) => {
      const eventRecords = records.filter(record => record.eventId === eventId);
      return compare ? eventRecords.sort(compare) : eventRecords;
    },
  );
}

function compareNames(a: {name: string}, b: {name: string}): number {
  return a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1;
}

function compareScores(a: Exhibitor | Match, b: Exhibitor | Match): number {
  return (b.score ?? 0) - (a.score ?? 0) || compareNames(a, b);
}

export const selectExhibitors = createEventSelector('exhibitors', compareScores);
export const selectMatches = createEventSelector('matches', compareScores);
export const selectParticipants = createEventSelector('participants', compareNames);
export const selectAgendaItems = createEventSelector(
  'agendaItems',
  (a, b) => a.startAt - b.startAt || (a.title < b.title ? -1 : 1),
);

const LIST_SELECTORS = {
  exhibitors: selectExhibitors,
  agendaItems: selectAgendaItems,
  participants: selectParticipants,
};

export function selectListItemCount(state: RootState, eventId: string, list: EventList): number {
  return LIST_SELECTORS[list](state, eventId).length;
}

export const selectPeopleMet = createSelector(
  createEventSelector('encounters'),
  selectEventInteractions,
  selectContactMap,
  (state: RootState) => state.sync.records.pings,
  (encounters, interactions, contacts, pings) =>
    listPeopleMet(encounters, interactions, {contacts, pings}),
);
