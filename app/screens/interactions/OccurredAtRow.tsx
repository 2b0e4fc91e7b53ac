import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useDateTimePicker} from '../../hooks/useDateTimePicker';
import {useFormatters} from '../../hooks/useFormatters';

/** A form row for a date and time that is not in the future. */
export function OccurredAtRow({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  const {pickDateTime, pickerElement} = useDateTimePicker();
  const title = t('interactions.occurredAt');

  async function pickValue(): Promise<void> {
    const date = await pickDateTime({mode: 'date', title, value, maximumValue: Date.now()});
    if (date !== null) {
      const dateTime = await pickDateTime({mode: 'time', title, value: date});
      onChange(Math.min(dateTime ?? date, Date.now()));
    }
  }

  return (
    <>
      <ListRow
        icon="calendar"
        tone="warning"
        title={formatDayAndTime(value)}
        subtitle={title}
        onPress={pickValue}
      />
      {pickerElement}
    </>
  );
}
