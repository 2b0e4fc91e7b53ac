import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList, getRecordKey} from '../../components/CardList';
import {ContactAvatar} from '../../components/ContactAvatar';
import {EmptyState} from '../../components/EmptyState';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../redux/hooks';
import {selectActiveContacts} from '../../redux/selectors/contactSelectors';

export function ContactsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const contacts = useAppSelector(selectActiveContacts);
  const sections = useMemo(() => [{key: 'contacts', items: contacts}], [contacts]);
  return (
    <Screen>
      <TabHeader
        title={t('navigation.tabs.Contacts')}
        caption={t('contacts.count', {count: contacts.length})}>
        <IconButton
          icon="person-add-outline"
          label={t('contacts.add')}
          onPress={() => navigation.navigate('ContactEdit')}
        />
      </TabHeader>
      {contacts.length > 0 ? (
        <CardList
          sections={sections}
          getItemKey={getRecordKey}
          renderItem={contact => (
            <ListRow
              leading={<ContactAvatar contact={contact} />}
              title={contact.name}
              subtitle={contact.company}
              onPress={() => navigation.navigate('ContactEdit', {contactId: contact.id})}
            />
          )}
        />
      ) : (
        <EmptyState
          icon="people"
          title={t('contacts.emptyTitle')}
          message={t('contacts.emptyMessage')}
        />
      )}
    </Screen>
  );
}
