import noop from 'lodash/noop';
import type {AccountRecords} from '../../core/records/collections';
import {generateId} from '../../core/records/ids';
import {addBaseNotes} from '../../core/records/mergeNotes';
import type {Write} from '../../core/records/writes';
import {type RemoteDatabase, WriteRejectedError} from '../services/backend';
import {createQueueWorker} from '../utils/queueWorker';
import type {Operation, OperationStore} from './operationStore';

/** A concurrent deletion can cause one rejection that a second attempt does not get. */
const MAX_REJECTION_COUNT = 2;

export interface WriteQueue {
  getOperations(): Operation[];
  /** Shows `writes` at once. Resolves when they are persisted; they are sent in either case. */
  enqueue(writes: Write[]): Promise<void>;
  /** Resolves when every write so far is persisted. */
  flush(): Promise<void>;
  /** Resolves when no operation is pending. */
  waitUntilSent(): Promise<void>;
  sendNow(): void;
  retryRejected(operationId: string): void;
  discardRejected(operationId: string): Promise<void>;
  stop(): void;
}

interface WriteQueueOptions {
  operationStore: OperationStore;
  database: RemoteDatabase;
  getRecords: () => AccountRecords;
  waitUntilDelivered: (operation: Operation) => Promise<void>;
  onChange: (operations: Operation[], changedWrites: Write[]) => void;
}

export function createWriteQueue({
  operationStore,
  database,
  getRecords,
  waitUntilDelivered,
  onChange,
}: WriteQueueOptions): WriteQueue {
  let operations = operationStore.restoredOperations;
  let lastSequenceNumber = operations.at(-1)?.sequenceNumber ?? 0;
  let rejectionCount = 0;
  const idleCallbacks: (() => void)[] = [];
  const worker = createQueueWorker(sendNextOperation);

  function setStatus(operation: Operation, status: Operation['status']): Operation {
    const updatedOperation = {...operation, status};
    operations = operations.map(other => (other.id === operation.id ? updatedOperation : other));
    onChange(operations, status === 'committed' ? [] : operation.writes);
    return updatedOperation;
  }

  async function removeOperation(operation: Operation): Promise<void> {
    operations = operations.filter(({id}) => id !== operation.id);
    onChange(operations, operation.writes);
    await operationStore.remove(operation.id);
  }

  async function sendNextOperation(): Promise<boolean> {
    const operation = operations.find(({status}) => status === 'pending');
    if (!operation) {
      idleCallbacks.splice(0).forEach(callback => callback());
      return false;
    }
    try {
      await database.commit(operation.id, operation.writes);
      waitUntilDelivered(setStatus(operation, 'committed'))
        .then(() => removeOperation(operation))
        .catch(noop);
    } catch (error) {
      if (!(error instanceof WriteRejectedError) || ++rejectionCount < MAX_REJECTION_COUNT) {
        throw error;
      }
      await operationStore.save(setStatus(operation, 'rejected')).catch(noop);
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
        writes: addBaseNotes(getRecords(), writes),
        status: 'pending',
      };
      operations = [...operations, operation];
      onChange(operations, writes);
      return operationStore.save(operation).finally(() => {
        worker.run();
      });
    },
    flush: operationStore.flush,
    waitUntilSent: () =>
      new Promise(resolve => {
        idleCallbacks.push(resolve);
        worker.run();
      }),
    sendNow: worker.run,
    retryRejected(operationId) {
      const operation = findRejected(operationId);
      if (operation) {
        operationStore.save(setStatus(operation, 'pending')).catch(noop);
        worker.run();
      }
    },
    async discardRejected(operationId) {
      const operation = findRejected(operationId);
      if (operation) {
        await removeOperation(operation);
      }
    },
    stop: worker.stop,
  };
}
