import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../core/design/tokens';
import type {TaskPriority} from '../../core/tasks/types';
import {Badge} from './Badge';

export const PRIORITY_TONES: Record<TaskPriority, Tone> = {
  low: 'secondary',
  medium: 'primary',
  high: 'warning',
  urgent: 'error',
};

export function PriorityBadge({priority}: {priority: TaskPriority}): ReactElement {
  const {t} = useTranslation();
  return <Badge label={t(`tasks.priorities.${priority}`)} tone={PRIORITY_TONES[priority]} />;
}
