import {useNavigation} from '@react-navigation/native';
import {startOfDay} from 'date-fns/startOfDay';
import upperFirst from 'lodash/upperFirst';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen, ScreenSection} from '../../components/Screen';
import {TextLink} from '../../components/TextLink';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectNow} from '../../redux/slices/environmentSlice';
import {AgendaList} from './agenda/AgendaList';
import {EventMonthGrid, WeekStrip} from './agenda/DayPickers';

export function CalendarScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const today = useAppSelector(state => startOfDay(selectNow(state)).getTime());
  // Null follows today across midnight.
  const [chosenDay, setChosenDay] = useState<number | null>(null);
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const selectedDay = chosenDay ?? today;
  const selectDay = useCallback((day: number) => setChosenDay(day === today ? null : day), [today]);

  return (
    <Screen>
      <TabHeader
        title={
          isMonthOpen
            ? t('navigation.tabs.Calendar')
            : upperFirst(formatDate(selectedDay, {month: 'long'}))
        }
        caption={isMonthOpen ? undefined : formatDate(selectedDay, {year: 'numeric'})}>
        {selectedDay !== today && !isMonthOpen && (
          <TextLink label={t('time.today')} onPress={() => selectDay(today)} />
        )}
        <IconButton
          icon="calendar-outline"
          label={t(isMonthOpen ? 'calendar.showWeek' : 'calendar.showMonth')}
          isFilled={isMonthOpen}
          onPress={() => setIsMonthOpen(!isMonthOpen)}
        />
        <IconButton
          icon="add"
          label={t('calendar.newEvent')}
          onPress={() => navigation.navigate('EventEdit', {day: selectedDay})}
        />
      </TabHeader>
      {!isMonthOpen && (
        <ScreenSection>
          <WeekStrip selectedDay={selectedDay} today={today} onSelectDay={selectDay} />
        </ScreenSection>
      )}
      <AgendaList
        firstDay={selectedDay}
        header={isMonthOpen && <EventMonthGrid selectedDay={selectedDay} onSelectDay={selectDay} />}
      />
    </Screen>
  );
}
