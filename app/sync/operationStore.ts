import sortBy from 'lodash/sortBy';
import type {Write} from '../../core/records/writes';
import {createQueueWorker} from '../utils/queueWorker';
import {createSerialExecutor} from '../utils/serialExecutor';
import type {Table} from './persistedCache';

/** The writes of one user action, committed atomically. */
export interface Operation {
  id: string;
  sequenceNumber: number;
  createdAt: number;
  writes: Write[];
  /** `committed` lasts until the listeners have delivered the result. */
  status: 'pending' | 'committed' | 'rejected';
}

/** The persisted write queue. A change that cannot be stored rejects, and is retried with backoff. */
export interface OperationStore {
  restoredOperations: Operation[];
  hadDamagedRows: boolean;
  /** Also stores each earlier operation that is unsaved, because `operation` can depend on it. */
  save(operation: Operation): Promise<void>;
  remove(operationId: string): Promise<void>;
  /** Resolves when the effect of every operation so far would survive a kill. */
  flush(): Promise<void>;
  stop(): void;
}

/** `flushServerRecords` persists the result of a delivered operation, which then needs no row. */
export async function loadOperationStore(
  table: Table<Operation>,
  flushServerRecords: () => Promise<void>,
): Promise<OperationStore> {
  const {rows, damagedKeys} = await table.readAll(({writes}) => Array.isArray(writes));
  const unsavedOperations = new Map<string, Operation>();
  const obsoleteIds = new Set(damagedKeys);
  const runSerially = createSerialExecutor();
  const retryWorker = createQueueWorker(() => runSerially(writeAllChanges).then(() => false));

  async function writeUnsavedOperations(): Promise<void> {
    const entries = [...unsavedOperations];
    if (entries.length > 0) {
      await table.write(Object.fromEntries(entries));
    }
    for (const [id, operation] of entries) {
      if (unsavedOperations.get(id) === operation) {
        unsavedOperations.delete(id);
      }
    }
  }

  async function writeAllChanges(): Promise<void> {
    for (const id of [...obsoleteIds]) {
      await flushServerRecords();
      await table.remove(id);
      obsoleteIds.delete(id);
    }
    await writeUnsavedOperations();
  }

  async function runWithRetry(writeRows: () => Promise<void>): Promise<void> {
    try {
      await runSerially(writeRows);
    } catch (error) {
      retryWorker.run();
      throw error;
    }
  }

  retryWorker.run();
  return {
    restoredOperations: sortBy(Object.values(rows), 'sequenceNumber'),
    hadDamagedRows: damagedKeys.length > 0,
    save(operation) {
      unsavedOperations.set(operation.id, operation);
      return runWithRetry(writeUnsavedOperations);
    },
    remove(operationId) {
      unsavedOperations.delete(operationId);
      obsoleteIds.add(operationId);
      return runWithRetry(writeAllChanges);
    },
    flush: () => runWithRetry(writeAllChanges),
    stop: retryWorker.stop,
  };
}
