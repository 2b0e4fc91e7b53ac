import {useTranslation} from 'react-i18next';
import {getEventDays} from '../../../core/calendar/agenda';
import type {CalendarEvent} from '../../../core/calendar/types';
import {useFormatters} from '../../hooks/useFormatters';
import {joinLabels} from '../../utils/joinLabels';

const VIDEO_CALL_URL =
  /^https:\/\/([\w-]+\.)*(meet\.google\.com|zoom\.us|teams\.(microsoft|live)\.com|webex\.com)\/\S*$/;

interface EventLabels {
  title: string;
  /** `Today, 10:00–10:45` */
  period: string;
  location: string | null;
}

export function useEventLabels(event: CalendarEvent): EventLabels {
  const {t} = useTranslation();
  const {formatDay, formatDayAndTime, formatTime} = useFormatters();
  const {startAt, endAt, allDay, location} = event;
  const {firstDay, lastDay} = getEventDays(event);

  function formatPeriod(): string {
    if (firstDay !== lastDay) {
      const [start, end] = allDay
        ? [firstDay, lastDay].map(formatDay)
        : [startAt, endAt].map(formatDayAndTime);
      return t('calendar.longRange', {start, end});
    }
    if (allDay) {
      return joinLabels(formatDay(firstDay), t('calendar.allDay'));
    }
    const start = formatDayAndTime(startAt);
    return endAt > startAt ? t('calendar.range', {start, end: formatTime(endAt)}) : start;
  }

  return {
    title: event.title || t('calendar.untitled'),
    period: formatPeriod(),
    location: location && VIDEO_CALL_URL.test(location) ? t('calendar.videoCall') : location,
  };
}
