import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarAccount} from '../../../../core/calendar/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {getAccountName, getAccountSource} from './sources';
import {useCalendarConnection} from './useCalendarConnection';
import {useLastSyncLabel} from './useLastSyncLabel';

export function ReconnectBanner({account}: {account: CalendarAccount}): ReactElement {
  const {t} = useTranslation();
  const {connectSource, isConnecting} = useCalendarConnection();
  const lastSyncLabel = useLastSyncLabel(account);
  return (
    <Card role="alert">
      <Row>
        <Icon name="warning" color="warning" />
        <Column gap={2} isFlexible>
          <AppText variant="label">
            {t('calendar.accounts.stopped', {name: getAccountName(account, t)})}
          </AppText>
          <AppText variant="caption" color="secondary">
            {lastSyncLabel}
          </AppText>
        </Column>
        <Button
          isSmall
          variant="tinted"
          label={t('calendar.accounts.reconnect')}
          isLoading={isConnecting}
          onPress={() => connectSource(getAccountSource(account), account.id)}
        />
      </Row>
    </Card>
  );
}
