import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildRestoreWrite} from '../../../../core/contacts/deletion';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {StackHeader} from '../../../components/Header';
import {MissingRecordScreen} from '../../../components/MissingRecordScreen';
import {Screen} from '../../../components/Screen';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectDeletedContacts} from '../../../redux/selectors/contactSelectors';
import {saveWrites} from '../../../redux/thunks/writeThunks';

/** Offers Restore while the contact is retained. */
export function DeletedContactScreen({contactId}: {contactId: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const contact = useAppSelector(selectDeletedContacts).find(({id}) => id === contactId);
  return contact ? (
    <Screen>
      <StackHeader />
      <EmptyState
        icon="trash"
        title={t('contacts.deleted.contactTitle', {name: contact.name})}
        message={t('contacts.deleted.explanation')}>
        <Button
          label={t('contacts.deleted.restore')}
          onPress={() => dispatch(saveWrites([buildRestoreWrite(contactId)]))}
        />
      </EmptyState>
    </Screen>
  ) : (
    <MissingRecordScreen collection="contacts" />
  );
}
