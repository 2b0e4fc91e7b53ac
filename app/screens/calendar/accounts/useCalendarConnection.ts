import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/Toast';
import {useProviderConnection} from '../../../hooks/useProviderConnection';
import type {CalendarSource} from './sources';
import {useCalendarRequest} from './useCalendarRequest';

interface CalendarConnection {
  isConnecting: boolean;
  /** `accountId` names the expired account to reconnect. */
  connectSource: (source: CalendarSource, accountId?: string) => Promise<void>;
}

export function useCalendarConnection(): CalendarConnection {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {connectAccount, connectingProvider} = useProviderConnection('calendar');
  const {sendRequest, isPending} = useCalendarRequest();
  return {
    isConnecting: isPending || connectingProvider !== null,
    async connectSource(source, accountId) {
      if (source !== 'google' && source !== 'microsoft') {
        navigation.navigate('CalendarConnect', {source, accountId});
        return;
      }
      const connection = await connectAccount(source);
      const account = connection && (await sendRequest('POST', '', {connectionId: connection.id}));
      if (account) {
        showToast({text: t('calendar.accounts.connected')});
      }
      if (account && account.id !== accountId && account.calendars.length > 1) {
        navigation.navigate('CalendarAccount', {accountId: account.id, initialAccount: account});
      }
    },
  };
}
