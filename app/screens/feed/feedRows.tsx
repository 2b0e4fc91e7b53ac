import type {ComponentType, ReactElement} from 'react';
import type {ActivityType} from '../../../core/feed/types';
import {PingFeedRow} from '../contacts/PingFeedRow';
import {InteractionFeedRow} from '../interactions/InteractionFeedRow';
import {TaskFeedRow} from '../tasks/TaskFeedRow';
import type {FeedItem} from './useFeedSections';

export interface FeedRowProps {
  /** The id of the record that the row shows. */
  refId: string;
}

const FEED_ROWS: Partial<Record<ActivityType, ComponentType<FeedRowProps>>> = {
  interaction: InteractionFeedRow,
  ping: PingFeedRow,
  task: TaskFeedRow,
};

export function renderFeedItem({type, refId}: FeedItem): ReactElement | null {
  const FeedRow = FEED_ROWS[type];
  return FeedRow ? <FeedRow refId={refId} /> : null;
}
