export type ActivityType = 'interaction' | 'ping' | 'task' | 'event' | 'import';

/** `unreviewed` selects the interactions that have proposed tasks. */
export type FeedFilter = 'all' | 'unreviewed' | ActivityType;

export interface ActivityItem {
  id: string;
  ownerId: string;
  type: ActivityType;
  /** The id of the record in the collection that `type` names. */
  refId: string;
  at: number;
}
