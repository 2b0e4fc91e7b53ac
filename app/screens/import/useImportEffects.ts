import {useEffect, useRef} from 'react';
import {COLLECTION_NAMES, COLLECTIONS} from '../../../core/records/collections';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  createListSelector,
  selectIsLoaded,
  selectRejectedWrites,
} from '../../redux/selectors/recordSelectors';
import type {RootState} from '../../redux/store';
import {isImportActive, queueNextImportBatch} from '../../redux/thunks/importThunks';
import {createQueueWorker, type QueueWorker} from '../../utils/queueWorker';

const selectImports = createListSelector('imports');

/** Changes whenever an import or an Undo starts. */
function selectWorkKey(state: RootState): string {
  return selectImports(state)
    .filter(isImportActive)
    .map(({id, status}) => id + status)
    .join();
}

/** Undo must see every record that can refer to a contact. */
function selectIsAccountLoaded(state: RootState): boolean {
  return COLLECTION_NAMES.every(
    name => COLLECTIONS[name].sync !== 'listener' || selectIsLoaded(state, name),
  );
}

/** Runs imports and their Undo in the background, and resumes them after a restart. */
export function useImportEffects(): void {
  const dispatch = useAppDispatch();
  const isAccountLoaded = useAppSelector(selectIsAccountLoaded);
  const workKey = useAppSelector(selectWorkKey);
  const rejectedCount = useAppSelector(state => selectRejectedWrites(state).length);
  const worker = useRef<QueueWorker>(null);

  useEffect(() => {
    worker.current = createQueueWorker(() => dispatch(queueNextImportBatch()));
    return worker.current.stop;
  }, [dispatch]);

  useEffect(() => {
    if (isAccountLoaded) {
      worker.current?.run();
    }
  }, [isAccountLoaded, workKey, rejectedCount]);
}
