/** From the closest to the most distant. */
export const CIRCLES = [1, 2, 3, 4, 5] as const;
export type Circle = (typeof CIRCLES)[number];
export type ContactSource = 'manual' | 'import' | 'extension' | 'bot' | 'event';

export interface Contact {
  id: string;
  ownerId: string;
  name: string;
  /** `photos/{id}`: the path of a `Photo`, relative to the owner's user document. */
  photoUrl: string | null;
  /** In lower case. */
  emails: string[];
  /** E.164 numbers. */
  phones: string[];
  company: string | null;
  title: string | null;
  profileUrl: string | null;
  tags: string[];
  notes: string;
  circle: Circle | null;
  cadenceDays: number | null;
  lastTouchAt: number | null;
  /** The contact is not suggested or announced as overdue before this instant. */
  snoozedUntil: number | null;
  source: ContactSource;
  createdAt: number;
  deletedAt: number | null;
  /** When the server erases the deleted contact. */
  purgeAt: number | null;
  mergedIntoId: string | null;
}

/** Immutable: a changed picture gets a new id, so a cached copy is never stale. */
export interface Photo {
  id: string;
  dataUri: string;
}

export interface ImportantDate {
  id: string;
  contactId: string;
  kind: 'birthday' | 'anniversary' | 'custom';
  label: string | null;
  /** 1 to 12. */
  month: number;
  day: number;
  year: number | null;
}

export type ImportantDateFields = Omit<ImportantDate, 'id' | 'contactId'>;

/** A role, degree, certificate or similar item of a professional profile. */
export interface ProfileEntry {
  title: string;
  organization: string | null;
  period: string | null;
}

export interface ProfileDimensions {
  headline: string;
  location: string;
  currentRole: ProfileEntry;
  pastRoles: ProfileEntry[];
  education: ProfileEntry[];
  skills: string[];
  languages: string[];
  certifications: ProfileEntry[];
  volunteering: ProfileEntry[];
  publications: ProfileEntry[];
  honors: ProfileEntry[];
  interests: string[];
  summary: string;
}

export interface RoleChange {
  previousRole: ProfileEntry;
  currentRole: ProfileEntry;
  capturedAt: number;
}

export interface Enrichment {
  /** Equals `contactId`. */
  id: string;
  contactId: string;
  dimensions: Partial<ProfileDimensions>;
  roleChanges: RoleChange[];
  capturedAt: number;
}

export const PING_CHANNELS = ['call', 'message', 'in_person', 'other'] as const;
export type PingChannel = (typeof PING_CHANNELS)[number];

export interface Ping {
  id: string;
  contactId: string;
  channel: PingChannel;
  note: string | null;
  at: number;
}

export type PingFields = Omit<Ping, 'id' | 'contactId'>;
