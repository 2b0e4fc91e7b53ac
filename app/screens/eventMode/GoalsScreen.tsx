import {joiResolver} from '@hookform/resolvers/joi';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildEventUpdateWrites} from '../../../core/calendar/eventWrites';
import {SPACING} from '../../../core/design/tokens';
import {goalsFormSchema, type GoalsFormValues} from '../../../core/eventMode/schemas';
import {buildUpdateWrite} from '../../../core/records/writes';
import {FormScreen} from '../../components/FormScreen';
import {FormTextField} from '../../components/FormTextField';
import {Column} from '../../components/Layout';
import {SectionHeader} from '../../components/SectionHeader';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useUser} from '../../hooks/useRecord';
import {useAppDispatch} from '../../redux/hooks';
import {saveWrites} from '../../redux/thunks/writeThunks';
import {ReasonLine} from './lists/ReasonLine';
import type {EventProps} from './withEvent';

export function GoalsScreen({event}: EventProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const {
    control,
    handleSubmit,
    formState: {isDirty, dirtyFields},
  } = useForm<GoalsFormValues>({
    resolver: joiResolver(goalsFormSchema),
    defaultValues: {goals: event.goals, background: user.background ?? ''},
  });
  const closeScreen = useCloseScreen(isDirty);

  function saveGoals({goals, background}: GoalsFormValues): void {
    dispatch(
      saveWrites([
        ...(dirtyFields.goals ? buildEventUpdateWrites(event, {goals}, Date.now()) : []),
        ...(dirtyFields.background ? [buildUpdateWrite('users', user.id, {background})] : []),
      ]),
    );
  }

  return (
    <FormScreen
      title={t('eventMode.goals.title')}
      onSubmit={handleSubmit(values => closeScreen(() => saveGoals(values)))}>
      {(['goals', 'background'] as const).map(name => (
        <Column key={name} gap={SPACING.small}>
          <SectionHeader title={t(`eventMode.goals.fields.${name}.heading`)} />
          <FormTextField
            multiline
            autoFocus={name === 'goals' && event.goals === ''}
            control={control}
            name={name}
            label={t(`eventMode.goals.fields.${name}.label`)}
            placeholder={t(`eventMode.goals.fields.${name}.placeholder`)}
          />
          <ReasonLine text={t(`eventMode.goals.fields.${name}.hint`)} />
        </Column>
      ))}
    </FormScreen>
  );
}
