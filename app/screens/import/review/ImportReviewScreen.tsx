import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {StackHeader} from '../../../components/Header';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {useDevice} from '../../../context/RuntimeContext';
import type {AddressBookAccess} from '../../../device/importServices';
import {useForegroundEffect} from '../../../hooks/useForegroundEffect';
import type {ScreenProps} from '../../../navigation/types';
import {PreviewLoader} from './PreviewLoader';

function AccessDeniedView({
  onAccessChange,
}: {
  onAccessChange: (access: AddressBookAccess) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {addressBook, permissions} = useDevice();
  useForegroundEffect(
    useCallback(() => addressBook.getAccess().then(onAccessChange), [addressBook, onAccessChange]),
  );
  return (
    <EmptyState
      icon="people"
      title={t('import.access.deniedTitle')}
      message={t('import.access.deniedMessage')}>
      <Button label={t('common.openSettings')} onPress={() => permissions.openSettings()} />
    </EmptyState>
  );
}

function DeviceImport(): ReactElement {
  const {t} = useTranslation();
  const {addressBook, permissions} = useDevice();
  const [access, setAccess] = useState<AddressBookAccess | null>(null);
  useEffect(() => {
    addressBook.requestAccess().then(setAccess, () => setAccess('denied'));
  }, [addressBook]);

  if (access === null || access === 'denied') {
    return (
      <Screen>
        <StackHeader title={t('import.title')} />
        {access && <AccessDeniedView onAccessChange={setAccess} />}
      </Screen>
    );
  }
  const limitedAccessNotice = (
    <RowGroup>
      <ListRow
        icon="lock-closed"
        tone="warning"
        title={t('import.access.limitedTitle')}
        subtitle={t('import.access.limitedMessage')}
        onPress={() => permissions.openSettings()}
      />
    </RowGroup>
  );
  return (
    <PreviewLoader
      initialRequest={{kind: 'device'}}
      notice={access === 'limited' && limitedAccessNotice}
    />
  );
}

export function ImportReviewScreen({route}: ScreenProps<'ImportReview'>): ReactElement {
  return route.params.kind === 'device' ? (
    <DeviceImport />
  ) : (
    <PreviewLoader initialRequest={route.params} />
  );
}
