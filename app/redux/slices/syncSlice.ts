import {createSlice, freeze, original, type PayloadAction} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import {
  type AccountRecords,
  type AnyRecord,
  type CollectionName,
  createEmptyRecords,
} from '../../../core/records/collections';
import type {RecordKey} from '../../../core/records/writes';
import type {Operation} from '../../sync/operationStore';

interface SyncState {
  /** The server's records with the queued writes applied. */
  records: AccountRecords;
  /** The collections that have been read completely at least once on this phone. */
  loadedCollections: string[];
  operations: Operation[];
}

export interface RecordChange extends RecordKey {
  record: AnyRecord | undefined;
}

interface SyncChange {
  changes: RecordChange[];
  operations: Operation[];
  loadedCollection?: string;
}

/** Keeps the identity of each record and collection whose content is unchanged. */
function applyChanges(records: AccountRecords, changes: RecordChange[]): AccountRecords {
  const effectiveChanges = changes.filter(
    ({collection, id, record}) => !isEqual(records[collection][id], record),
  );
  if (effectiveChanges.length === 0) {
    return records;
  }
  const changedMaps = mapValues(
    groupBy(effectiveChanges, 'collection'),
    (collectionChanges, collection) => {
      const recordMap: Record<string, AnyRecord> = {...records[collection as CollectionName]};
      for (const {id, record} of collectionChanges) {
        if (record) {
          recordMap[id] = record;
        } else {
          delete recordMap[id];
        }
      }
      return recordMap;
    },
  );
  return {...records, ...changedMaps};
}

const initialState: SyncState = {
  records: createEmptyRecords(),
  loadedCollections: [],
  operations: [],
};

// A shallow `freeze` stops Immer from traversing thousands of records.
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRestored(state, {payload}: PayloadAction<Omit<SyncState, 'operations'>>) {
      state.records = freeze(payload.records);
      state.loadedCollections = payload.loadedCollections;
    },
    syncChanged(state, {payload}: PayloadAction<SyncChange>) {
      const {changes, operations, loadedCollection} = payload;
      state.records = freeze(applyChanges((original(state) as SyncState).records, changes));
      state.operations = freeze(operations);
      if (loadedCollection && !state.loadedCollections.includes(loadedCollection)) {
        state.loadedCollections.push(loadedCollection);
      }
    },
  },
});

export const {syncRestored, syncChanged} = syncSlice.actions;
