import {COLLECTIONS} from '../../core/records/collections';
import {TOMBSTONES} from '../../core/records/planMutations';
import type {Unsubscribe} from '../device/systemServices';
import type {RemoteDatabase} from '../services/backend';
import {type ListenedCollection, RESTART_DELAY_MS} from './listeners';
import type {Operation} from './operationStore';

export interface DeliveryWatcher {
  /** Resolves when the receipt has arrived and the listeners of the changed records are running. */
  waitUntilDelivered(operation: Operation): Promise<void>;
  /** A listener runs from its first current snapshot until an error ends it. */
  setListenerRunning(collection: ListenedCollection, isRunning: boolean): void;
  stop(): void;
}

export function createDeliveryWatcher(database: RemoteDatabase): DeliveryWatcher {
  const runningListeners: Partial<Record<ListenedCollection, boolean>> = {};
  const listenerCallbacks: (() => void)[] = [];
  const receiptSubscriptions = new Map<string, Unsubscribe>();
  let isStopped = false;

  function watchReceipt(operationId: string, onReceipt: () => void): void {
    function handleReceipt(): void {
      receiptSubscriptions.get(operationId)?.();
      receiptSubscriptions.delete(operationId);
      onReceipt();
    }
    function handleError(): void {
      const timer = setTimeout(() => watchReceipt(operationId, onReceipt), RESTART_DELAY_MS);
      receiptSubscriptions.set(operationId, () => clearTimeout(timer));
    }
    if (!isStopped) {
      receiptSubscriptions.set(
        operationId,
        database.watchReceipt(operationId, handleReceipt, handleError),
      );
    }
  }

  return {
    async waitUntilDelivered({id, writes}) {
      const collections = writes
        .filter(({collection}) => COLLECTIONS[collection].sync === 'listener')
        .map(({type, collection}) => (type === 'delete' ? TOMBSTONES : collection));
      await new Promise<void>(resolve => watchReceipt(id, resolve));
      while (!collections.every(collection => runningListeners[collection])) {
        await new Promise<void>(resolve => listenerCallbacks.push(resolve));
      }
    },
    setListenerRunning(collection, isRunning) {
      runningListeners[collection] = isRunning;
      listenerCallbacks.splice(0).forEach(callback => callback());
    },
    stop() {
      isStopped = true;
      receiptSubscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
