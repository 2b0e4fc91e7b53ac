import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_MEGABYTES} from '../../../core/import/limits';
import type {Provider} from '../../../core/providers/types';
import {generateId} from '../../../core/records/ids';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useSession} from '../../context/SessionContext';
import {useTheme} from '../../context/ThemeContext';
import type {FilePath} from '../../device/fileServices';
import {useCapability} from '../../hooks/useCapability';
import {useProviderConnection} from '../../hooks/useProviderConnection';
import type {ScreenProps} from '../../navigation/types';
import {getCacheDirectory} from '../../session/accountDirectories';
import {PreviewLoader} from './review/PreviewLoader';
import type {ImportSource} from '../../../core/import/types';

const SOURCE_ICONS: Record<ImportSource, Pick<ListRowProps, 'icon' | 'tone'>> = {
  device: {icon: 'phone-portrait', tone: 'success'},
  google: {icon: 'logo-google', tone: 'error'},
  microsoft: {icon: 'logo-microsoft', tone: 'primary'},
  vcard: {icon: 'id-card', tone: 'accent'},
  csv: {icon: 'grid', tone: 'warning'},
  linkedin: {icon: 'logo-linkedin', tone: 'primary'},
  whatsapp: {icon: 'logo-whatsapp', tone: 'success'},
  telegram: {icon: 'paper-plane', tone: 'primary'},
};
const FILE_SOURCES = ['vcard', 'csv', 'linkedin', 'whatsapp', 'telegram'] as const;

function SourceList(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {account, device, messages} = useSession();
  const {connectAccount, connectingProvider} = useProviderConnection('contacts');
  const hasGoogle = useCapability('google');
  const hasMicrosoft = useCapability('microsoft');
  const [copyingSource, setCopyingSource] = useState<ImportSource | null>(null);
  const isPicking = useRef(false);

  async function openAccount(provider: Provider): Promise<void> {
    const connection = await connectAccount(provider);
    if (connection) {
      navigation.navigate('ImportReview', {kind: 'account', connectionId: connection.id});
    }
  }

  async function openFile(source: ImportSource): Promise<void> {
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    try {
      const file = await device.pickFile('any');
      if ((file?.byteCount ?? 0) > MAX_IMPORT_BYTE_COUNT) {
        messages.showToast({
          text: t('import.refusals.file_too_large.message', {megabytes: MAX_IMPORT_MEGABYTES}),
          tone: 'error',
        });
      } else if (file) {
        const path: FilePath = `${getCacheDirectory(account.id)}/imports/${generateId()}`;
        setCopyingSource(source);
        await file.copyTo(path);
        navigation.navigate('ImportReview', {kind: 'file', path, name: file.name});
      }
    } catch {
      messages.showToast({text: t('import.fileUnreadable'), tone: 'error'});
    } finally {
      isPicking.current = false;
      setCopyingSource(null);
    }
  }

  function renderSource(source: ImportSource, onPress: () => void): ReactElement {
    const isBusy = source === connectingProvider || source === copyingSource;
    return (
      <ListRow
        key={source}
        {...SOURCE_ICONS[source]}
        title={t(`import.sources.${source}.title`)}
        subtitle={t(`import.sources.${source}.hint`)}
        subtitleLineCount={5}
        trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
        onPress={onPress}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('import.title')} />
      <ScrollContent>
        <AppText color="secondary">{t('import.introduction')}</AppText>
        <RowGroup>
          {renderSource('device', () => navigation.navigate('ImportReview', {kind: 'device'}))}
          {hasGoogle && renderSource('google', () => openAccount('google'))}
          {hasMicrosoft && renderSource('microsoft', () => openAccount('microsoft'))}
        </RowGroup>
        <SectionHeader title={t('import.fromFile')} />
        <RowGroup>
          {FILE_SOURCES.map(source => renderSource(source, () => openFile(source)))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

export function ImportScreen({route}: ScreenProps<'Import'>): ReactElement {
  const sharedFile = route.params?.sharedFile;
  return sharedFile ? (
    <PreviewLoader key={sharedFile.path} initialRequest={{kind: 'file', ...sharedFile}} />
  ) : (
    <SourceList />
  );
}
