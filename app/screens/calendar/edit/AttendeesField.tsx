import without from 'lodash/without';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createAttendee, getAttendeeName} from '../../../../core/calendar/attendees';
import type {Attendee} from '../../../../core/calendar/types';
import {RowGroup} from '../../../components/Card';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {ContactPicker} from '../../../components/ContactPicker';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {useSheet} from '../../../hooks/useSheet';
import {useAppSelector} from '../../../redux/hooks';
import {selectAttendeeMatcher} from '../../../redux/selectors/calendarSelectors';
import {selectContactMap} from '../../../redux/selectors/contactSelectors';
import {useAttendees} from '../useAttendees';

export function AttendeesField({
  attendees,
  onChange,
}: {
  attendees: Attendee[];
  onChange: (attendees: Attendee[]) => void;
}): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet();
  const matchAttendee = useAppSelector(selectAttendeeMatcher);
  const contactsById = useAppSelector(selectContactMap);
  const {contacts, unmatchedAttendees} = useAttendees(attendees);

  function renderAttendee(attendee: Attendee): ReactElement {
    const contact = matchAttendee(attendee);
    const name = contact?.name ?? getAttendeeName(attendee);
    return (
      <ListRow
        key={attendee.contactId ?? attendee.email}
        icon={contact ? undefined : 'person-outline'}
        leading={contact && <ContactAvatar contact={contact} />}
        title={name}
        control={
          <IconButton
            icon="close"
            size={32}
            label={t('calendar.form.removeAttendee', {name})}
            onPress={() => onChange(without(attendees, attendee))}
          />
        }
      />
    );
  }

  return (
    <>
      <RowGroup>
        {attendees.map(renderAttendee)}
        <ListRow icon="people" title={t('calendar.form.addAttendees')} onPress={sheet.open} />
      </RowGroup>
      <ContactPicker
        sheet={sheet}
        title={t('calendar.detail.attendees')}
        isMultiple
        selectedIds={contacts.map(({id}) => id)}
        onChange={ids =>
          onChange([...ids.map(id => createAttendee(contactsById[id])), ...unmatchedAttendees])
        }
      />
    </>
  );
}
