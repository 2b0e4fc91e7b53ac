import type {ReactElement} from 'react';
import {MissingRecordScreen} from '../../../components/MissingRecordScreen';
import {useRecord} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {EventForm} from './EventForm';
import {EventNotesForm} from './EventNotesForm';

export function EventEditScreen({
  route,
}: ScreenProps<'EventEdit'> | ScreenProps<'EventNotes'>): ReactElement {
  const {eventId, day}: {eventId?: string; day?: number} = route.params ?? {};
  const event = useRecord('events', eventId);
  if (!event) {
    return eventId ? <MissingRecordScreen collection="events" /> : <EventForm day={day} />;
  }
  const isEditable = route.name === 'EventEdit' && event.calendarAccountId === null;
  return isEditable ? <EventForm event={event} /> : <EventNotesForm event={event} />;
}
