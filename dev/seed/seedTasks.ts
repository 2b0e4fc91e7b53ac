import {buildCreateWrite} from '../../core/records/writes';
import {createTask} from '../../core/tasks/taskWrites';
import type {SeedContext} from './seedContext';

export async function seedTasks({ownerId, getInstant, commit}: SeedContext): Promise<void> {
  const createdAt = getInstant(-5, '09:00');
  const tasks = [
    createTask({
      ownerId,
      createdAt,
      title: 'Send the revised proposal',
      contactId: 'maya',
      priority: 'high',
      dueAt: getInstant(1, '23:59'),
    }),
    createTask({
      ownerId,
      createdAt,
      title: 'Return the climbing rope',
      contactId: 'jonas',
      priority: 'low',
      dueAt: getInstant(11, '23:59'),
    }),
  ];
  await commit(tasks.map(task => buildCreateWrite('tasks', task)));
}
