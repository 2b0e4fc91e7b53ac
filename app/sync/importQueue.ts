import {COLLECTION_NAMES, COLLECTIONS} from '../../core/records/collections';
import type {Unsubscribe} from '../device/systemServices';
import {
  createListSelector,
  selectIsLoaded,
  selectRejectedWrites,
} from '../redux/selectors/recordSelectors';
import type {AppStore, RootState} from '../redux/store';
import {isImportActive, queueNextImportBatch} from '../redux/thunks/importThunks';
import {createQueueWorker} from '../utils/queueWorker';

const selectImports = createListSelector('imports');

/** Changes whenever an import or an Undo starts, or a rejected batch stops blocking it. */
function selectWorkKey(state: RootState): string {
  const activeImports = selectImports(state).filter(isImportActive);
  return [
    selectRejectedWrites(state).length,
    ...activeImports.map(({id, status}) => id + status),
  ].join();
}

/** Undo must see every record that can refer to a contact. */
function selectIsAccountLoaded(state: RootState): boolean {
  return COLLECTION_NAMES.every(
    name => COLLECTIONS[name].sync !== 'listener' || selectIsLoaded(state, name),
  );
}

/** Runs imports and their Undo in the background, and resumes them after a restart. */
export function startImportQueue(store: AppStore): Unsubscribe {
  const worker = createQueueWorker(() => store.dispatch(queueNextImportBatch()));
  let previousWorkKey: string | undefined;

  function runIfWorkChanged(): void {
    const workKey = selectWorkKey(store.getState());
    if (workKey !== previousWorkKey && selectIsAccountLoaded(store.getState())) {
      previousWorkKey = workKey;
      worker.run();
    }
  }

  const unsubscribe = store.subscribe(runIfWorkChanged);
  runIfWorkChanged();
  return () => {
    unsubscribe();
    worker.stop();
  };
}
