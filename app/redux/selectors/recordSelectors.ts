import {createSelector} from '@reduxjs/toolkit';
import type {User} from '../../../core/account/types';
import type {
  AccountRecords,
  CollectionName,
  RecordMap,
  RecordTypes,
} from '../../../core/records/collections';
import type {RootState} from '../store';

export function selectRecords(state: RootState): AccountRecords {
  return state.sync.records;
}

export function selectRecord<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return id ? state.sync.records[collection][id] : undefined;
}

/** Creates a memoized selector of all records of `collection`, in no particular order. */
export function createListSelector<Name extends CollectionName>(
  collection: Name,
): (state: RootState) => RecordTypes[Name][] {
  return createSelector(
    (state: RootState): RecordMap<Name> => state.sync.records[collection],
    recordMap => Object.values(recordMap),
  );
}

export function selectUser(state: RootState): User | undefined {
  return Object.values(state.sync.records.users)[0];
}

export function selectIsLoaded(state: RootState, collection: CollectionName): boolean {
  return state.sync.loadedCollections.includes(collection);
}

export const selectRejectedWrites = createSelector(
  (state: RootState) => state.sync.operations,
  operations => operations.filter(({status}) => status === 'rejected'),
);
