import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {countTags} from '../../../core/contacts/tags';
import {splitIntoBatches} from '../../../core/import/batches';
import {deriveImportId} from '../../../core/import/importIds';
import {
  buildImportBatchWrites,
  buildImportStartWrites,
  createContactImport,
} from '../../../core/import/importWrites';
import {
  createImportPlanner,
  type ImportEntry,
  type PreviewRow,
  type RowAction,
} from '../../../core/import/planImport';
import type {ContactImport} from '../../../core/import/types';
import {buildUndoBatchWrites} from '../../../core/import/undoWrites';
import {buildUpdateWrite} from '../../../core/records/writes';
import type {AddressBook} from '../../device/importServices';
import type {PersistedCache, Table} from '../../sync/persistedCache';
import {mapInTimeSlices} from '../../utils/mapInTimeSlices';
import {
  selectRecord,
  selectRecords,
  selectRejectedWrites,
  selectUser,
} from '../selectors/recordSelectors';
import type {AppThunk} from '../store';
import type {ImportPreview} from './importPreviewThunks';
import {saveWrites} from './writeThunks';

/** The part of an import that this phone has yet to queue. */
interface ImportJob {
  batchCount: number;
  nextBatchIndex: number;
  /** Set until the first batch is queued, in case the app is killed before it queues this record. */
  initialRecord?: ContactImport;
}

export function getImportJobTable(cache: PersistedCache): Table<ImportJob> {
  return cache.getTable('importJobs');
}

function getBatchTable(cache: PersistedCache, importId: string): Table<ImportEntry[]> {
  return cache.getTable(`importBatches/${importId}`);
}

/** Stores the selected rows on the phone and resolves to the import's id. A worker sends them. */
export function startImport(
  {rows, source, contentId}: ImportPreview,
  getAction: (row: PreviewRow) => RowAction,
  tags: string[],
): AppThunk<Promise<string>> {
  return async (dispatch, getState, {account, cache}) => {
    const {contacts, imports} = selectRecords(getState());
    const planner = createImportPlanner(
      tags,
      countTags(Object.values(contacts)).map(({tag}) => tag),
      selectUser(getState())?.language,
    );
    await mapInTimeSlices(rows, row => planner.addRow(row, getAction(row)));
    const entries = planner.listEntries();
    const batches = splitIntoBatches(entries);
    const id = deriveImportId(contentId, imports);
    await getBatchTable(cache, id).clear();
    for (const index of range(batches.length)) {
      await getBatchTable(cache, id).write({[index]: batches[index]});
    }

    const totalCount = sumBy(entries, 'rowCount');
    const contactImport = createContactImport({
      id,
      source,
      totalCount,
      skippedCount: rows.length - totalCount,
      createdAt: Date.now(),
    });
    await getImportJobTable(cache).write({
      [id]: {batchCount: batches.length, nextBatchIndex: 0, initialRecord: contactImport},
    });
    dispatch(saveWrites(buildImportStartWrites(account.id, contactImport)));
    return id;
  };
}

/** Also stops an import that is still running. */
export function undoImport(importId: string): AppThunk {
  return saveWrites([buildUpdateWrite('imports', importId, {status: 'undoing'})]);
}

async function loadPendingPhoto(
  addressBook: AddressBook,
  entry: ImportEntry,
): Promise<ImportEntry> {
  const {fields} = entry;
  return fields.pendingPhotoUri
    ? {
        ...entry,
        fields: {...fields, photoDataUri: await addressBook.readPhoto(fields.pendingPhotoUri)},
      }
    : entry;
}

function readBatch(importId: string, index: number): AppThunk<Promise<ImportEntry[]>> {
  return async (_dispatch, _getState, {cache, device, messages}) => {
    const entries = await getBatchTable(cache, importId).read(String(index));
    if (!Array.isArray(entries)) {
      messages.showToast({text: messages.t('sync.damaged'), tone: 'error'});
      return [];
    }
    return Promise.all(entries.map(entry => loadPendingPhoto(device.addressBook, entry)));
  };
}

function advanceJob(
  importId: string,
  {batchCount, nextBatchIndex: index, initialRecord}: ImportJob,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {account, cache, writeQueue}) => {
    if (index > 0) {
      await writeQueue.waitUntilSent();
    } else if (initialRecord && !selectRecord(getState(), 'imports', importId)) {
      await writeQueue.enqueue(buildImportStartWrites(account.id, initialRecord));
    }
    // If the last batch has been rejected, an empty one at `batchCount` ends the import.
    const entries = index < batchCount ? await dispatch(readBatch(importId, index)) : [];
    const contactImport = selectRecord(getState(), 'imports', importId);
    if (index > batchCount || contactImport?.status !== 'importing') {
      await getBatchTable(cache, importId).clear();
      await getImportJobTable(cache).remove(importId);
      return;
    }
    // The app can have been closed after queueing this batch and before advancing the job.
    if (contactImport.nextBatchIndex <= index) {
      const batch = {index, entries, isLast: index >= batchCount - 1};
      await writeQueue.enqueue(
        buildImportBatchWrites(selectRecords(getState()), account.id, contactImport, batch),
      );
    }
    await writeQueue.flush();
    await getImportJobTable(cache).write({[importId]: {batchCount, nextBatchIndex: index + 1}});
  };
}

/** A damaged job starts again, and its record's `nextBatchIndex` skips the batches that were sent. */
async function readFirstJob(cache: PersistedCache): Promise<[string, ImportJob] | undefined> {
  const {rows, damagedKeys} = await getImportJobTable(cache).readAll(job => job.batchCount >= 0);
  if (damagedKeys.length === 0) {
    return Object.entries(rows)[0];
  }
  const batches = await getBatchTable(cache, damagedKeys[0]).readAll();
  const batchCount = Object.keys(batches.rows).length + batches.damagedKeys.length;
  return [damagedKeys[0], {batchCount, nextBatchIndex: 0}];
}

export function isImportActive({status}: ContactImport): boolean {
  return status === 'importing' || status === 'undoing';
}

function advanceUndo(importId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {writeQueue}) => {
    await writeQueue.waitUntilSent();
    const records = selectRecords(getState());
    await writeQueue.enqueue(buildUndoBatchWrites(records, records.imports[importId]));
  };
}

/**
 * Queues one batch of an import or an Undo, and resolves to false when there is none. The queue
 * holds one batch at a time, so the owner's own writes never wait for more.
 */
export function queueNextImportBatch(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {cache}) => {
    const jobEntry = await readFirstJob(cache);
    // A rejected batch would be built again and again, so Undo waits for the owner's Retry or Discard.
    const rejectedIds = selectRejectedWrites(getState()).map(({writes}) => writes[0].id);
    const undoingImport = Object.values(selectRecords(getState()).imports).find(
      ({id, status}) => status === 'undoing' && !rejectedIds.includes(id),
    );
    if (jobEntry) {
      await dispatch(advanceJob(...jobEntry));
    } else if (undoingImport) {
      await dispatch(advanceUndo(undoingImport.id));
    }
    return Boolean(jobEntry ?? undoingImport);
  };
}
