import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {startOfDay} from 'date-fns/startOfDay';
import {useTranslation} from 'react-i18next';
import {CADENCE_PRESETS} from '../../core/contacts/cadence';
import {LEAP_YEAR} from '../../core/contacts/importantDates';
import type {Circle, Contact, ImportantDateFields} from '../../core/contacts/types';
import {useAppSelector} from '../redux/hooks';
import {selectNow} from '../redux/slices/environmentSlice';
import {joinLabels} from '../utils/joinLabels';
import {useFormatters} from './useFormatters';

interface ContactLabels {
  /** `VP Product at Northwind`, or either part alone */
  formatRole(contact: Pick<Contact, 'title' | 'company'>): string;
  /** `Last in touch 17 days ago` */
  formatLastTouch(lastTouchAt: number | null): string;
  /** `Today`, `4 d`, `2 wk`, `1 mo`, `3 yr` */
  formatElapsed(at: number): string;
  /** `Every 2 weeks` */
  formatCadence(cadenceDays: number | null): string;
  /** `Circle 2 · Close` */
  formatCircle(circle: Circle | null): string;
  /** `Birthday`, or the label of a custom date */
  formatDateName(date: ImportantDateFields): string;
  /** `13 January`, with the year where it is known */
  formatCalendarDate(date: Pick<ImportantDateFields, 'month' | 'day' | 'year'>): string;
}

const ELAPSED_UNITS = [
  {unit: 'years', dayCount: 365},
  {unit: 'months', dayCount: 30},
  {unit: 'weeks', dayCount: 7},
  {unit: 'days', dayCount: 1},
] as const;
const MAX_RELATIVE_DAY_COUNT = 60;

export function useContactLabels(): ContactLabels {
  const {t} = useTranslation();
  const {formatDate, formatDay} = useFormatters();
  const todayStart = useAppSelector(state => startOfDay(selectNow(state)).getTime());
  return {
    formatRole: ({title, company}) =>
      title && company ? t('contacts.role', {title, company}) : (title ?? company ?? ''),
    formatLastTouch(lastTouchAt) {
      if (lastTouchAt === null) {
        return t('contacts.lastTouch.never');
      }
      const count = differenceInCalendarDays(todayStart, lastTouchAt);
      if (count > MAX_RELATIVE_DAY_COUNT) {
        return t('contacts.lastTouch.date', {date: formatDay(lastTouchAt)});
      }
      return count > 0 ? t('contacts.lastTouch.days', {count}) : t('contacts.lastTouch.today');
    },
    formatElapsed(at) {
      const elapsedDayCount = differenceInCalendarDays(todayStart, at);
      const match = ELAPSED_UNITS.find(({dayCount}) => elapsedDayCount >= dayCount);
      return match
        ? t(`contacts.elapsed.${match.unit}`, {value: Math.floor(elapsedDayCount / match.dayCount)})
        : t('time.today');
    },
    formatCadence(cadenceDays) {
      if (cadenceDays === null) {
        return t('contacts.cadence.none');
      }
      const preset = CADENCE_PRESETS.find(presetDays => presetDays === cadenceDays);
      return preset
        ? t(`contacts.cadence.presets.${preset}`)
        : t('contacts.cadence.everyDays', {count: cadenceDays});
    },
    formatCircle: circle =>
      circle
        ? joinLabels(t('contacts.circles.number', {circle}), t(`contacts.circles.names.${circle}`))
        : t('contacts.circles.none'),
    formatDateName: ({kind, label}) => label || t(`contacts.dates.kinds.${kind}`),
    formatCalendarDate: ({month, day, year}) =>
      formatDate(new Date(year ?? LEAP_YEAR, month - 1, day, 12).getTime(), {
        day: 'numeric',
        month: 'long',
        ...(year !== null && {year: 'numeric'}),
      }),
  };
}
