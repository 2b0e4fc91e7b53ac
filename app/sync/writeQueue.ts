import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import {generateId} from '../../core/records/ids';
import type {Write} from '../../core/records/writes';
import type {Unsubscribe} from '../device/systemServices';
import {type RemoteDatabase, WriteRejectedError} from '../services/backend';
import {createQueueWorker} from '../utils/queueWorker';
import type {Table} from './persistedCache';

/** A concurrent deletion can cause one rejection that a second attempt does not get. */
const MAX_REJECTION_COUNT = 2;

/** The writes of one user action, committed atomically. */
export interface Operation {
  id: string;
  sequenceNumber: number;
  createdAt: number;
  writes: Write[];
  /** `committed` lasts until the listeners have delivered the result. */
  status: 'pending' | 'committed' | 'rejected';
}

export interface WriteQueue {
  getOperations(): Operation[];
  /** Shows `writes` at once. Resolves when they are persisted; they are sent in either case. */
  enqueue(writes: Write[]): Promise<void>;
  /** Resolves when no operation is pending. */
  waitUntilSent(): Promise<void>;
  sendNow(): void;
  retryRejected(operationId: string): void;
  discardRejected(operationId: string): Promise<void>;
  stop(): void;
}

interface WriteQueueOptions {
  table: Table<Operation>;
  database: RemoteDatabase;
  /** Persists the server's records, so that a delivered operation is no longer needed. */
  flushServerRecords: () => Promise<void>;
  onChange: (operations: Operation[], changedWrites: Write[]) => void;
}

export async function loadWriteQueue({
  table,
  database,
  flushServerRecords,
  onChange,
}: WriteQueueOptions): Promise<WriteQueue> {
  let operations = sortBy(Object.values((await table.readAll()).rows), 'sequenceNumber');
  let lastSequenceNumber = operations.at(-1)?.sequenceNumber ?? 0;
  let rejectionCount = 0;
  const receiptSubscriptions = new Set<Unsubscribe>();
  const idleCallbacks: (() => void)[] = [];
  const worker = createQueueWorker(sendNextOperation);

  function setStatus(operation: Operation, status: Operation['status']): Operation {
    const updatedOperation = {...operation, status};
    operations = operations.map(other => (other.id === operation.id ? updatedOperation : other));
    onChange(operations, status === 'committed' ? [] : operation.writes);
    return updatedOperation;
  }

  function persistOperation(operation: Operation): Promise<void> {
    return table.write({[operation.id]: operation});
  }

  async function removeOperation(operation: Operation): Promise<void> {
    operations = operations.filter(({id}) => id !== operation.id);
    onChange(operations, operation.writes);
    await flushServerRecords();
    await table.remove(operation.id);
  }

  function removeWhenDelivered(operation: Operation): void {
    const unsubscribe = database.watchReceipt(operation.id, () => {
      unsubscribe();
      receiptSubscriptions.delete(unsubscribe);
      // A row that remains is sent again at the next launch, and its receipt makes that harmless.
      removeOperation(operation).catch(noop);
    });
    receiptSubscriptions.add(unsubscribe);
  }

  async function sendNextOperation(): Promise<boolean> {
    const operation = operations.find(({status}) => status === 'pending');
    if (!operation) {
      idleCallbacks.splice(0).forEach(callback => callback());
      return false;
    }
    try {
      await database.commit(operation.id, operation.writes);
      removeWhenDelivered(setStatus(operation, 'committed'));
    } catch (error) {
      if (!(error instanceof WriteRejectedError) || ++rejectionCount < MAX_REJECTION_COUNT) {
        throw error;
      }
      await persistOperation(setStatus(operation, 'rejected')).catch(noop);
    }
    rejectionCount = 0;
    return true;
  }

  function findRejected(operationId: string): Operation | undefined {
    return operations.find(({id, status}) => id === operationId && status === 'rejected');
  }

  return {
    getOperations: () => operations,
    enqueue(writes) {
      const operation: Operation = {
        id: generateId(),
        sequenceNumber: ++lastSequenceNumber,
        createdAt: Date.now(),
        writes,
        status: 'pending',
      };
      operations = [...operations, operation];
      onChange(operations, writes);
      return persistOperation(operation).finally(() => {
        worker.run();
      });
    },
    waitUntilSent: () =>
      new Promise(resolve => {
        idleCallbacks.push(resolve);
        worker.run();
      }),
    sendNow: worker.run,
    retryRejected(operationId) {
      const operation = findRejected(operationId);
      if (operation) {
        persistOperation(setStatus(operation, 'pending')).catch(noop);
        worker.run();
      }
    },
    async discardRejected(operationId) {
      const operation = findRejected(operationId);
      if (operation) {
        await removeOperation(operation);
      }
    },
    stop() {
      worker.stop();
      receiptSubscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
