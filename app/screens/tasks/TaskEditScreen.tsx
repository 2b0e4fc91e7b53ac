import {joiResolver} from '@hookform/resolvers/joi';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildCreateWrite, buildUpdateWrite} from '../../../core/records/writes';
import {createTask} from '../../../core/tasks/taskWrites';
import {MAX_TASK_TITLE_LENGTH} from '../../../core/tasks/types';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useRecord, useUser} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../redux/hooks';
import {saveWrites} from '../../redux/thunks/writeThunks';

const taskSchema = Joi.object({
  title: Joi.string()
    .trim()
    .max(MAX_TASK_TITLE_LENGTH)
    .messages({'string.max': 'validation.tooLong', '*': 'validation.title'}),
});

export function TaskEditScreen({route}: ScreenProps<'TaskEdit'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const task = useRecord('tasks', route.params?.taskId);
  const {control, handleSubmit, formState} = useForm<{title: string}>({
    resolver: joiResolver(taskSchema),
    defaultValues: {title: task?.title ?? route.params?.source?.text ?? ''},
  });
  const closeScreen = useCloseScreen(formState.isDirty);

  function saveTask({title}: {title: string}): void {
    const newTask = createTask({
      ownerId: user.id,
      title,
      contactId: route.params?.contactId ?? null,
      createdAt: Date.now(),
    });
    closeScreen(() =>
      dispatch(
        saveWrites([
          task ? buildUpdateWrite('tasks', task.id, {title}) : buildCreateWrite('tasks', newTask),
        ]),
      ),
    );
  }

  return (
    <FormScreen title={t(task ? 'tasks.edit' : 'tasks.new')} onSubmit={handleSubmit(saveTask)}>
      <FormTextField control={control} name="title" label={t('common.title')} autoFocus={!task} />
    </FormScreen>
  );
}
