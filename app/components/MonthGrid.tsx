import {addMonths} from 'date-fns/addMonths';
import {endOfMonth} from 'date-fns/endOfMonth';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import upperFirst from 'lodash/upperFirst';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII, SIZES, SPACING, type Tone} from '../../core/design/tokens';
import {listWeeks} from '../../core/time/weeks';
import {useDevice} from '../context/RuntimeContext';
import {useTheme} from '../context/ThemeContext';
import {useFormatters} from '../hooks/useFormatters';
import {useAppSelector} from '../redux/hooks';
import {selectNow} from '../redux/slices/environmentSlice';
import {joinLabels} from '../utils/joinLabels';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconButton} from './IconButton';
import {Row, Spacer} from './Layout';
import {TextLink} from './TextLink';
import {Touchable} from './Touchable';

export interface DayMarker {
  /** What a screen reader says after the date, such as "2 tasks". */
  label: string;
  tone?: Tone;
}

interface MonthGridProps {
  /** Any instant of the selected day. The grid shows its month. */
  selectedDay: number;
  /** Receives a local midnight, also when the owner changes the month. */
  onSelectDay: (dayStart: number) => void;
  getDayMarker: (dayStart: number) => DayMarker | undefined;
}

interface DayCellProps extends Partial<DayMarker>, Pick<MonthGridProps, 'onSelectDay'> {
  dayStart: number;
  isSelected: boolean;
  isToday: boolean;
  /** Shows the weekday's initial above the date, for a week strip. */
  hasWeekday?: boolean;
}

export const DayCell = memo(
  ({
    dayStart,
    isSelected,
    isToday,
    hasWeekday,
    label,
    tone = 'primary',
    onSelectDay,
  }: DayCellProps): ReactElement => {
    const {colors} = useTheme();
    const {formatDate, formatLongDay} = useFormatters();
    const unselectedColor = isToday ? 'primary' : 'text';
    return (
      <Touchable
        aria-label={joinLabels(formatLongDay(dayStart), label)}
        aria-selected={isSelected}
        onPress={() => onSelectDay(dayStart)}
        style={[
          styles.day,
          hasWeekday && styles.tallDay,
          isToday && {backgroundColor: colors.tint},
          isSelected && {backgroundColor: colors.fill},
        ]}>
        {hasWeekday && (
          <AppText
            variant="caption"
            color={isSelected ? 'onFill' : 'secondary'}
            maxFontSizeMultiplier={1.4}>
            {formatDate(dayStart, {weekday: 'narrow'})}
          </AppText>
        )}
        <AppText
          variant="strong"
          color={isSelected ? 'onFill' : unselectedColor}
          maxFontSizeMultiplier={1.4}
          isTabular>
          {new Date(dayStart).getDate()}
        </AppText>
        <View
          style={[
            styles.marker,
            label !== undefined && {backgroundColor: colors[isSelected ? 'onFill' : tone]},
          ]}
        />
      </Touchable>
    );
  },
);

export function MonthGrid({selectedDay, onSelectDay, getDayMarker}: MonthGridProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {region} = useDevice().getRegionalSettings();
  const todayStart = useAppSelector(state => startOfDay(selectNow(state)).getTime());
  const monthStart = startOfMonth(selectedDay);
  const weeks = listWeeks(monthStart, endOfMonth(selectedDay), region);

  function changeMonth(monthOffset: number): void {
    const nextMonthStart = addMonths(monthStart, monthOffset).getTime();
    onSelectDay(isSameMonth(nextMonthStart, todayStart) ? todayStart : nextMonthStart);
  }

  return (
    <Card style={styles.card}>
      <Row gap={SPACING.small} style={styles.header}>
        <AppText role="heading" variant="section">
          {upperFirst(formatDate(selectedDay, {month: 'long', year: 'numeric'}))}
        </AppText>
        <Spacer />
        {!isSameDay(selectedDay, todayStart) && (
          <TextLink label={t('time.today')} onPress={() => onSelectDay(todayStart)} />
        )}
        <IconButton
          icon="chevron-back"
          size={34}
          label={t('monthGrid.previous')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          size={34}
          label={t('monthGrid.next')}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weeks[0].map(dayStart => (
          <AppText
            key={dayStart}
            variant="caption"
            color="secondary"
            isCentered
            style={styles.weekday}>
            {formatDate(dayStart, {weekday: 'narrow'})}
          </AppText>
        ))}
      </Row>
      {weeks.map(week => (
        <Row key={week[0]} gap={0}>
          {week.map(dayStart =>
            isSameMonth(dayStart, selectedDay) ? (
              <DayCell
                key={dayStart}
                dayStart={dayStart}
                isSelected={isSameDay(dayStart, selectedDay)}
                isToday={dayStart === todayStart}
                onSelectDay={onSelectDay}
                {...getDayMarker(dayStart)}
              />
            ) : (
              <Spacer key={dayStart} />
            ),
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.small, gap: 0},
  header: {padding: SPACING.small, paddingTop: SPACING.tiny, paddingRight: SPACING.tiny},
  weekday: {flex: 1, paddingBottom: SPACING.tiny},
  day: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingTop: SPACING.tiny,
    gap: 2,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tallDay: {paddingTop: SPACING.small, paddingBottom: SPACING.tiny},
  marker: {width: 5, height: 5, borderRadius: RADII.pill},
});
