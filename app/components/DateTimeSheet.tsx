import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateTimePickerProps} from '../device/systemServices';
import {useSheet} from '../hooks/useSheet';
import {Button} from './Button';
import {Sheet} from './Sheet';

interface DateTimeSheetProps extends DateTimePickerProps {
  renderInput: (value: number, onChange: (value: number) => void) => ReactElement;
}

/** Presents an inline date or time input in a sheet with a Done button. */
export function DateTimeSheet({
  title,
  value: initialValue,
  onClose,
  renderInput,
}: DateTimeSheetProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet('open');
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet sheet={sheet} title={title} onDismiss={() => sheet.close(() => onClose(null))}>
      {renderInput(value, setValue)}
      <Button label={t('common.done')} onPress={() => sheet.close(() => onClose(value))} />
    </Sheet>
  );
}
