import {buildCreateWrite, buildDeleteWrite} from '../../../core/records/writes';
import {
  buildTaskAcceptanceWrites,
  buildTaskCompletionWrites,
  buildTaskReopenWrites,
} from '../../../core/tasks/taskWrites';
import type {Task} from '../../../core/tasks/types';
import type {AppThunk} from '../store';
import {saveUndoableWrites, saveWrites} from './writeThunks';

export function toggleTaskCompletion(task: Task): AppThunk {
  return (dispatch, _getState, {device, messages}) => {
    const {status} = task;
    if (status === 'done') {
      dispatch(saveWrites(records => buildTaskReopenWrites(records, task, 'todo')));
      return;
    }
    device.playHaptic('success');
    dispatch(
      saveUndoableWrites(
        buildTaskCompletionWrites(task, Date.now()),
        records => buildTaskReopenWrites(records, task, status),
        messages.t('tasks.completed'),
      ),
    );
  };
}

export function acceptTasks(tasks: Task[]): AppThunk {
  return (dispatch, _getState, {device}) => {
    device.playHaptic('success');
    dispatch(saveWrites(tasks.flatMap(buildTaskAcceptanceWrites)));
  };
}

export function rejectTask(task: Task): AppThunk {
  return (dispatch, _getState, {messages}) => {
    dispatch(
      saveUndoableWrites(
        [buildDeleteWrite('tasks', task.id)],
        [buildCreateWrite('tasks', task)],
        messages.t('tasks.rejected'),
      ),
    );
  };
}
