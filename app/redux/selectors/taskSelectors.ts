import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import {isTaskOpen} from '../../../core/tasks/taskWrites';
import type {Task} from '../../../core/tasks/types';
import type {RootState} from '../store';
import {createListSelector} from './recordSelectors';

const NO_TASKS: Task[] = [];

export const selectTasks = createListSelector('tasks');

/** Accepted, unfinished tasks by deadline; those without one come last. */
export const selectOpenTasks = createSelector(selectTasks, tasks =>
  tasks
    .filter(isTaskOpen)
    .sort((a, b) => (a.dueAt ?? Number.MAX_VALUE) - (b.dueAt ?? Number.MAX_VALUE)),
);

const selectTasksByInteraction = createSelector(selectTasks, tasks =>
  groupBy(tasks, task => task.sourceInteractionId),
);

export function selectInteractionTasks(state: RootState, interactionId: string): Task[] {
  return selectTasksByInteraction(state)[interactionId] ?? NO_TASKS;
}
