import type {ReactElement} from 'react';
import {TaskRow} from '../../components/TaskRow';
import {useRecord} from '../../hooks/useRecord';
import type {FeedRowProps} from '../feed/feedRows';

export function TaskFeedRow({refId}: FeedRowProps): ReactElement | null {
  const task = useRecord('tasks', refId);
  return task ? <TaskRow task={task} /> : null;
}
