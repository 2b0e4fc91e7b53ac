import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {Attendee} from '../../../../core/calendar/types';
import {getFirstName} from '../../../../core/contacts/names';
import type {Contact} from '../../../../core/contacts/types';
import {ActionSheet} from '../../../components/ActionSheet';
import {Button} from '../../../components/Button';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {useContactLabels} from '../../../hooks/useContactLabels';
import {useSheet} from '../../../hooks/useSheet';
import {useContacts} from '../../../hooks/useRecord';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectContactIdsByName} from '../../../redux/selectors/calendarSelectors';
import {addAttendeeAsContact, linkAttendeeToContact} from '../../../redux/thunks/calendarThunks';
import {joinLabels} from '../../../utils/joinLabels';

/** Below this width, at the default text size, a button beside the name would truncate it. */
const MIN_INLINE_BUTTON_WIDTH = 370;

export function ContactAttendeeRow({
  contact,
  subtitle,
}: {
  contact: Contact;
  subtitle?: string;
}): ReactElement {
  const navigation = useNavigation();
  const {formatLastTouch} = useContactLabels();
  return (
    <ListRow
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      subtitle={
        subtitle ??
        joinLabels(contact.title ?? contact.company, formatLastTouch(contact.lastTouchAt))
      }
      onPress={() => navigation.navigate('ContactDetail', {contactId: contact.id})}
    />
  );
}

export function UnmatchedAttendeeRow({attendee}: {attendee: Attendee}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const {width, fontScale} = useWindowDimensions();
  const {formatRole} = useContactLabels();
  const namesakes = useContacts(
    useAppSelector(state => selectContactIdsByName(state, attendee.name)),
  );
  const isButtonInline = width / fontScale >= MIN_INLINE_BUTTON_WIDTH;
  const addContact = (): void => dispatch(addAttendeeAsContact(attendee));

  const button = attendee.email !== '' && (
    <Row>
      {namesakes.length > 0 ? (
        <Button
          isSmall
          variant="tinted"
          label={t('calendar.detail.isThis', {name: getFirstName(namesakes[0])})}
          onPress={sheet.open}
        />
      ) : (
        <Button
          isSmall
          variant="tinted"
          label={t('calendar.detail.addContact')}
          onPress={addContact}
        />
      )}
    </Row>
  );

  return (
    <>
      <ListRow
        icon="person-outline"
        title={attendee.name || attendee.email.split('@')[0]}
        subtitle={attendee.email}
        subtitleLineCount={1}
        trailing={isButtonInline && button}>
        {!isButtonInline && button}
      </ListRow>
      <ActionSheet
        sheet={sheet}
        title={attendee.email}
        actions={[
          ...namesakes.map(contact => ({
            leading: <ContactAvatar contact={contact} />,
            title: t('calendar.detail.samePerson', {name: contact.name}),
            subtitle: joinLabels(formatRole(contact), contact.emails[0]),
            onPress: () => dispatch(linkAttendeeToContact(attendee, contact)),
          })),
          {
            icon: 'person-add',
            tone: 'accent',
            title: t('calendar.detail.otherPerson'),
            onPress: addContact,
          },
        ]}
      />
    </>
  );
}
