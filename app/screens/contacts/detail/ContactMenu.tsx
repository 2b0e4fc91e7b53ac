import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Contact} from '../../../../core/contacts/types';
import {ActionSheet} from '../../../components/ActionSheet';
import {ContactPicker} from '../../../components/ContactPicker';
import {IconButton} from '../../../components/IconButton';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch} from '../../../redux/hooks';
import {deleteContacts, shareContact} from '../../../redux/thunks/contactThunks';

export function ContactMenu({contact}: {contact: Contact}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const menu = useSheet();
  const mergePicker = useSheet();
  const contactId = contact.id;

  function deleteContact(): void {
    navigation.goBack();
    dispatch(deleteContacts([contact]));
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={menu.open} />
      <ActionSheet
        sheet={menu}
        title={contact.name}
        actions={[
          {
            icon: 'checkbox',
            tone: 'warning',
            title: t('contacts.menu.addTask'),
            onPress: () => navigation.navigate('TaskEdit', {contactId}),
          },
          {
            icon: 'document-text',
            tone: 'success',
            title: t('contacts.menu.addNotes'),
            onPress: () => navigation.navigate('AddNotes', {contactIds: [contactId]}),
          },
          {
            icon: 'share',
            title: t('contacts.menu.share'),
            subtitle: t('contacts.menu.shareHint'),
            onPress: () => dispatch(shareContact(contact)),
          },
          {
            icon: 'git-merge',
            tone: 'accent',
            title: t('contacts.menu.merge'),
            onPress: mergePicker.open,
          },
          {icon: 'trash', tone: 'error', title: t('contacts.menu.delete'), onPress: deleteContact},
        ]}
      />
      <ContactPicker
        sheet={mergePicker}
        title={t('contacts.menu.merge')}
        selectedIds={[]}
        excludedId={contactId}
        onChange={([otherId]) =>
          navigation.navigate('ContactMerge', {contactIds: [contactId, otherId]})
        }
      />
    </>
  );
}
