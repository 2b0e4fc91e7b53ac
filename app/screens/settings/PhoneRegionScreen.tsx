import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useUser} from '../../hooks/useRecord';
import {useAppDispatch} from '../../redux/hooks';
import {updateUser} from '../../redux/thunks/accountThunks';
import {OptionListScreen} from './OptionListScreen';
import {listRegionOptions} from './settingOptions';

export function PhoneRegionScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const options = useMemo(() => listRegionOptions(t('regions', {returnObjects: true})), [t]);
  return (
    <OptionListScreen
      settingName="phoneRegion"
      options={options}
      selectedId={user.phoneRegion}
      onSelect={phoneRegion => dispatch(updateUser({phoneRegion}))}
    />
  );
}
