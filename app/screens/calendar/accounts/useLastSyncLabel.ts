import {useTranslation} from 'react-i18next';
import type {CalendarAccount} from '../../../../core/calendar/types';
import {useFormatters} from '../../../hooks/useFormatters';
import {isToday} from 'date-fns/isToday';

export function useLastSyncLabel({lastSyncAt}: CalendarAccount): string | null {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatters();
  if (lastSyncAt === null) {
    return null;
  }
  return isToday(lastSyncAt)
    ? t('calendar.accounts.syncedAt', {time: formatTime(lastSyncAt)})
    : t('calendar.accounts.syncedOn', {
        day: formatDate(lastSyncAt, {day: 'numeric', month: 'long'}),
      });
}
