import truncate from 'lodash/truncate';
import {type ReactElement, useState} from 'react';
import {createDayDeadline, getDefaultRemindAt, NO_DEADLINE} from '../../../../core/tasks/deadlines';
import {createTask} from '../../../../core/tasks/taskWrites';
import {
  MAX_TASK_NOTES_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  type Task,
} from '../../../../core/tasks/types';
import {MissingRecordScreen} from '../../../components/MissingRecordScreen';
import {useRecord, useUser} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import type {TaskEditParams} from '../routes';
import {TaskForm} from './TaskForm';

function createDraft(ownerId: string, {title, contactId, dueDay, source}: TaskEditParams): Task {
  const createdAt = Date.now();
  const deadline = dueDay === undefined ? NO_DEADLINE : createDayDeadline(dueDay);
  return createTask({
    ownerId,
    createdAt,
    title: truncate(title ?? source?.text, {length: MAX_TASK_TITLE_LENGTH, omission: '…'}),
    contactId: contactId ?? null,
    ...deadline,
    remindAt: getDefaultRemindAt(deadline, createdAt),
    ...(source && {
      sourceInteractionId: source.interactionId,
      sourceStartMs: source.startMs,
      sourceQuote: source.text.slice(0, MAX_TASK_NOTES_LENGTH),
    }),
  });
}

export function TaskEditScreen({route: {params = {}}}: ScreenProps<'TaskEdit'>): ReactElement {
  const user = useUser();
  const storedTask = useRecord('tasks', params.taskId);
  // The form keeps the task as it was opened, so that it saves only what the owner has changed.
  const [initialTask, setInitialTask] = useState(() =>
    params.taskId ? storedTask : createDraft(user.id, params),
  );
  if (storedTask && storedTask.id !== initialTask?.id) {
    setInitialTask(storedTask);
  }
  return initialTask ? (
    <TaskForm key={initialTask.id} initialTask={initialTask} isNew={!params.taskId} />
  ) : (
    <MissingRecordScreen collection="tasks" />
  );
}
