export const TASK_PRIORITIES = ['low', 'medium', 'high', 'urgent'] as const;
export const TASK_STATUSES = ['todo', 'doing', 'done'] as const;

export type TaskPriority = (typeof TASK_PRIORITIES)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type TaskAssignee = 'owner' | 'contact';

export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TASK_NOTES_LENGTH = 20_000;

export interface Task {
  id: string;
  ownerId: string;
  title: string;
  notes: string | null;
  priority: TaskPriority;
  status: TaskStatus;
  /** 23:59 local time on the due day when `hasDueTime` is false. */
  dueAt: number | null;
  hasDueTime: boolean;
  remindAt: number | null;
  /** A copy of `remindAt` that the server's dispatcher clears once it has enqueued the reminder. */
  reminderDueAt: number | null;
  contactId: string | null;
  assignee: TaskAssignee;
  sourceInteractionId: string | null;
  sourceStartMs: number | null;
  sourceQuote: string | null;
  origin: 'manual' | 'extracted';
  proposed: boolean;
  createdAt: number;
  completedAt: number | null;
}
