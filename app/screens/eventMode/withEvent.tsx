import type {ComponentType, ReactElement} from 'react';
import type {CalendarEvent} from '../../../core/calendar/types';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {useRecord} from '../../hooks/useRecord';

export interface EventProps {
  event: CalendarEvent;
}

/** Gives `Content` the route's parameters and its event, or shows that the event is missing. */
export function withEvent<Params extends object>(
  Content: ComponentType<EventProps & Params>,
): (props: {route: {params: Params & {eventId: string}}}) => ReactElement {
  return function EventScreen({route: {params}}): ReactElement {
    const event = useRecord('events', params.eventId);
    return event ? (
      <Content key={event.id} {...params} event={event} />
    ) : (
      <MissingRecordScreen collection="events" />
    );
  };
}
