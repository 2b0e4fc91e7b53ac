import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isFilterActive, type TaskFilter} from '../../../core/tasks/taskGroups';
import {TASK_PRIORITIES} from '../../../core/tasks/types';
import {ActionSheet} from '../../components/ActionSheet';
import {Chip, ChipBar} from '../../components/Chip';
import {ContactPicker} from '../../components/ContactPicker';
import {PRIORITY_TONES} from '../../components/PriorityBadge';
import {useContact} from '../../hooks/useRecord';
import {useSheet} from '../../hooks/useSheet';

interface TaskFilterBarProps {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

export function TaskFilterBar({filter, onChange}: TaskFilterBarProps): ReactElement {
  const {t} = useTranslation();
  const prioritySheet = useSheet();
  const contactSheet = useSheet();
  const contact = useContact(filter.contactId);
  return (
    <>
      <ChipBar>
        <Chip
          label={t('tasks.filters.all')}
          isSelected={!isFilterActive(filter)}
          onPress={() => onChange({})}
        />
        {(['owner', 'contact'] as const).map(assignee => (
          <Chip
            key={assignee}
            label={t(`tasks.filters.${assignee}`)}
            isSelected={filter.assignee === assignee}
            onPress={() =>
              onChange({...filter, assignee: filter.assignee === assignee ? undefined : assignee})
            }
          />
        ))}
        <Chip
          label={t(filter.priority ? `tasks.priorities.${filter.priority}` : 'tasks.form.priority')}
          isSelected={filter.priority !== undefined}
          trailingIcon="chevron-down"
          onPress={prioritySheet.open}
        />
        <Chip
          label={contact?.name ?? t('tasks.form.contact')}
          isSelected={contact !== undefined}
          trailingIcon="chevron-down"
          onPress={contactSheet.open}
        />
      </ChipBar>
      <ActionSheet
        sheet={prioritySheet}
        title={t('tasks.form.priority')}
        actions={[...TASK_PRIORITIES, undefined].reverse().map(priority => ({
          title: t(priority ? `tasks.priorities.${priority}` : 'tasks.filters.anyPriority'),
          icon: priority ? 'flag' : 'flag-outline',
          tone: priority ? PRIORITY_TONES[priority] : 'secondary',
          isSelected: filter.priority === priority,
          onPress: () => onChange({...filter, priority}),
        }))}
      />
      <ContactPicker
        sheet={contactSheet}
        title={t('tasks.form.chooseContact')}
        selectedIds={contact ? [contact.id] : []}
        onChange={([contactId]) => onChange({...filter, contactId})}
      />
    </>
  );
}
