import NativePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {DateTimeSheet} from '../../components/DateTimeSheet';
import {useTheme} from '../../context/ThemeContext';
import type {DateTimePickerProps} from '../systemServices';

function getMaximumDate({maximumValue}: DateTimePickerProps): Date | undefined {
  return maximumValue === undefined ? undefined : new Date(maximumValue);
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const {i18n} = useTranslation();
  const {colors, scheme} = useTheme();
  return (
    <DateTimeSheet
      {...props}
      renderInput={(value, onChange) => (
        <NativePicker
          mode={props.mode}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          value={new Date(value)}
          maximumDate={getMaximumDate(props)}
          // A locale would override the phone's 12- or 24-hour setting in the time picker.
          locale={props.mode === 'date' ? i18n.language : undefined}
          themeVariant={scheme}
          accentColor={colors.fill}
          onValueChange={(_event, date) => onChange(date.getTime())}
          style={styles.picker}
        />
      )}
    />
  );
}

function AndroidPicker(props: DateTimePickerProps): null {
  const {t} = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: new Date(props.value),
      maximumDate: getMaximumDate(props),
      positiveButton: {label: t('common.done')},
      negativeButton: {label: t('common.cancel')},
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => props.onClose(date.getTime()),
      onDismiss: () => props.onClose(null),
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
