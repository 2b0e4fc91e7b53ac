export type CalendarProvider = 'google' | 'microsoft' | 'caldav' | 'ics';

export const CALENDAR_ERROR_CODES = [
  'calendar_unauthorized',
  'calendar_unavailable',
  'calendar_not_found',
  'calendar_address_refused',
  'calendar_too_large',
  'calendar_invalid',
] as const;
export type CalendarErrorCode = (typeof CALENDAR_ERROR_CODES)[number];

export interface CalendarSummary {
  /** The provider's id of the calendar. */
  id: string;
  name: string;
  isSelected: boolean;
}

/** Written only by the server. Credentials are stored elsewhere, closed to clients. */
export interface CalendarAccount {
  id: string;
  provider: CalendarProvider;
  externalAccountId: string;
  /** The e-mail address or user name, or the host of an ICS address. */
  label: string;
  /** The address of a CalDAV server. */
  serverUrl: string | null;
  calendars: CalendarSummary[];
  state: 'active' | 'expired';
  lastSyncAt: number | null;
  /** Why the latest sync failed. */
  error: CalendarErrorCode | null;
  /** The number of consecutive failed syncs. */
  failureCount: number;
  syncDueAt: number | null;
}

export interface Attendee {
  name: string;
  /** In lower case. Empty for a chosen contact who has no address. */
  email: string;
  /** Set on local events. A synced attendee is matched by `email` whenever it is read. */
  contactId: string | null;
}

export interface Position {
  lat: number;
  lng: number;
}

/** Written by the server for a synced event, and by the owner for a local one. */
export interface EventDetails {
  /** Empty when a synced event has no title. */
  title: string;
  startAt: number;
  /** Exclusive: an all-day event ends at the midnight after its last day. */
  endAt: number;
  allDay: boolean;
  location: string | null;
  attendees: Attendee[];
}

/** What a provider reports about one occurrence. */
export interface SyncedEventFields extends EventDetails {
  status: 'confirmed' | 'declined' | 'cancelled';
  description: string;
  /** The calendar's `GEO`. Use `getEventPosition`, which prefers `customPosition`. */
  lat: number | null;
  lng: number | null;
}

/** The owner writes these on any event, and they survive every sync. */
export interface EventOwnerFields {
  notes: string;
  professional: boolean;
  goals: string;
  customPosition: Position | null;
}

export interface EventDueTimes {
  briefingDueAt: number | null;
  followUpDueAt: number | null;
}

/** One occurrence of an event. */
export interface CalendarEvent extends SyncedEventFields, EventOwnerFields, EventDueTimes {
  id: string;
  ownerId: string;
  /** Null for a local event. */
  calendarAccountId: string | null;
  /** The iCalendar UID. */
  externalId: string | null;
  /** The zone in which an all-day event starts and ends at midnight. */
  timeZone: string;
  /** One line for each attendee who is a contact. Use `getCurrentBriefing`. */
  briefing: string | null;
  /** The `startAt` that `briefing` was generated for. */
  briefingStartAt: number | null;
  followUpSent: boolean;
}
