import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {DateTimeSheet} from '../../../app/components/DateTimeSheet';
import {useTheme} from '../../../app/context/ThemeContext';
import type {DateTimePickerProps} from '../../../app/device/systemServices';

const FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
const INPUT_STYLE = {
  border: 0,
  borderRadius: 14,
  padding: 16,
  font: '18px Roboto, system-ui, sans-serif',
};

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const {colors, scheme} = useTheme();
  const {mode, title, value, maximumValue} = props;

  function parseInput(text: string): number {
    const parts = {
      date: format(value, FORMATS.date),
      time: format(value, FORMATS.time),
      [mode]: text,
    };
    return parseISO(`${parts.date}T${parts.time}`).getTime() || value;
  }

  return (
    <DateTimeSheet
      {...props}
      renderInput={(_value, onChange) => (
        <input
          type={mode}
          aria-label={title}
          defaultValue={format(value, FORMATS[mode])}
          max={maximumValue && format(maximumValue, FORMATS[mode])}
          onChange={event => onChange(parseInput(event.target.value))}
          style={{
            ...INPUT_STYLE,
            colorScheme: scheme,
            color: colors.text,
            background: colors.background,
          }}
        />
      )}
    />
  );
}
