import {useNavigation} from '@react-navigation/native';
import size from 'lodash/size';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_TERM_COUNT} from '../../../core/analysis/vocabulary';
import {AUTO_LANGUAGE} from '../../../core/interactions/languages';
import {Badge} from '../../components/Badge';
import {RowGroup} from '../../components/Card';
import {getLanguageName} from '../../components/LanguageList';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useUser} from '../../hooks/useRecord';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectRecords} from '../../redux/selectors/recordSelectors';
import type {RootState} from '../../redux/store';
import {updateUser} from '../../redux/thunks/accountThunks';
import {NotificationsRow, WeeklyEmailRow} from '../notifications/NotificationSettingsRows';

const THEME_MODES = ['dark', 'light', 'system'] as const;

function selectExpiredAccountCount(state: RootState): number {
  return Object.values(selectRecords(state).calendarAccounts).filter(
    account => account.state === 'expired',
  ).length;
}

export function PreferenceSections(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {locales, theme} = useUser();
  const termCount = useAppSelector(state => size(selectRecords(state).vocabularyTerms));
  const accountCount = useAppSelector(selectExpiredAccountCount);
  const languageNames = locales.map(code => getLanguageName(code, t)).join(', ');
  return (
    <>
      <SectionHeader title={t('settings.conversations')} />
      <RowGroup>
        <ListRow
          icon="language"
          title={t('settings.languages')}
          subtitle={languageNames || getLanguageName(AUTO_LANGUAGE, t)}
          onPress={() => navigation.navigate('SpokenLanguages')}
        />
        <ListRow
          icon="book"
          title={t('settings.vocabulary')}
          subtitle={t('settings.termCount', {termCount, maxTermCount: MAX_TERM_COUNT})}
          onPress={() => navigation.navigate('Vocabulary')}
        />
      </RowGroup>
      <SectionHeader title={t('settings.stayingInTouch')} />
      <RowGroup>
        <NotificationsRow />
        <WeeklyEmailRow />
        <ListRow
          icon="extension-puzzle"
          title={t('settings.integrations')}
          subtitle={t('settings.integrationsHint')}
          trailing={
            accountCount > 0 ? (
              <Badge tone="warning" label={t('settings.toFix', {accountCount})} />
            ) : undefined
          }
          onPress={() => navigation.navigate('Integrations')}
        />
      </RowGroup>
      <SectionHeader title={t('settings.theme')} />
      <SegmentedControl
        options={THEME_MODES.map(value => ({value, label: t(`settings.themes.${value}`)}))}
        value={theme}
        onChange={mode => dispatch(updateUser({theme: mode}))}
      />
    </>
  );
}
