import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarAccount} from '../../../core/calendar/types';
import {Badge} from '../../components/Badge';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useCapability} from '../../hooks/useCapability';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../redux/hooks';
import {selectCalendarAccounts} from '../../redux/selectors/calendarSelectors';
import {getAccountName, getAccountSource, SOURCE_ICONS} from './accounts/sources';
import {SourceSheet} from './accounts/SourceSheet';
import {useCalendarConnection} from './accounts/useCalendarConnection';

function AccountRow({account}: {account: CalendarAccount}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const problemLabel = t(
    account.state === 'expired' ? 'calendar.accounts.reconnect' : 'calendar.accounts.delayed',
  );
  return (
    <ListRow
      icon={SOURCE_ICONS[getAccountSource(account)]}
      title={getAccountName(account, t)}
      subtitle={account.label}
      subtitleLineCount={1}
      trailing={account.error ? <Badge tone="warning" label={problemLabel} /> : undefined}
      onPress={() => navigation.navigate('CalendarAccount', {accountId: account.id})}
    />
  );
}

/** The calendar part of Settings › Integrations. */
export function CalendarAccountsSection(): ReactElement | null {
  const {t} = useTranslation();
  const accounts = useAppSelector(selectCalendarAccounts);
  const canSync = useCapability('calendarSync');
  const sheet = useSheet();
  const {connectSource, isConnecting} = useCalendarConnection();
  if (!canSync && accounts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('calendar.accounts.title')} />
      <RowGroup>
        {accounts.map(account => (
          <AccountRow key={account.id} account={account} />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          title={t(isConnecting ? 'calendar.accounts.connecting' : 'calendar.accounts.connect')}
          subtitle={t('calendar.accounts.connectHint')}
          disabled={isConnecting}
          onPress={sheet.open}
        />
      </RowGroup>
      <SourceSheet sheet={sheet} onSelect={connectSource} />
    </>
  );
}
