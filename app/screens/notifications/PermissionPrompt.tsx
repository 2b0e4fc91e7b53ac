import noop from 'lodash/noop';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useDevice} from '../../context/RuntimeContext';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';

/** Shows only while the system does not allow notifications. */
export function PermissionPrompt(): ReactElement | null {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const [isGranted, setIsGranted] = useState(true);
  useForegroundEffect(
    useCallback(
      () => permissions.isGranted('notifications').then(setIsGranted, noop),
      [permissions],
    ),
  );

  async function requestPermission(): Promise<void> {
    if (await permissions.request('notifications')) {
      setIsGranted(true);
    } else {
      await permissions.openSettings();
    }
  }

  return isGranted ? null : (
    <RowGroup>
      <ListRow
        icon="notifications-off"
        tone="error"
        {...t('notifications.permission', {returnObjects: true})}
        onPress={requestPermission}
      />
    </RowGroup>
  );
}
