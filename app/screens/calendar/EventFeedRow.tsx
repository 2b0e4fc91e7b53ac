import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarEvent} from '../../../core/calendar/types';
import {ListRow} from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {joinLabels} from '../../utils/joinLabels';
import type {FeedRowProps} from '../feed/feedRows';
import {useAttendees} from './useAttendees';
import {useEventLabels} from './useEventLabels';

function EventRow({event}: {event: CalendarEvent}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormatters();
  const {title, location} = useEventLabels(event);
  const names = useAttendees(event.attendees).avatars.map(({name}) => name);
  return (
    <ListRow
      icon="calendar"
      tone="warning"
      title={title}
      subtitle={joinLabels(
        event.status !== 'confirmed' && t(`calendar.statuses.${event.status}`),
        names.join(', ') || location,
      )}
      subtitleLineCount={1}
      trailing={event.allDay ? t('calendar.allDay') : formatTime(event.startAt)}
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
    />
  );
}

export const EventFeedRow = memo(({refId}: FeedRowProps): ReactElement | null => {
  const event = useRecord('events', refId);
  return event ? <EventRow event={event} /> : null;
});
