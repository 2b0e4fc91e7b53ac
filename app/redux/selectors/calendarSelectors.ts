import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {findNextMeeting} from '../../../core/calendar/agenda';
import {createAttendeeMatcher} from '../../../core/calendar/attendees';
import type {Interaction} from '../../../core/interactions/types';
import {normalizeText} from '../../../core/text/normalizeText';
import {selectNow} from '../slices/environmentSlice';
import type {RootState} from '../store';
import {selectContactEntries, selectContactMap} from './contactSelectors';
import {createListSelector} from './recordSelectors';

const NO_INTERACTIONS: Interaction[] = [];

/** Ordered by start. */
export const selectSortedEvents = createSelector(createListSelector('events'), events =>
  [...events].sort((a, b) => a.startAt - b.startAt),
);

export const selectNextMeeting = createSelector(selectSortedEvents, selectNow, findNextMeeting);

export const selectCalendarAccounts = createSelector(
  createListSelector('calendarAccounts'),
  accounts => sortBy(accounts, 'provider', 'label'),
);

export const selectAttendeeMatcher = createSelector(selectContactMap, createAttendeeMatcher);

/** Ignores letter case and accents. */
export const selectContactIdsByName = createSelector(
  selectContactEntries,
  (_state: RootState, name: string) => `\n${normalizeText(name)}\n`,
  (entries, nameLine) =>
    entries.filter(({searchText}) => searchText.startsWith(nameLine)).map(({id}) => id),
);

const selectInteractionsByEvent = createSelector(
  createListSelector('interactions'),
  (interactions: Interaction[]) =>
    groupBy(
      sortBy(
        interactions.filter(({eventId}) => eventId),
        'occurredAt',
      ),
      'eventId',
    ),
);

export function selectEventInteractions(state: RootState, eventId: string): Interaction[] {
  return selectInteractionsByEvent(state)[eventId] ?? NO_INTERACTIONS;
}
