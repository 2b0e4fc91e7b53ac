import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {useDevice} from '../../context/RuntimeContext';
import {useUser} from '../../hooks/useRecord';
import {useAppDispatch} from '../../redux/hooks';
import {chooseTimezone} from '../../redux/thunks/accountThunks';
import {joinLabels} from '../../utils/joinLabels';
import {OptionListScreen} from './OptionListScreen';
import {
  findSupportedTimezone,
  findTimezoneOptionId,
  getTimezoneCity,
  listTimezoneOptions,
} from './settingOptions';

const AUTOMATIC_ID = 'automatic';

export function TimezoneScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {timezone, isTimezoneAutomatic} = useUser();
  const deviceTimezone = useDevice().getRegionalSettings().timeZone;
  const options = useMemo(
    () => [
      {
        id: AUTOMATIC_ID,
        title: t('settings.timezone.automatic'),
        subtitle: joinLabels(t('settings.timezone.automaticHint'), getTimezoneCity(deviceTimezone)),
        keywords: '',
      },
      ...listTimezoneOptions(t('regions', {returnObjects: true})),
    ],
    [t, deviceTimezone],
  );

  function formatUtcOffset(id: string): string {
    const name = id === AUTOMATIC_ID ? deviceTimezone : findSupportedTimezone(id);
    return name
      ? t('settings.timezone.offset', {
          offset: formatInTimeZone(Date.now(), name, 'xxx'),
        })
      : '';
  }

  function selectOption(id: string): void {
    const name = id === AUTOMATIC_ID ? null : findSupportedTimezone(id);
    if (name === undefined) {
      showToast({text: t('settings.timezone.unsupported'), tone: 'error'});
    } else {
      dispatch(chooseTimezone(name));
    }
  }

  return (
    <OptionListScreen
      settingName="timezone"
      options={options}
      selectedId={isTimezoneAutomatic ? AUTOMATIC_ID : findTimezoneOptionId(timezone)}
      formatDetail={formatUtcOffset}
      onSelect={selectOption}
    />
  );
}
