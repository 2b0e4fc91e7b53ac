export interface Exhibitor {
  id: string;
  eventId: string;
  name: string;
  description: string;
  score: number | null;
}

export interface AgendaItem {
  id: string;
  eventId: string;
  title: string;
  startAt: number;
  endAt: number;
  selected: boolean;
}

export interface Participant {
  id: string;
  eventId: string;
  name: string;
}

export interface Match {
  id: string;
  eventId: string;
  name: string;
  reason: string;
  contactId: string | null;
}
