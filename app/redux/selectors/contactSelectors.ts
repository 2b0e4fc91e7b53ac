import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {isCadenceOverdue, listDueContacts} from '../../../core/contacts/cadence';
import {
  type ContactFilter,
  type ContactSortOrder,
  filterEntries,
  sortEntries,
} from '../../../core/contacts/contactFilters';
import {
  compareEntries,
  createContactEntry,
  hasSameEntry,
} from '../../../core/contacts/contactSearch';
import {isRetentionExpired} from '../../../core/contacts/deletion';
import {countTags} from '../../../core/contacts/tags';
import type {Contact} from '../../../core/contacts/types';
import type {RecordMap} from '../../../core/records/collections';
import {selectNow} from '../slices/environmentSlice';
import type {RootState} from '../store';
import {createListSelector, selectRecord} from './recordSelectors';
import {selectTasks} from './taskSelectors';

const SUGGESTION_COUNT = 3;

/** Keeps one result, instead of one for each query and minute. */
const LATEST_RESULT_ONLY = {memoize: lruMemoize, argsMemoize: lruMemoize};

export function selectContactMap(state: RootState): RecordMap<'contacts'> {
  return state.sync.records.contacts;
}

export const selectContacts = createListSelector('contacts');

const selectUndeletedContacts = createSelector(selectContacts, contacts =>
  contacts.filter(({deletedAt}) => deletedAt === null),
);

function hasSameEntries(a: Contact[], b: Contact[]): boolean {
  return a.length === b.length && a.every((contact, index) => hasSameEntry(contact, b[index]));
}

/** Recomputes only when searched text changes, and so not after a ping or a change of circle. */
const ON_TEXT_CHANGE = {memoize: lruMemoize, memoizeOptions: {equalityCheck: hasSameEntries}};

const getContactEntry = weakMapMemoize(createContactEntry);

/** The contacts that are not deleted, ordered by name. */
export const selectContactEntries = createSelector(
  selectUndeletedContacts,
  contacts => contacts.map(contact => getContactEntry(contact)).sort(compareEntries),
  ON_TEXT_CHANGE,
);

export const selectTagCounts = createSelector(selectUndeletedContacts, countTags, ON_TEXT_CHANGE);

/** The contacts that are not deleted, ordered by name. */
export const selectActiveContacts = createSelector(
  selectContactEntries,
  selectContactMap,
  (entries, contacts) => entries.map(({id}) => contacts[id]),
);

const selectSortedEntries = createSelector(
  selectContactEntries,
  selectContactMap,
  (_state: RootState, sortOrder: ContactSortOrder) => sortOrder,
  sortEntries,
  LATEST_RESULT_ONLY,
);

function hasSameItems(a: unknown[], b: unknown[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** Keeps its identity while the rows and their order are unchanged. */
export const selectFilteredEntries = createSelector(
  selectSortedEntries,
  selectContactMap,
  (_state: RootState, _sortOrder: ContactSortOrder, filter: ContactFilter) => filter,
  selectNow,
  filterEntries,
  {...LATEST_RESULT_ONLY, memoizeOptions: {resultEqualityCheck: hasSameItems}},
);

export function selectIsOverdue(state: RootState, contactId: string): boolean {
  const contact = selectRecord(state, 'contacts', contactId);
  return contact !== undefined && isCadenceOverdue(contact, selectNow(state));
}

export const selectOverdueCount = createSelector(
  selectUndeletedContacts,
  selectNow,
  (contacts, now) => contacts.filter(contact => isCadenceOverdue(contact, now)).length,
);

export const selectSuggestedContacts = createSelector(selectContacts, selectNow, (contacts, now) =>
  listDueContacts(contacts, now).slice(0, SUGGESTION_COUNT),
);

/** The contacts that can be restored, last deleted first. */
export const selectDeletedContacts = createSelector(selectContacts, selectNow, (contacts, now) =>
  contacts
    .filter(
      ({deletedAt, mergedIntoId}) =>
        deletedAt !== null && mergedIntoId === null && !isRetentionExpired(deletedAt, now),
    )
    .sort((a, b) => (b.deletedAt ?? 0) - (a.deletedAt ?? 0)),
);

const selectInteractions = createListSelector('interactions');
const selectPings = createListSelector('pings');
export const selectImportantDates = createListSelector('importantDates');

/** The records that belong to one contact. */
export const selectContactRecords = createSelector(
  (_state: RootState, contactId: string) => contactId,
  selectInteractions,
  selectTasks,
  selectPings,
  selectImportantDates,
  (state: RootState, contactId: string) => selectRecord(state, 'enrichments', contactId),
  (id, interactions, tasks, pings, importantDates, enrichment) => ({
    interactions: interactions.filter(({contactIds}) => contactIds.includes(id)),
    tasks: tasks.filter(({contactId}) => contactId === id),
    pings: pings.filter(({contactId}) => contactId === id),
    importantDates: importantDates.filter(({contactId}) => contactId === id),
    enrichment,
  }),
);
