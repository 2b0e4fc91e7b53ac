import isEmpty from 'lodash/isEmpty';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_EVENT_NOTES_LENGTH} from '../../../../core/calendar/events';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {getFormChanges} from '../../../../core/records/formChanges';
import {RowGroup} from '../../../components/Card';
import {FormScreen} from '../../../components/FormScreen';
import {Notice} from '../../../components/Notice';
import {TextField} from '../../../components/TextField';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useRecord} from '../../../hooks/useRecord';
import {useAppDispatch} from '../../../redux/hooks';
import {updateEvent} from '../../../redux/thunks/calendarThunks';
import {getAccountName} from '../accounts/sources';
import {ProfessionalRow} from '../ProfessionalRow';
import {useEventLabels} from '../useEventLabels';

/** Edits what the owner may change on any event, synced or local. */
export function EventNotesForm({event}: {event: CalendarEvent}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const account = useRecord('calendarAccounts', event.calendarAccountId);
  const {title} = useEventLabels(event);
  const [initialEvent] = useState(event);
  const [notes, setNotes] = useState(event.notes);
  const [professional, setProfessional] = useState(event.professional);
  const changes = getFormChanges(initialEvent, event, {notes, professional});
  const closeScreen = useCloseScreen(!isEmpty(changes));
  const error = notes.length > MAX_EVENT_NOTES_LENGTH ? t('validation.tooLong') : undefined;
  return (
    <FormScreen
      title={title}
      onSubmit={() => !error && closeScreen(() => dispatch(updateEvent(event, changes)))}>
      <TextField
        multiline
        autoFocus={initialEvent.notes === ''}
        label={t('common.notes')}
        placeholder={t('common.addNote')}
        error={error}
        value={notes}
        onChangeText={setNotes}
        style={styles.notes}
      />
      <RowGroup>
        <ProfessionalRow isOn={professional} onChange={setProfessional} />
      </RowGroup>
      {account && (
        <Notice
          icon="lock-closed"
          tone="primary"
          text={t('calendar.detail.readOnlyNotice', {source: getAccountName(account, t)})}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({notes: {minHeight: 180}});
