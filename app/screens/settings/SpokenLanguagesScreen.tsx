import xor from 'lodash/xor';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {StackHeader} from '../../components/Header';
import {LanguageList} from '../../components/LanguageList';
import {Screen, ScreenSection} from '../../components/Screen';
import {useUser} from '../../hooks/useRecord';
import {useAppDispatch} from '../../redux/hooks';
import {updateUser} from '../../redux/thunks/accountThunks';

export function SpokenLanguagesScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {locales} = useUser();
  return (
    <Screen>
      <StackHeader title={t('settings.languages')} />
      <ScreenSection>
        <AppText color="secondary">{t('settings.languagesHint')}</AppText>
      </ScreenSection>
      <LanguageList
        selectedCodes={locales}
        preferredCodes={locales}
        onSelect={code => dispatch(updateUser({locales: xor(locales, [code])}))}
      />
    </Screen>
  );
}
