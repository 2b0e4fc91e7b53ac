import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AUTO_LANGUAGE} from '../../../core/interactions/languages';
import {Avatar} from '../../components/Avatar';
import {RowGroup} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {getLanguageName} from '../../components/LanguageList';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useUser} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../redux/hooks';
import {updateUser} from '../../redux/thunks/accountThunks';
import {SignOutRow} from './SignOutRow';

const THEME_MODES = ['dark', 'light', 'system'] as const;

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const languageNames = user.locales.map(code => getLanguageName(code, t)).join(', ');
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar id={user.id} name={user.name} size={56} />}
            title={user.name}
            subtitle={user.email}
          />
        </RowGroup>
        <SectionHeader title={t('settings.conversations')} />
        <RowGroup>
          <ListRow
            icon="language"
            title={t('settings.languages')}
            subtitle={languageNames || getLanguageName(AUTO_LANGUAGE, t)}
            onPress={() => navigation.navigate('SpokenLanguages')}
          />
        </RowGroup>
        <SectionHeader title={t('settings.theme')} />
        <SegmentedControl
          options={THEME_MODES.map(value => ({value, label: t(`settings.themes.${value}`)}))}
          value={user.theme}
          onChange={theme => dispatch(updateUser({theme}))}
        />
        <SectionHeader title={t('settings.account')} />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
