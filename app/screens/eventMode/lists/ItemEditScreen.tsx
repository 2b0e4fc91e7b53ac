import {joiResolver} from '@hookform/resolvers/joi';
import {type ReactElement, useState} from 'react';
import {type Control, useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getEventValues, setAllDay} from '../../../../core/calendar/eventForm';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {MAX_LIST_ITEM_COUNT} from '../../../../core/eventMode/limits';
import {getItemLabel} from '../../../../core/eventMode/listItems';
import {LIST_ITEM_SCHEMAS} from '../../../../core/eventMode/schemas';
import type {
  AgendaItemFields,
  EventList,
  ExhibitorFields,
  ParticipantFields,
} from '../../../../core/eventMode/types';
import {HOUR_MS} from '../../../../core/time/durations';
import {RowGroup} from '../../../components/Card';
import {FormScreen} from '../../../components/FormScreen';
import {FormEmailField, FormTextField} from '../../../components/FormTextField';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {Field} from '../../../components/TextField';
import {showToast} from '../../../components/Toast';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useRecord} from '../../../hooks/useRecord';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectListItemCount} from '../../../redux/selectors/eventModeSelectors';
import {deleteListItem, saveListItem} from '../../../redux/thunks/eventListThunks';
import {InstantRow} from '../../calendar/edit/PeriodField';
import type {EventProps} from '../withEvent';

/** Each list has some of these fields. */
type ItemFormValues = ExhibitorFields & AgendaItemFields & ParticipantFields;
type TextFieldName = Exclude<keyof ItemFormValues, 'startAt' | 'endAt'>;

const TEXT_FIELDS: Record<EventList, TextFieldName[]> = {
  exhibitors: ['name', 'booth', 'description'],
  agendaItems: ['title', 'location', 'description'],
  participants: ['name', 'jobTitle', 'company', 'email', 'school', 'interests'],
};

function getDefaultValues(
  event: CalendarEvent,
  list: EventList,
  item: Partial<ItemFormValues> = {},
): Partial<ItemFormValues> {
  const texts = Object.fromEntries(TEXT_FIELDS[list].map(name => [name, item[name] ?? '']));
  const eventStartAt = event.allDay
    ? setAllDay(getEventValues(event), false).startAt
    : event.startAt;
  const {startAt = eventStartAt, endAt = eventStartAt + HOUR_MS} = item;
  return list === 'agendaItems' ? {...texts, startAt, endAt} : texts;
}

function TimeFields({control}: {control: Control<ItemFormValues>}): ReactElement {
  const {t} = useTranslation();
  const start = useController({control, name: 'startAt'}).field;
  const end = useController({control, name: 'endAt'}).field;

  function changeStart(startAt: number): void {
    end.onChange(startAt + end.value - start.value);
    start.onChange(startAt);
  }

  return (
    <Field error={end.value > start.value ? undefined : t('calendar.validation.endAt')}>
      <RowGroup>
        <InstantRow hasTime boundary="start" value={start.value} onChange={changeStart} />
        <InstantRow hasTime boundary="end" value={end.value} onChange={end.onChange} />
      </RowGroup>
    </Field>
  );
}

export function ItemEditScreen({
  event,
  list,
  itemId,
}: EventProps & {list: EventList; itemId?: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [item] = useState(useRecord(list, itemId));
  const isFull = useAppSelector(
    state => !item && selectListItemCount(state, event.id, list) >= MAX_LIST_ITEM_COUNT,
  );
  const {control, handleSubmit, formState} = useForm<ItemFormValues>({
    resolver: joiResolver(LIST_ITEM_SCHEMAS[list]),
    defaultValues: getDefaultValues(event, list, item),
  });
  const closeScreen = useCloseScreen(formState.isDirty);

  function saveItem(values: ItemFormValues): void {
    dispatch(saveListItem({eventId: event.id, list}, values, item));
    if (!item) {
      showToast({text: t('eventMode.item.added', {name: getItemLabel(values)})});
    }
  }

  return (
    <FormScreen
      title={t(`eventMode.lists.${list}.${item ? 'itemTitle' : 'newItemTitle'}`)}
      headerActions={
        item && (
          <IconButton
            icon="trash-outline"
            label={t('eventMode.item.remove')}
            onPress={() => closeScreen(() => dispatch(deleteListItem(list, item)))}
          />
        )
      }
      onSubmit={handleSubmit(values => !isFull && closeScreen(() => saveItem(values)))}>
      {isFull && (
        <Notice
          text={t('eventMode.import.refusals.list_too_long', {maxCount: MAX_LIST_ITEM_COUNT})}
        />
      )}
      {TEXT_FIELDS[list].map((name, index) =>
        name === 'email' ? (
          <FormEmailField
            key={name}
            control={control}
            name={name}
            icon={undefined}
            autoComplete="off"
          />
        ) : (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`eventMode.fields.${name}`)}
            autoFocus={!item && index === 0}
            autoCapitalize={name === 'name' ? 'words' : 'sentences'}
            multiline={name === 'description' || name === 'interests'}
          />
        ),
      )}
      {list === 'agendaItems' && <TimeFields control={control} />}
    </FormScreen>
  );
}
