import {joiResolver} from '@hookform/resolvers/joi';
import {type ReactElement, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type EventPeriod,
  getEventChanges,
  getEventValues,
  getNewEventValues,
} from '../../../../core/calendar/eventForm';
import {createEvent} from '../../../../core/calendar/events';
import {buildEventCreationWrites} from '../../../../core/calendar/eventWrites';
import {eventFormSchema, type EventFormValues} from '../../../../core/calendar/schemas';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {RowGroup} from '../../../components/Card';
import {FormScreen} from '../../../components/FormScreen';
import {FormTextField} from '../../../components/FormTextField';
import {Field} from '../../../components/TextField';
import {useDevice} from '../../../context/RuntimeContext';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useUser} from '../../../hooks/useRecord';
import {useAppDispatch} from '../../../redux/hooks';
import {updateEvent} from '../../../redux/thunks/calendarThunks';
import {saveWrites} from '../../../redux/thunks/writeThunks';
import {ProfessionalRow} from '../ProfessionalRow';
import {AttendeesField} from './AttendeesField';
import {PeriodField} from './PeriodField';

const CHANGE_OPTIONS = {shouldDirty: true, shouldValidate: true};

/** Edits the local `event`, or creates one on `day`. */
export function EventForm({event, day}: {event?: CalendarEvent; day?: number}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id: ownerId} = useUser();
  const {timeZone} = useDevice().getRegionalSettings();
  const [defaultValues] = useState(() =>
    event ? getEventValues(event) : getNewEventValues(day ?? Date.now(), Date.now()),
  );
  const {control, handleSubmit, setValue, formState} = useForm<EventFormValues>({
    defaultValues,
    resolver: joiResolver(eventFormSchema),
  });
  const [startAt, endAt, allDay, attendees, professional] = useWatch({
    control,
    name: ['startAt', 'endAt', 'allDay', 'attendees', 'professional'],
  });
  const closeScreen = useCloseScreen(formState.isDirty);

  function setPeriod(period: EventPeriod): void {
    (['allDay', 'startAt', 'endAt'] as const).forEach(name =>
      setValue(name, period[name], CHANGE_OPTIONS),
    );
  }

  function saveEvent(values: EventFormValues): void {
    const now = Date.now();
    dispatch(
      event
        ? updateEvent(event, getEventChanges(defaultValues, event, values, timeZone))
        : saveWrites(
            buildEventCreationWrites(createEvent({...values, ownerId, timeZone}, now), now),
          ),
    );
  }

  return (
    <FormScreen
      title={t(event ? 'calendar.editEvent' : 'calendar.newEvent')}
      onSubmit={handleSubmit(values => closeScreen(() => saveEvent(values)))}>
      <FormTextField
        control={control}
        name="title"
        label={t('common.title')}
        placeholder={t('calendar.form.titlePlaceholder')}
        autoFocus={!event}
      />
      <Field error={formState.errors.endAt && t('calendar.validation.endAt')}>
        <PeriodField period={{startAt, endAt, allDay}} onChange={setPeriod} />
      </Field>
      <FormTextField
        control={control}
        name="location"
        icon="location-outline"
        label={t('calendar.form.location')}
        placeholder={t('calendar.form.locationPlaceholder')}
      />
      <Field error={formState.errors.attendees && t('calendar.validation.attendees')}>
        <AttendeesField
          attendees={attendees}
          onChange={value => setValue('attendees', value, CHANGE_OPTIONS)}
        />
      </Field>
      <RowGroup>
        <ProfessionalRow
          isOn={professional}
          onChange={value => setValue('professional', value, CHANGE_OPTIONS)}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="notes"
        multiline
        label={t('common.notes')}
        placeholder={t('common.addNote')}
      />
    </FormScreen>
  );
}
