import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  buildPurgeRequestWrite,
  buildRestoreWrite,
  RETENTION_MS,
} from '../../../core/contacts/deletion';
import type {Contact} from '../../../core/contacts/types';
import {DAY_MS} from '../../../core/time/durations';
import {ActionSheet} from '../../components/ActionSheet';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {CardList, getRecordKey} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Screen, ScreenSection} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {useConfirm} from '../../context/ConfirmContext';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectDeletedContacts} from '../../redux/selectors/contactSelectors';
import {selectNow} from '../../redux/slices/environmentSlice';
import {getSubjectValues, saveBulkWrites} from '../../redux/thunks/contactThunks';
import {saveWrites} from '../../redux/thunks/writeThunks';

function usePurgeRequest(contacts: Contact[]): () => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.deleted.eraseTitle', getSubjectValues(contacts)),
      message: t('contacts.deleted.eraseMessage'),
      confirmLabel: t('contacts.deleted.erase'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const now = Date.now();
      dispatch(saveBulkWrites(contacts.map(({id}) => buildPurgeRequestWrite(id, now))));
    }
  };
}

function DeletedContactRow({contact}: {contact: Contact}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const requestPurge = usePurgeRequest([contact]);
  const now = useAppSelector(selectNow);
  const {id, name, deletedAt} = contact;
  const count = Math.max(1, Math.round(((deletedAt ?? now) + RETENTION_MS - now) / DAY_MS));

  function restoreContact(): void {
    dispatch(saveWrites([buildRestoreWrite(id)]));
    showToast({text: t('contacts.deleted.restored', {name})});
  }

  return (
    <>
      <ListRow
        leading={<Avatar id={id} name={name} />}
        title={name}
        subtitle={t('contacts.deleted.daysLeft', {count})}
        onPress={sheet.open}
        control={
          <Button
            isSmall
            variant="tinted"
            label={t('contacts.deleted.restore')}
            aria-label={t('contacts.deleted.restoreContact', {name})}
            onPress={restoreContact}
          />
        }
      />
      <ActionSheet
        sheet={sheet}
        title={name}
        actions={[
          {icon: 'arrow-undo', title: t('contacts.deleted.restore'), onPress: restoreContact},
          {icon: 'trash', tone: 'error', title: t('contacts.deleted.erase'), onPress: requestPurge},
        ]}
      />
    </>
  );
}

function renderDeletedContact(contact: Contact): ReactElement {
  return <DeletedContactRow contact={contact} />;
}

export function RecentlyDeletedScreen(): ReactElement {
  const {t} = useTranslation();
  const contacts = useAppSelector(selectDeletedContacts);
  const sections = useMemo(() => [{key: 'deleted', items: contacts}], [contacts]);
  const requestPurge = usePurgeRequest(contacts);
  return (
    <Screen>
      <StackHeader title={t('contacts.deleted.title')}>
        {contacts.length > 0 && (
          <IconButton
            icon="trash-outline"
            label={t('contacts.deleted.eraseAll')}
            onPress={requestPurge}
          />
        )}
      </StackHeader>
      {contacts.length > 0 ? (
        <>
          <ScreenSection>
            <AppText color="secondary">{t('contacts.deleted.explanation')}</AppText>
          </ScreenSection>
          <CardList
            sections={sections}
            getItemKey={getRecordKey}
            renderItem={renderDeletedContact}
          />
        </>
      ) : (
        <EmptyState
          icon="trash"
          title={t('contacts.deleted.emptyTitle')}
          message={t('contacts.deleted.explanation')}
        />
      )}
    </Screen>
  );
}
