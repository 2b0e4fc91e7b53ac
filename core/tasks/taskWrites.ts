import {buildTouchRemovalWrites, buildTouchWrites, type TouchRecords} from '../contacts/touches';
import {buildActivityDeleteWrite, buildActivityWrite} from '../feed/activityWrites';
import {generateId} from '../records/ids';
import {buildCreateWrite, buildDeleteWrite, buildUpdateWrite, type Write} from '../records/writes';
import {getDefaultRemindAt, isDayDeadlineInZone, transposeInstant} from './deadlines';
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
    ...buildReminderFields(fields.remindAt ?? null),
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

function buildReminderFields(remindAt: number | null): Pick<Task, 'remindAt' | 'reminderDueAt'> {
  return {remindAt, reminderDueAt: remindAt};
}

/** Whether `task` is accepted and not done. */
export function isTaskOpen(task: Task): boolean {
  return !task.proposed && task.status !== 'done';
}

export function isTaskOverdue(task: Task, now: number): boolean {
  return task.dueAt !== null && task.dueAt < now && isTaskOpen(task);
}

function getContactIds(task: Task): string[] {
  return task.contactId ? [task.contactId] : [];
}

/** A completed task is a Feed item and a touch of its contact. */
function buildCompletionEffectWrites(task: Task): Write[] {
  const {id, ownerId, completedAt} = task;
  return completedAt === null
    ? []
    : [
        buildActivityWrite({ownerId, type: 'task', refId: id, at: completedAt}),
        ...buildTouchWrites(getContactIds(task), completedAt),
      ];
}

function buildCompletionRemovalWrites(records: TouchRecords, task: Task): Write[] {
  return task.completedAt === null
    ? []
    : [
        buildActivityDeleteWrite('task', task.id),
        ...buildTouchRemovalWrites(records, getContactIds(task), task.id),
      ];
}

function getCompletedAt(task: Task, status: TaskStatus, now: number): number | null {
  return status === 'done' ? (task.completedAt ?? now) : null;
}

/** Also restores a deleted task, without repeating a reminder whose time has passed. */
export function buildTaskCreationWrites(fields: Task, now: number): Write[] {
  const task = {
    ...fields,
    reminderDueAt: (fields.remindAt ?? 0) > now ? fields.remindAt : null,
    completedAt: getCompletedAt(fields, fields.status, now),
  };
  return [buildCreateWrite('tasks', task), ...buildCompletionEffectWrites(task)];
}

/** Applies `changes` to the stored task, with the fields and records that depend on them. */
export function buildTaskUpdateWrites(
  records: TouchRecords,
  taskId: string,
  changes: Partial<Task>,
  now: number,
): Write[] {
  const task = records.tasks[taskId];
  if (!task) {
    return [];
  }
  const fields = {
    ...changes,
    ...(changes.remindAt !== undefined && buildReminderFields(changes.remindAt)),
    ...(changes.status && {completedAt: getCompletedAt(task, changes.status, now)}),
  };
  const nextTask = {...task, ...fields};
  const writes = [buildUpdateWrite('tasks', taskId, fields)];
  if (nextTask.completedAt !== task.completedAt || nextTask.contactId !== task.contactId) {
    writes.push(
      ...buildCompletionRemovalWrites(records, task),
      ...buildCompletionEffectWrites(nextTask),
    );
  }
  return writes;
}

export function buildTaskCompletionWrites(task: Task, completedAt: number): Write[] {
  return [
    buildUpdateWrite('tasks', task.id, {status: 'done', completedAt}),
    ...buildCompletionEffectWrites({...task, completedAt}),
  ];
}

/** Leaves `lastTouchAt` unchanged: deleting a completed task does not undo the touch. */
export function buildTaskDeletionWrites(task: Task): Write[] {
  const deleteWrite = buildDeleteWrite('tasks', task.id);
  return task.completedAt === null
    ? [deleteWrite]
    : [deleteWrite, buildActivityDeleteWrite('task', task.id)];
}

/** An accepted task with a deadline gets the default reminder. */
export function buildTaskAcceptanceWrites(task: Task, now: number = Date.now()): Write[] {
  const remindAt = task.remindAt ?? getDefaultRemindAt(task, now);
  return [buildUpdateWrite('tasks', task.id, {proposed: false, ...buildReminderFields(remindAt)})];
}

/** Keeps each open deadline without a time on its day, and its pending reminder at its hour. */
export function buildDeadlineTimezoneWrites(
  tasks: Task[],
  previousZone: string,
  nextZone: string,
  now: number,
): Write[] {
  return tasks.filter(isTaskOpen).flatMap(({id, dueAt, hasDueTime, remindAt}) => {
    // A deadline at another hour was not set in `previousZone`, or another phone has moved it.
    if (dueAt === null || hasDueTime || !isDayDeadlineInZone(dueAt, previousZone)) {
      return [];
    }
    return buildUpdateWrite('tasks', id, {
      dueAt: transposeInstant(dueAt, previousZone, nextZone),
      ...(remindAt !== null &&
        remindAt > now &&
        buildReminderFields(transposeInstant(remindAt, previousZone, nextZone))),
    });
  });
}
