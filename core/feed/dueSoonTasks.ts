import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import sortBy from 'lodash/sortBy';
import type {Task} from '../tasks/types';

const DUE_SOON_DAY_COUNT = 3;

/**
 * Returns the accepted tasks that are overdue or due within three days, earliest first. A task
 * completed today stays in the list, so that its row does not move when it is ticked.
 */
export function listDueSoonTasks(tasks: Task[], now: number): Task[] {
  const todayStart = startOfDay(now).getTime();
  const rangeEnd = addDays(todayStart, DUE_SOON_DAY_COUNT + 1).getTime();
  const dueSoonTasks = tasks.filter(
    ({proposed, dueAt, completedAt}) =>
      !proposed && dueAt !== null && dueAt < rangeEnd && (completedAt ?? now) >= todayStart,
  );
  return sortBy(dueSoonTasks, 'dueAt');
}
