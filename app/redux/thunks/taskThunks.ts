import chunk from 'lodash/chunk';
import {buildTouchWrites} from '../../../core/contacts/touches';
import {formatTasksIcs, isTaskExportable} from '../../../core/tasks/formatTasksIcs';
import {
  buildDeadlineTimezoneWrites,
  buildTaskAcceptanceWrites,
  buildTaskCreationWrites,
  buildTaskDeletionWrites,
  buildTaskUpdateWrites,
} from '../../../core/tasks/taskWrites';
import type {Task} from '../../../core/tasks/types';
import {selectRecord, selectRecords} from '../selectors/recordSelectors';
import {selectTasks} from '../selectors/taskSelectors';
import type {AppThunk} from '../store';
import {shareTextFile} from './shareThunks';
import {saveUndoableWrites, saveWrites} from './writeThunks';

const MAX_OPERATION_WRITE_COUNT = 200;

export function addTask(task: Task): AppThunk {
  return (dispatch, _getState, {messages}) => {
    dispatch(saveWrites(buildTaskCreationWrites(task, Date.now())));
    messages.showToast({text: messages.t('tasks.added')});
  };
}

/** Offers Undo when `changes` complete the task. */
export function updateTask(task: Task, changes: Partial<Task>): AppThunk {
  return (dispatch, getState, {device, messages}) => {
    const writes = buildTaskUpdateWrites(selectRecords(getState()), task.id, changes, Date.now());
    if (changes.status !== 'done') {
      dispatch(saveWrites(writes));
      return;
    }
    const contact = selectRecord(getState(), 'contacts', changes.contactId ?? task.contactId);
    // Reopening recomputes `lastTouchAt` from records, and an imported touch has no record.
    const touchWrites = contact?.lastTouchAt
      ? buildTouchWrites([contact.id], contact.lastTouchAt)
      : [];
    device.playHaptic('success');
    dispatch(
      saveUndoableWrites(
        writes,
        records => [
          ...buildTaskUpdateWrites(records, task.id, {status: task.status}, Date.now()),
          ...touchWrites,
        ],
        messages.t('tasks.completed'),
      ),
    );
  };
}

export function toggleTaskCompletion(task: Task): AppThunk {
  return updateTask(task, {status: task.status === 'done' ? 'todo' : 'done'});
}

export function acceptTasks(tasks: Task[]): AppThunk {
  return (dispatch, _getState, {device}) => {
    device.playHaptic('success');
    dispatch(saveWrites(tasks.flatMap(task => buildTaskAcceptanceWrites(task, Date.now()))));
  };
}

/** Also rejects a proposed task. */
export function deleteTask(task: Task): AppThunk {
  return (dispatch, _getState, {messages}) => {
    dispatch(
      saveUndoableWrites(
        buildTaskDeletionWrites(task),
        () => buildTaskCreationWrites(task, Date.now()),
        messages.t(task.proposed ? 'tasks.rejected' : 'tasks.deleted'),
      ),
    );
  };
}

export function moveDeadlinesToTimezone(previousZone: string, nextZone: string): AppThunk {
  return (dispatch, getState, {device}) => {
    // Screens show deadlines in the phone's zone, where a move to any other zone could change the day.
    if (nextZone !== device.getRegionalSettings().timeZone) {
      return;
    }
    const writes = buildDeadlineTimezoneWrites(
      selectTasks(getState()),
      previousZone,
      nextZone,
      Date.now(),
    );
    chunk(writes, MAX_OPERATION_WRITE_COUNT).forEach(batch => dispatch(saveWrites(batch)));
  };
}

export function exportTasks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {messages}) => {
    const tasks = selectTasks(getState());
    if (!tasks.some(isTaskExportable)) {
      messages.showToast({text: messages.t('tasks.export.empty')});
      return;
    }
    await dispatch(
      shareTextFile({
        baseName: messages.t('tasks.export.fileName'),
        extension: 'ics',
        mimeType: 'text/calendar',
        text: formatTasksIcs(tasks, Date.now()),
      }),
    );
  };
}
