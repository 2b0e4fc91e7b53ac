import range from 'lodash/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getMonthLength, LEAP_YEAR} from '../../../../core/contacts/importantDates';
import {RADII, SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {Row} from '../../../components/Layout';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../hooks/useFormatters';

interface NumberGridProps {
  label: string;
  maxValue: number;
  columnCount: number;
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

function NumberGrid(props: NumberGridProps): ReactElement {
  const {label, maxValue, columnCount, value, formatValue, onChange} = props;
  const {colors} = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      isWrapping
      gap={0}
      style={[styles.grid, {backgroundColor: colors.background}]}>
      {range(1, maxValue + 1).map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          hitSlop={2}
          onPress={() => onChange(option)}
          style={[
            styles.cell,
            // An exact share can round up and wrap the last column.
            {width: `${99.9 / columnCount}%`},
            option === value && {backgroundColor: colors.fill},
          ]}>
          <AppText
            variant="label"
            color={option === value ? 'onFill' : 'text'}
            maxFontSizeMultiplier={1.3}>
            {formatValue(option)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

interface MonthDayPickerProps {
  month: number;
  day: number;
  onChange: (month: number, day: number) => void;
}

/** The system's date pickers cannot leave out the year. */
export function MonthDayPicker({month, day, onChange}: MonthDayPickerProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (
    <>
      <NumberGrid
        label={t('contacts.dates.month')}
        maxValue={12}
        columnCount={6}
        value={month}
        formatValue={value => formatDate(Date.UTC(LEAP_YEAR, value - 1, 15), {month: 'short'})}
        onChange={value => onChange(value, Math.min(day, getMonthLength(value, LEAP_YEAR)))}
      />
      <NumberGrid
        label={t('contacts.dates.day')}
        maxValue={getMonthLength(month, LEAP_YEAR)}
        columnCount={7}
        value={day}
        formatValue={String}
        onChange={value => onChange(month, value)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {padding: SPACING.tiny, borderRadius: RADII.input},
  cell: {minHeight: 40, borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center'},
});
