import type {User} from '../../../../core/account/types';
import type {CalendarEvent} from '../../../../core/calendar/types';
import type {CardFields} from '../../../../core/card/types';
import type {Contact, Enrichment} from '../../../../core/contacts/types';
import type {AgendaItem, Exhibitor, Participant} from '../../../../core/eventMode/types';

export interface RankingInput {
  now: number;
  user: User;
  event: CalendarEvent;
  card: CardFields | undefined;
  vocabulary: string[];
  /** The key phrases of each recent interaction. */
  keyPhraseLists: string[][];
  /** Without deleted contacts. */
  contacts: Contact[];
  enrichments: Enrichment[];
  exhibitors: Exhibitor[];
  agendaItems: AgendaItem[];
  participants: Participant[];
}

export type TopicKind = 'goal' | 'relatedGoal' | 'card' | 'vocabulary' | 'tag' | 'keyPhrase';

/** One reason why an item is relevant. */
export interface Evidence {
  kind: TopicKind | 'school' | 'employer' | 'interest' | 'overdue';
  /** The text that the reason quotes. */
  label: string;
  /** From 0 to 1: the score that this reason gives by itself. */
  weight: number;
  /** The number of interactions with a key phrase. */
  count?: number;
}

/** A phrase that the owner cares about. Its `weight` is that of a perfect match. */
export interface Topic extends Evidence {
  kind: TopicKind;
  words: string[];
}
