import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {Contact} from '../../../core/contacts/types';
import {SPACING} from '../../../core/design/tokens';
import {RowGroup} from '../../components/Card';
import {ContactAvatar} from '../../components/ContactAvatar';
import {IconButton} from '../../components/IconButton';
import {ItemTransition} from '../../components/ItemTransition';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useContactLabels} from '../../hooks/useContactLabels';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectSuggestedContacts} from '../../redux/selectors/contactSelectors';
import {snoozeContact} from '../../redux/thunks/contactThunks';

function SuggestionRow({contact}: {contact: Contact}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {formatLastTouch} = useContactLabels();
  const {id, name} = contact;
  return (
    <ListRow
      leading={<ContactAvatar contact={contact} />}
      title={name}
      subtitle={formatLastTouch(contact.lastTouchAt)}
      onPress={() => navigation.navigate('ContactDetail', {contactId: id})}
      control={
        <Row gap={SPACING.small}>
          <IconButton
            icon="alarm-outline"
            size={36}
            label={t('contacts.cadence.snooze', {name})}
            onPress={() => dispatch(snoozeContact(contact))}
          />
          <IconButton
            isFilled
            icon="hand-right"
            size={36}
            label={t('contacts.ping.forContact', {name})}
            onPress={() => navigation.navigate('Ping', {contactIds: [id]})}
          />
        </Row>
      }
    />
  );
}

/** The Feed's section of overdue contacts. */
export const CadenceSuggestions = memo((): ReactElement | null => {
  const {t} = useTranslation();
  const contacts = useAppSelector(selectSuggestedContacts, shallowEqual);
  return contacts.length > 0 ? (
    <Column>
      <SectionHeader title={t('contacts.cadence.suggestions')} />
      <RowGroup>
        {contacts.map(contact => (
          <ItemTransition key={contact.id}>
            <SuggestionRow contact={contact} />
          </ItemTransition>
        ))}
      </RowGroup>
    </Column>
  ) : null;
});
