import {joiResolver} from '@hookform/resolvers/joi';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {importantDateSchema} from '../../../../core/contacts/schemas';
import type {ImportantDateFields} from '../../../../core/contacts/types';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {MonthDayPicker} from './MonthDayPicker';

const KINDS = ['birthday', 'anniversary', 'custom'] as const;

type DateInputValues = Omit<ImportantDateFields, 'year'> & {year: string};

interface ImportantDateFormProps {
  initialFields: ImportantDateFields;
  onSubmit: (fields: ImportantDateFields) => void;
}

function buildInputValues({kind, label, month, day, year}: ImportantDateFields): DateInputValues {
  return {kind, label, month, day, year: String(year ?? '')};
}

export function ImportantDateForm({initialFields, onSubmit}: ImportantDateFormProps): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit, setValue} = useForm<DateInputValues>({
    resolver: joiResolver(importantDateSchema),
    defaultValues: buildInputValues(initialFields),
  });
  const [kind, month, day] = useWatch({control, name: ['kind', 'month', 'day']});

  function submitDate({label, year}: DateInputValues): void {
    onSubmit({
      kind,
      month,
      day,
      label: kind === 'custom' ? label : null,
      year: Number(year) || null,
    });
  }

  return (
    <>
      <SegmentedControl
        isInset
        options={KINDS.map(value => ({value, label: t(`contacts.dates.kinds.${value}`)}))}
        value={kind}
        onChange={value => setValue('kind', value)}
      />
      {kind === 'custom' && (
        <FormTextField control={control} name="label" label={t('contacts.dates.label')} />
      )}
      <MonthDayPicker
        month={month}
        day={day}
        onChange={(nextMonth, nextDay) => {
          setValue('month', nextMonth);
          setValue('day', nextDay);
        }}
      />
      <FormTextField
        control={control}
        name="year"
        label={t('contacts.dates.year')}
        inputMode="numeric"
        maxLength={4}
      />
      <Button label={t('common.done')} onPress={() => handleSubmit(submitDate)()} />
    </>
  );
}
