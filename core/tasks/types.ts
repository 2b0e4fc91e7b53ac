export type TaskPriority = 'low' | 'medium' | 'high' | 'urgent';
export type TaskStatus = 'todo' | 'doing' | 'done';
export type TaskAssignee = 'owner' | 'contact';

export const MAX_TASK_TITLE_LENGTH = 200;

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
