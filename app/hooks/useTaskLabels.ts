import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../core/contacts/names';
import type {Contact} from '../../core/contacts/types';
import {isTaskOverdue} from '../../core/tasks/taskWrites';
import type {Task} from '../../core/tasks/types';
import {useAppSelector} from '../redux/hooks';
import {selectNow} from '../redux/slices/environmentSlice';
import {useFormatters} from './useFormatters';
import {useContact} from './useRecord';

interface TaskLabels {
  contact: Contact | undefined;
  contactLabel: string | undefined;
  deadlineLabel: string | undefined;
  isOverdue: boolean;
}

export function useTaskLabels(task: Task): TaskLabels {
  const {t} = useTranslation();
  const {formatDay, formatDayAndTime} = useFormatters();
  const contact = useContact(task.contactId);
  const isOverdue = useAppSelector(state => isTaskOverdue(task, selectNow(state)));
  const formatDeadline = task.hasDueTime ? formatDayAndTime : formatDay;

  function getContactLabel(): string | undefined {
    if (task.assignee === 'owner' || task.status === 'done') {
      return contact?.name;
    }
    return contact ? t('tasks.waitingOn', {name: getFirstName(contact)}) : t('tasks.theyOwe');
  }

  return {
    contact,
    contactLabel: getContactLabel(),
    deadlineLabel: task.dueAt === null ? undefined : formatDeadline(task.dueAt),
    isOverdue,
  };
}
