import type {CalendarAccount} from '../../../core/calendar/types';
import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {CalendarAccountScreen} from './accounts/CalendarAccountScreen';
import {CalendarConnectScreen} from './accounts/CalendarConnectScreen';
import {EventDetailScreen} from './detail/EventDetailScreen';
import {EventEditScreen} from './edit/EventEditScreen';

export type CalendarParamList = {
  EventDetail: {eventId: string};
  /** Event detail with the follow-up sheet open. */
  FollowUp: {eventId: string};
  /** Without `eventId`, it creates a local event on `day`, by default today. */
  EventEdit: {eventId?: string; day?: number} | undefined;
  EventNotes: {eventId: string};
  /** `initialAccount` is shown until the listener delivers a new account. */
  CalendarAccount: {accountId: string; initialAccount?: CalendarAccount};
  /** With `accountId`, it replaces that account's credentials. */
  CalendarConnect: {source: 'icloud' | 'caldav' | 'ics'; accountId?: string};
};

export const calendarScreens: ScreenDefinitions<CalendarParamList> = {
  EventDetail: {component: EventDetailScreen, linkPath: 'events/:eventId'},
  FollowUp: {component: EventDetailScreen, linkPath: 'events/:eventId/follow-up'},
  EventEdit: {component: EventEditScreen, isModal: true},
  EventNotes: {component: EventEditScreen, isModal: true},
  CalendarAccount: {component: CalendarAccountScreen},
  CalendarConnect: {component: CalendarConnectScreen, isModal: true},
};
