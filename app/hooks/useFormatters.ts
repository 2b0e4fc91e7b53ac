import {startOfDay} from 'date-fns/startOfDay';
import memoize from 'lodash/memoize';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../context/RuntimeContext';
import {createFormatters, type Formatters} from '../i18n/formatters';
import {useAppSelector} from '../redux/hooks';
import {selectNow} from '../redux/slices/environmentSlice';

const getFormatters = memoize(
  createFormatters,
  ({locale, uses24HourClock, todayStart}) => `${locale}/${uses24HourClock}/${todayStart}`,
);

export function useFormatters(): Formatters {
  const {t, i18n} = useTranslation();
  const {uses24HourClock} = useDevice().getRegionalSettings();
  const todayStart = useAppSelector(state => startOfDay(selectNow(state)).getTime());
  return getFormatters({t, locale: i18n.language, uses24HourClock, todayStart});
}
