export interface CalendarAccount {
  id: string;
  provider: 'google' | 'microsoft' | 'caldav' | 'ics';
  externalAccountId: string;
  lastSyncAt: number | null;
  state: 'active' | 'expired';
}

export interface Attendee {
  name: string;
  email: string;
  contactId: string | null;
}

export interface CalendarEvent {
  id: string;
  ownerId: string;
  calendarAccountId: string | null;
  externalId: string | null;
  title: string;
  startAt: number;
  endAt: number;
  allDay: boolean;
  timeZone: string;
  status: 'confirmed' | 'declined' | 'cancelled';
  location: string | null;
  lat: number | null;
  lng: number | null;
  attendees: Attendee[];
  notes: string;
  briefing: string | null;
  professional: boolean;
  followUpSent: boolean;
}
