import sortBy from 'lodash/sortBy';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ImportantDate, ImportantDateFields} from '../../../../core/contacts/types';
import {generateId} from '../../../../core/records/ids';
import {RowGroup} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Field} from '../../../components/TextField';
import {useContactLabels} from '../../../hooks/useContactLabels';
import {useSheet} from '../../../hooks/useSheet';
import {ImportantDateRow} from '../ImportantDateRow';
import {ImportantDateForm} from './ImportantDateForm';
import type {ControlProps} from './PickerFields';

function buildNewDateFields(dates: ImportantDate[]): ImportantDateFields {
  const today = new Date();
  return {
    kind: dates.some(({kind}) => kind === 'birthday') ? 'anniversary' : 'birthday',
    label: null,
    month: today.getMonth() + 1,
    day: today.getDate(),
    year: null,
  };
}

export function ImportantDatesField({
  control,
  contactId,
}: ControlProps & {contactId: string}): ReactElement {
  const {t} = useTranslation();
  const {formatDateName} = useContactLabels();
  const sheet = useSheet();
  const {value: dates, onChange} = useController({control, name: 'importantDates'}).field;
  const [editedDate, setEditedDate] = useState<ImportantDate | null>(null);

  function openForm(date: ImportantDate | null): void {
    setEditedDate(date);
    sheet.open();
  }

  function saveDate(fields: ImportantDateFields): void {
    const id = editedDate?.id ?? generateId();
    onChange([...dates.filter(date => date.id !== id), {...fields, id, contactId}]);
  }

  return (
    <Field label={t('contacts.dates.title')}>
      <RowGroup>
        {sortBy(dates, 'month', 'day').map(date => (
          <ImportantDateRow
            key={date.id}
            date={date}
            onPress={() => openForm(date)}
            control={
              <IconButton
                icon="remove"
                size={30}
                label={t('contacts.fields.remove', {name: formatDateName(date)})}
                onPress={() => onChange(dates.filter(({id}) => id !== date.id))}
              />
            }
          />
        ))}
        <ListRow icon="add" title={t('contacts.dates.add')} onPress={() => openForm(null)} />
      </RowGroup>
      <Sheet sheet={sheet} title={t(editedDate ? 'contacts.dates.edit' : 'contacts.dates.add')}>
        <ImportantDateForm
          initialFields={editedDate ?? buildNewDateFields(dates)}
          onSubmit={fields => sheet.close(() => saveDate(fields))}
        />
      </Sheet>
    </Field>
  );
}
