import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES, resolveLanguage} from '../../../core/i18n/languages';
import {RowGroup} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {OwnerAvatar} from '../../components/OwnerAvatar';
import {Screen, ScrollContent} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useUser} from '../../hooks/useRecord';
import type {ScreenProps} from '../../navigation/types';
import {joinLabels} from '../../utils/joinLabels';
import {LEGAL_DOCUMENTS, LEGAL_ICONS} from './LegalScreen';
import {PreferenceSections} from './PreferenceSections';
import {getTimezoneCity} from './settingOptions';
import {SignOutRow} from './SignOutRow';
import {useSignInMethods} from './useSignInMethods';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const {t, i18n} = useTranslation();
  const {name, email, timezone, isTimezoneAutomatic, phoneRegion} = useUser();
  const hasPassword = useSignInMethods().includes('password');
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<OwnerAvatar size={56} />}
            title={name}
            subtitle={email}
            subtitleLineCount={1}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        <PreferenceSections />

        <SectionHeader title={t('settings.yourData')} />
        <RowGroup>
          <ListRow
            icon="download"
            title={t('settings.export.label')}
            subtitle={t('settings.export.hint')}
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon="trash-bin"
            title={t('settings.recentlyDeleted')}
            subtitle={t('settings.recentlyDeletedHint')}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </RowGroup>

        <SectionHeader title={t('settings.region')} />
        <RowGroup>
          <ListRow
            icon="globe"
            title={t('settings.appLanguage.title')}
            subtitle={LANGUAGE_NAMES[resolveLanguage(i18n.language)]}
            onPress={() => navigation.navigate('AppLanguage')}
          />
          <ListRow
            icon="time"
            title={t('settings.timezone.title')}
            subtitle={joinLabels(
              getTimezoneCity(timezone),
              isTimezoneAutomatic && t('settings.timezone.automatic'),
            )}
            onPress={() => navigation.navigate('Timezone')}
          />
          <ListRow
            icon="call"
            title={t('settings.phoneRegion.title')}
            subtitle={t(`regions.${phoneRegion}`, phoneRegion)}
            onPress={() => navigation.navigate('PhoneRegion')}
          />
        </RowGroup>

        <SectionHeader title={t('settings.about.title')} />
        <RowGroup>
          {LEGAL_DOCUMENTS.map(document => (
            <ListRow
              key={document}
              icon={LEGAL_ICONS[document]}
              title={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('Legal', {document})}
            />
          ))}
          <ListRow
            icon="information-circle"
            title={t('settings.about.label')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>

        <SectionHeader title={t('settings.account')} />
        <RowGroup>
          {hasPassword && (
            <ListRow
              icon="key"
              title={t('settings.password.title')}
              onPress={() => navigation.navigate('Password')}
            />
          )}
          <SignOutRow />
          <ListRow
            icon="trash"
            tone="error"
            titleColor="error"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
