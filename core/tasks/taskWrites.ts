import {buildTouchRemovalWrites, buildTouchWrites, type TouchRecords} from '../contacts/touches';
import {buildActivityDeleteWrite, buildActivityWrite} from '../feed/activityWrites';
import {generateId} from '../records/ids';
import {buildUpdateWrite, type Write} from '../records/writes';
import type {Task, TaskStatus} from './types';

export function createTask(
  fields: Pick<Task, 'ownerId' | 'title' | 'createdAt'> & Partial<Task>,
): Task {
  return {
    id: generateId(),
    notes: null,
    priority: 'medium',
    status: 'todo',
    dueAt: null,
    hasDueTime: false,
    remindAt: null,
    contactId: null,
    assignee: 'owner',
    sourceInteractionId: null,
    sourceStartMs: null,
    sourceQuote: null,
    origin: 'manual',
    proposed: false,
    completedAt: null,
    ...fields,
  };
}

/** Whether `task` is accepted and not done. */
export function isTaskOpen(task: Task): boolean {
  return !task.proposed && task.status !== 'done';
}

function getContactIds(task: Task): string[] {
  return task.contactId ? [task.contactId] : [];
}

export function buildTaskCompletionWrites(task: Task, now: number): Write[] {
  return [
    buildUpdateWrite('tasks', task.id, {status: 'done', completedAt: now}),
    buildActivityWrite({ownerId: task.ownerId, type: 'task', refId: task.id, at: now}),
    ...buildTouchWrites(getContactIds(task), now),
  ];
}

export function buildTaskReopenWrites(
  records: TouchRecords,
  task: Task,
  status: Exclude<TaskStatus, 'done'>,
): Write[] {
  return [
    buildUpdateWrite('tasks', task.id, {status, completedAt: null}),
    buildActivityDeleteWrite('task', task.id),
    ...buildTouchRemovalWrites(records, getContactIds(task), task.id),
  ];
}

export function buildTaskAcceptanceWrites(task: Task): Write[] {
  return [buildUpdateWrite('tasks', task.id, {proposed: false})];
}
