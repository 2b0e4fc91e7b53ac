import {joiResolver} from '@hookform/resolvers/joi';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../../core/contacts/names';
import {getFormChanges} from '../../../../core/records/formChanges';
import {getAdjustedRemindAt} from '../../../../core/tasks/deadlines';
import {taskSchema} from '../../../../core/tasks/schemas';
import {type Task, TASK_PRIORITIES, TASK_STATUSES} from '../../../../core/tasks/types';
import {RowGroup} from '../../../components/Card';
import {ContactPickerRow} from '../../../components/ContactPicker';
import {FormScreen} from '../../../components/FormScreen';
import {FormTextField} from '../../../components/FormTextField';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Field} from '../../../components/TextField';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useContact, useRecord} from '../../../hooks/useRecord';
import {useAppDispatch} from '../../../redux/hooks';
import {addTask, deleteTask, updateTask} from '../../../redux/thunks/taskThunks';
import {PermissionPrompt} from '../../notifications/PermissionPrompt';
import {DeadlineRow} from './DeadlineRow';
import {ReminderRow} from './ReminderRow';
import {SourceQuoteCard} from './SourceQuoteCard';

export function TaskForm({initialTask, isNew}: {initialTask: Task; isNew: boolean}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {control, handleSubmit, setValue, formState} = useForm<Task>({
    resolver: joiResolver(taskSchema),
    defaultValues: initialTask,
  });
  const draft = useWatch({control}) as Task;
  const storedTask = useRecord('tasks', initialTask.id) ?? initialTask;
  const contact = useContact(draft.contactId);
  const closeScreen = useCloseScreen(formState.isDirty);

  function setFields(fields: Partial<Task>): void {
    Object.entries(fields).forEach(([name, value]) =>
      setValue(name as keyof Task, value, {shouldDirty: true}),
    );
  }

  function saveTask(task: Task): void {
    closeScreen(() =>
      dispatch(
        isNew
          ? addTask(task)
          : updateTask(storedTask, getFormChanges(initialTask, storedTask, task)),
      ),
    );
  }

  return (
    <FormScreen
      title={t(isNew ? 'tasks.new' : 'tasks.edit')}
      headerActions={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label={t('tasks.delete')}
            onPress={() => closeScreen(() => dispatch(deleteTask(storedTask)))}
          />
        )
      }
      onSubmit={handleSubmit(saveTask)}>
      <FormTextField
        control={control}
        name="title"
        label={t('common.title')}
        autoFocus={initialTask.title === ''}
        returnKeyType="done"
      />
      <SourceQuoteCard task={initialTask} />
      <Field label={t('tasks.form.assignee')}>
        <SegmentedControl
          options={[
            {value: 'owner', label: t('common.me')},
            {
              value: 'contact',
              label: contact ? getFirstName(contact) : t('tasks.form.someoneElse'),
            },
          ]}
          value={draft.assignee}
          onChange={assignee => setFields({assignee})}
        />
      </Field>
      <Field label={t('tasks.form.priority')}>
        <SegmentedControl
          options={TASK_PRIORITIES.map(value => ({value, label: t(`tasks.priorities.${value}`)}))}
          value={draft.priority}
          onChange={priority => setFields({priority})}
        />
      </Field>
      <RowGroup>
        <DeadlineRow
          deadline={draft}
          onChange={deadline =>
            setFields({...deadline, remindAt: getAdjustedRemindAt(draft, deadline, Date.now())})
          }
        />
        <ReminderRow schedule={draft} onChange={remindAt => setFields({remindAt})} />
        <ContactPickerRow
          label={t('tasks.form.contact')}
          placeholder={t('tasks.form.chooseContact')}
          selectedIds={contact ? [contact.id] : []}
          onChange={([contactId = null]) => setFields({contactId})}
        />
      </RowGroup>
      {(draft.remindAt ?? 0) > Date.now() && <PermissionPrompt />}
      {!draft.proposed && (
        <Field label={t('tasks.form.status')}>
          <SegmentedControl
            options={TASK_STATUSES.map(value => ({value, label: t(`tasks.statuses.${value}`)}))}
            value={draft.status}
            onChange={status => setFields({status})}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('common.addNote')}
        multiline
      />
    </FormScreen>
  );
}
