import xor from 'lodash/xor';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarAccount} from '../../../../core/calendar/types';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {CheckMark} from '../../../components/Checkbox';
import {StackHeader} from '../../../components/Header';
import {ListRow} from '../../../components/ListRow';
import {MissingRecordScreen} from '../../../components/MissingRecordScreen';
import {Notice} from '../../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {showToast} from '../../../components/Toast';
import {useConfirm} from '../../../context/ConfirmContext';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useRecord} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {ReconnectBanner} from './ReconnectBanner';
import {getAccountName, getAccountSource, needsReconnection, SOURCE_ICONS} from './sources';
import {useCalendarRequest} from './useCalendarRequest';
import {useLastSyncLabel} from './useLastSyncLabel';

function DisconnectRow({
  accountId,
  onDisconnected,
}: {
  accountId: string;
  onDisconnected: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const {sendRequest, isPending} = useCalendarRequest();

  async function confirmDisconnection(): Promise<void> {
    const options = t('calendar.accounts.confirmDisconnect', {returnObjects: true});
    if (
      (await requestConfirmation({...options, isDestructive: true})) &&
      (await sendRequest('DELETE', `/${accountId}`))
    ) {
      onDisconnected();
    }
  }

  return (
    <RowGroup>
      <ListRow
        icon="unlink"
        tone="error"
        title={t(isPending ? 'calendar.accounts.disconnecting' : 'calendar.accounts.disconnect')}
        titleColor="error"
        trailing={null}
        disabled={isPending}
        onPress={confirmDisconnection}
      />
    </RowGroup>
  );
}

function AccountSettings({account}: {account: CalendarAccount}): ReactElement {
  const {t} = useTranslation();
  const {sendRequest, isPending} = useCalendarRequest();
  const lastSyncLabel = useLastSyncLabel(account);
  const storedIds = account.calendars.filter(({isSelected}) => isSelected).map(({id}) => id);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const selectedIds = chosenIds ?? storedIds;
  const hasChanges = xor(selectedIds, storedIds).length > 0;
  const closeScreen = useCloseScreen(hasChanges && !isPending);
  const isActive = account.state === 'active';

  async function syncAccount(): Promise<void> {
    const result = await sendRequest('POST', `/${account.id}/sync`, {
      selectedCalendarIds: selectedIds,
    });
    if (result) {
      showToast(
        result.error
          ? {text: t(`calendar.errors.${result.error}`), tone: 'error'}
          : {text: t('calendar.accounts.upToDate')},
      );
    }
  }

  return (
    <Screen>
      <StackHeader title={getAccountName(account, t)} />
      <ScrollContent>
        {needsReconnection(account) && <ReconnectBanner account={account} />}
        {isActive && account.error && (
          <Notice
            tone="warning"
            text={t('calendar.accounts.retryNotice', {
              reason: t(`calendar.errors.${account.error}`),
            })}
          />
        )}
        <RowGroup>
          <ListRow
            icon={SOURCE_ICONS[getAccountSource(account)]}
            title={account.label}
            subtitle={lastSyncLabel}
          />
        </RowGroup>
        <SectionHeader title={t('calendar.accounts.choose')} />
        <RowGroup>
          {account.calendars.map(({id, name}) => (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={selectedIds.includes(id)}
              title={name}
              disabled={!isActive}
              trailing={<CheckMark isChecked={selectedIds.includes(id)} />}
              onPress={() => setChosenIds(xor(selectedIds, [id]))}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="secondary">
          {t('calendar.accounts.schedule')}
        </AppText>
        <DisconnectRow accountId={account.id} onDisconnected={closeScreen} />
      </ScrollContent>
      {isActive && (
        <BottomBar>
          <Button
            icon="sync"
            label={t(hasChanges ? 'calendar.accounts.saveAndSync' : 'calendar.accounts.syncNow')}
            isLoading={isPending}
            onPress={syncAccount}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

export function CalendarAccountScreen({route}: ScreenProps<'CalendarAccount'>): ReactElement {
  const storedAccount = useRecord('calendarAccounts', route.params.accountId);
  // The listener and the response to a connection or disconnection arrive in either order.
  const [fallbackAccount] = useState(storedAccount ?? route.params.initialAccount);
  const account = storedAccount ?? fallbackAccount;
  return account ? (
    <AccountSettings account={account} />
  ) : (
    <MissingRecordScreen collection="calendarAccounts" />
  );
}
