import groupBy from 'lodash/groupBy';
import {applyWrites} from '../../core/records/applyWrites';
import {createEmptyRecords} from '../../core/records/collections';
import {formatRecordKey, type RecordKey} from '../../core/records/writes';
import type {Unsubscribe} from '../device/systemServices';
import {type RecordChange, syncChanged, syncRestored} from '../redux/slices/syncSlice';
import type {AppStore} from '../redux/store';
import type {RemoteDatabase} from '../services/backend';
import {createDeliveryWatcher} from './deliveryWatcher';
import {startListeners} from './listeners';
import {loadOperationStore, type Operation} from './operationStore';
import type {PersistedCache} from './persistedCache';
import {loadServerRecords} from './serverRecords';
import {createWriteQueue, type WriteQueue} from './writeQueue';

export interface Sync {
  writeQueue: WriteQueue;
  /** Whether a queued operation was unreadable. */
  hasLostOperations: boolean;
  /** Starts listening and sending. `onDeleted` reports each record that the server has deleted. */
  start(onDeleted: (key: RecordKey) => void): void;
  stop(): void;
}

/** Keeps the store's records equal to the server's records plus the queued writes. */
export async function loadSync(
  cache: PersistedCache,
  database: RemoteDatabase,
  {dispatch, getState}: AppStore,
): Promise<Sync> {
  const serverRecords = await loadServerRecords(cache);
  const operationStore = await loadOperationStore(
    cache.getTable('operations'),
    serverRecords.flush,
  );
  const deliveryWatcher = createDeliveryWatcher(database);

  function publishRecords(
    operations: Operation[],
    keys: RecordKey[],
    loadedCollection?: string,
  ): RecordChange[] {
    const queuedWrites = operations
      .filter(({status}) => status !== 'rejected')
      .flatMap(({writes}) => writes);
    const writesByRecord = groupBy(queuedWrites, formatRecordKey);
    const changes = keys.map(key => ({
      collection: key.collection,
      id: key.id,
      record: applyWrites(serverRecords.getRecord(key), writesByRecord[formatRecordKey(key)] ?? []),
    }));
    dispatch(syncChanged({changes, operations, loadedCollection}));
    return changes;
  }

  const writeQueue = createWriteQueue({
    operationStore,
    database,
    getRecords: () => getState().sync.records,
    waitUntilDelivered: deliveryWatcher.waitUntilDelivered,
    onChange: publishRecords,
  });

  const records = createEmptyRecords();
  serverRecords.forEachRecord((collection, record) => {
    records[collection][record.id] = record;
  });
  dispatch(syncRestored({records, loadedCollections: Object.keys(serverRecords.cursors)}));
  const restoredOperations = writeQueue.getOperations();
  publishRecords(
    restoredOperations,
    restoredOperations.flatMap(({writes}) => writes),
  );

  let stopListeners: Unsubscribe | undefined;
  return {
    writeQueue,
    hasLostOperations: operationStore.hadDamagedRows,
    start(onDeleted) {
      stopListeners = startListeners(
        database,
        serverRecords,
        (collection, changedKeys, isCurrent) => {
          const loadedCollection = isCurrent ? collection : undefined;
          const changes = publishRecords(writeQueue.getOperations(), changedKeys, loadedCollection);
          changes.filter(({record}) => !record).forEach(onDeleted);
          deliveryWatcher.setListenerRunning(collection, isCurrent);
        },
        collection => deliveryWatcher.setListenerRunning(collection, false),
      );
      writeQueue.sendNow();
    },
    stop() {
      stopListeners?.();
      writeQueue.stop();
      deliveryWatcher.stop();
      operationStore.stop();
    },
  };
}
