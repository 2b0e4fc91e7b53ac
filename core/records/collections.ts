import type {User} from '../account/types';
import type {CalendarAccount, CalendarEvent} from '../calendar/types';
import type {Card} from '../card/types';
import type {Contact, Enrichment, ImportantDate, Photo, Ping} from '../contacts/types';
import type {AgendaItem, Encounter, Exhibitor, Match, Participant} from '../eventMode/types';
import type {ActivityItem} from '../feed/types';
import type {ContactImport} from '../import/types';
import type {ChannelLink} from '../integrations/types';
import type {Interaction, VocabularyTerm} from '../interactions/types';
import type {Notification} from '../notifications/types';
import type {Task} from '../tasks/types';

export interface RecordTypes {
  users: User;
  contacts: Contact;
  photos: Photo;
  importantDates: ImportantDate;
  enrichments: Enrichment;
  pings: Ping;
  interactions: Interaction;
  vocabularyTerms: VocabularyTerm;
  tasks: Task;
  activityItems: ActivityItem;
  notifications: Notification;
  imports: ContactImport;
  calendarAccounts: CalendarAccount;
  events: CalendarEvent;
  exhibitors: Exhibitor;
  agendaItems: AgendaItem;
  participants: Participant;
  matches: Match;
  encounters: Encounter;
  cards: Card;
  channelLinks: ChannelLink;
}

export type CollectionName = keyof RecordTypes;
export type AnyRecord = RecordTypes[CollectionName];

/** One collection's records by id. */
export type RecordMap<Name extends CollectionName> = Record<string, RecordTypes[Name]>;

/** One account's records by collection and id. */
export type AccountRecords = {[Name in CollectionName]: RecordMap<Name>};

interface CollectionInfo {
  /** `listener`: the phone holds every record. `onDemand`: it loads one when a screen needs it. */
  sync: 'listener' | 'onDemand';
}

/** Every collection that its owner can read. Any other path under `users/{uid}` is server-only. */
export const COLLECTIONS: Record<CollectionName, CollectionInfo> = {
  users: {sync: 'listener'},
  contacts: {sync: 'listener'},
  photos: {sync: 'onDemand'},
  importantDates: {sync: 'listener'},
  enrichments: {sync: 'listener'},
  pings: {sync: 'listener'},
  interactions: {sync: 'listener'},
  vocabularyTerms: {sync: 'listener'},
  tasks: {sync: 'listener'},
  activityItems: {sync: 'listener'},
  notifications: {sync: 'listener'},
  imports: {sync: 'listener'},
  calendarAccounts: {sync: 'listener'},
  events: {sync: 'listener'},
  exhibitors: {sync: 'listener'},
  agendaItems: {sync: 'listener'},
  participants: {sync: 'listener'},
  matches: {sync: 'listener'},
  encounters: {sync: 'listener'},
  cards: {sync: 'listener'},
  channelLinks: {sync: 'listener'},
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function createEmptyRecords(): AccountRecords {
  return Object.fromEntries(COLLECTION_NAMES.map(name => [name, {}])) as AccountRecords;
}

export function getCollectionPath(ownerId: string, collection: string): string {
  return `users/${ownerId}/${collection}`;
}

/** The user record is the parent document of every other collection. */
export function getRecordPath(ownerId: string, collection: string, id: string): string {
  return collection === 'users'
    ? `users/${ownerId}`
    : `${getCollectionPath(ownerId, collection)}/${id}`;
}
