import type {AccountRecords} from '../../../core/records/collections';
import type {Write} from '../../../core/records/writes';
import type {Messages} from '../../session/sessionServices';
import {selectRecords} from '../selectors/recordSelectors';
import type {AppThunk} from '../store';

/** Writes, or a function that builds them from the records at the time of the dispatch. */
export type WriteSource = Write[] | ((records: AccountRecords) => Write[]);

/** Tells the owner that queued work exists only in memory. */
export function showPersistenceWarning({t, showToast}: Messages): void {
  showToast({text: t('sync.notPersisted'), tone: 'error'});
}

/** Applies the writes to the store at once and queues them as one atomic operation. */
export function saveWrites(source: WriteSource): AppThunk {
  return (_dispatch, getState, {writeQueue, messages}) => {
    const writes = Array.isArray(source) ? source : source(selectRecords(getState()));
    if (writes.length > 0) {
      writeQueue.enqueue(writes).catch(() => showPersistenceWarning(messages));
    }
  };
}

/** Saves `source` and shows `text` with an Undo button that saves `undoSource`. */
export function saveUndoableWrites(
  source: WriteSource,
  undoSource: WriteSource,
  text: string,
): AppThunk {
  return (dispatch, _getState, {messages}) => {
    dispatch(saveWrites(source));
    messages.showToast({
      text,
      action: {label: messages.t('common.undo'), onPress: () => dispatch(saveWrites(undoSource))},
    });
  };
}
