import {endOfDay} from 'date-fns/endOfDay';
import {endOfMonth} from 'date-fns/endOfMonth';
import {startOfDay} from 'date-fns/startOfDay';
import groupBy from 'lodash/groupBy';
import {type Task, TASK_PRIORITIES} from './types';

export const TASK_GROUP_NAMES = [
  'proposed',
  'overdue',
  'today',
  'upcoming',
  'noDeadline',
  'done',
] as const;
export type TaskGroupName = (typeof TASK_GROUP_NAMES)[number];
export type TaskGroups = Record<TaskGroupName, Task[]>;

/** A missing field matches every task. */
export type TaskFilter = Partial<Pick<Task, 'priority' | 'contactId' | 'assignee'>>;

export function isFilterActive({priority, contactId, assignee}: TaskFilter): boolean {
  return Boolean(priority || contactId || assignee);
}

export function filterTasks(tasks: Task[], {priority, contactId, assignee}: TaskFilter): Task[] {
  return tasks.filter(
    task =>
      (!priority || task.priority === priority) &&
      (!contactId || task.contactId === contactId) &&
      (!assignee || task.assignee === assignee),
  );
}

function compareUrgency(a: Task, b: Task): number {
  return (
    (a.dueAt ?? Number.MAX_VALUE) - (b.dueAt ?? Number.MAX_VALUE) ||
    TASK_PRIORITIES.indexOf(b.priority) - TASK_PRIORITIES.indexOf(a.priority) ||
    b.createdAt - a.createdAt
  );
}

/** Returns unfinished tasks by deadline and priority, then completed tasks, latest first. */
export function sortTasks(tasks: Task[]): Task[] {
  const unfinishedTasks = tasks.filter(({status}) => status !== 'done').sort(compareUrgency);
  const completedTasks = tasks
    .filter(({status}) => status === 'done')
    .sort((a, b) => (b.completedAt ?? 0) - (a.completedAt ?? 0));
  return unfinishedTasks.concat(completedTasks);
}

function getGroupName(
  {proposed, status, dueAt}: Task,
  now: number,
  todayEnd: number,
): TaskGroupName {
  if (proposed) {
    return 'proposed';
  }
  if (status === 'done') {
    return 'done';
  }
  if (dueAt === null) {
    return 'noDeadline';
  }
  if (dueAt < now) {
    return 'overdue';
  }
  return dueAt <= todayEnd ? 'today' : 'upcoming';
}

/** Keeps the order of `tasks` within each group. */
export function groupTasks(tasks: Task[], now: number): TaskGroups {
  const todayEnd = endOfDay(now).getTime();
  const groups: TaskGroups = {
    proposed: [],
    overdue: [],
    today: [],
    upcoming: [],
    noDeadline: [],
    done: [],
  };
  for (const task of tasks) {
    groups[getGroupName(task, now, todayEnd)].push(task);
  }
  return groups;
}

/** Returns the accepted tasks that are due in one month, by the local midnight of their due day. */
export function groupMonthTasksByDay(
  tasks: Task[],
  monthStart: number,
): Partial<Record<number, Task[]>> {
  const monthEnd = endOfMonth(monthStart).getTime();
  const monthTasks = tasks.filter(
    ({proposed, dueAt}) => !proposed && dueAt !== null && dueAt >= monthStart && dueAt <= monthEnd,
  );
  return groupBy(monthTasks, ({dueAt}) => startOfDay(dueAt ?? 0).getTime());
}
