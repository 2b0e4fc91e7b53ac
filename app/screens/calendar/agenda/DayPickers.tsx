import {addWeeks} from 'date-fns/addWeeks';
import {endOfMonth} from 'date-fns/endOfMonth';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {type ReactElement, useLayoutEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {groupEventsByDay} from '../../../../core/calendar/agenda';
import {SPACING} from '../../../../core/design/tokens';
import {listWeeks} from '../../../../core/time/weeks';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {DayCell, type DayMarker, MonthGrid} from '../../../components/MonthGrid';
import {useDevice} from '../../../context/RuntimeContext';
import {useAppSelector} from '../../../redux/hooks';
import {selectSortedEvents} from '../../../redux/selectors/calendarSelectors';

interface DayPickerProps {
  selectedDay: number;
  onSelectDay: (dayStart: number) => void;
}

function useDayMarkers(
  firstDay: number,
  lastDay: number,
): (dayStart: number) => DayMarker | undefined {
  const {t} = useTranslation();
  const events = useAppSelector(selectSortedEvents);
  const eventsByDay = useMemo(
    () => groupEventsByDay(events, firstDay, lastDay),
    [events, firstDay, lastDay],
  );
  return dayStart => {
    const count = eventsByDay.get(dayStart)?.length;
    return count ? {label: t('calendar.eventCount', {count})} : undefined;
  };
}

export function EventMonthGrid(props: DayPickerProps): ReactElement {
  const getDayMarker = useDayMarkers(
    startOfMonth(props.selectedDay).getTime(),
    endOfMonth(props.selectedDay).getTime(),
  );
  return <MonthGrid {...props} getDayMarker={getDayMarker} />;
}

/** Holds three pages, and returns to the middle one whenever the selected week changes. */
export function WeekStrip({
  selectedDay,
  today,
  onSelectDay,
}: DayPickerProps & {today: number}): ReactElement {
  const {region} = useDevice().getRegionalSettings();
  const pageWidth = useWindowDimensions().width - 2 * SPACING.screen;
  const scrollRef = useRef<ScrollView>(null);
  const weeks = listWeeks(addWeeks(selectedDay, -1), addWeeks(selectedDay, 1), region);
  const [[firstDay]] = weeks;
  const getDayMarker = useDayMarkers(firstDay, weeks[2][6]);

  function scrollToMiddlePage(): void {
    scrollRef.current?.scrollTo({x: pageWidth, animated: false});
  }

  function selectPage(offsetX: number): void {
    onSelectDay(startOfDay(addWeeks(selectedDay, Math.round(offsetX / pageWidth) - 1)).getTime());
  }

  useLayoutEffect(scrollToMiddlePage, [firstDay, pageWidth]);

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollRef}
        testID="week-strip"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        contentOffset={{x: pageWidth, y: 0}}
        onContentSizeChange={scrollToMiddlePage}
        onMomentumScrollEnd={({nativeEvent}) => selectPage(nativeEvent.contentOffset.x)}>
        {weeks.map((week, pageIndex) => (
          <Row
            key={week[0]}
            gap={0}
            aria-hidden={pageIndex !== 1}
            style={[styles.week, {width: pageWidth}]}>
            {week.map(dayStart => (
              <DayCell
                key={dayStart}
                dayStart={dayStart}
                hasWeekday
                isSelected={dayStart === selectedDay}
                isToday={dayStart === today}
                onSelectDay={onSelectDay}
                {...getDayMarker(dayStart)}
              />
            ))}
          </Row>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  week: {padding: SPACING.small},
});
