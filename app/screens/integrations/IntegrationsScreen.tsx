import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components/Card';
import {StackHeader} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useDevice} from '../../context/RuntimeContext';
import {CalendarAccountsSection} from '../calendar/CalendarAccountsSection';
import {CallImportCard} from './CallImportCard';
import {BotsSection, ExtensionSection} from './ChannelSections';

export function IntegrationsScreen(): ReactElement {
  const {t} = useTranslation();
  const {callRecordings} = useDevice();
  return (
    <Screen>
      <StackHeader title={t('integrations.title')} />
      <ScrollContent>
        <CalendarAccountsSection />
        <BotsSection />
        <ExtensionSection />
        <SectionHeader title={t('integrations.onThisPhone')} />
        {callRecordings && <CallImportCard callRecordings={callRecordings} />}
        <RowGroup>
          <ListRow
            icon="share-social"
            title={t('integrations.sharing.title')}
            subtitle={t('integrations.sharing.description')}
            subtitleLineCount={4}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
