import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import {sortTasks} from '../../../core/tasks/taskGroups';
import {isTaskOpen, isTaskOverdue} from '../../../core/tasks/taskWrites';
import type {Task} from '../../../core/tasks/types';
import {selectNow} from '../slices/environmentSlice';
import type {RootState} from '../store';
import {createListSelector} from './recordSelectors';

const NO_TASKS: Task[] = [];

export const selectTasks = createListSelector('tasks');

export const selectSortedTasks = createSelector(selectTasks, sortTasks);

export const selectOpenTasks = createSelector(selectTasks, tasks => tasks.filter(isTaskOpen));

export const selectOverdueTaskCount = createSelector(
  selectOpenTasks,
  selectNow,
  (tasks, now) => tasks.filter(task => isTaskOverdue(task, now)).length,
);

const selectTasksByInteraction = createSelector(selectTasks, tasks =>
  groupBy(
    tasks.filter(task => task.sourceInteractionId !== null),
    'sourceInteractionId',
  ),
);

export function selectInteractionTasks(state: RootState, interactionId: string): Task[] {
  return selectTasksByInteraction(state)[interactionId] ?? NO_TASKS;
}
