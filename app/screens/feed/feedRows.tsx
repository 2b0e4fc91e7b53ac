import type {ComponentType, ReactElement} from 'react';
import type {ActivityType} from '../../../core/feed/types';
import {PingFeedRow} from '../contacts/PingFeedRow';
import {InteractionFeedRow} from '../interactions/InteractionFeedRow';
import {TaskFeedRow} from '../tasks/TaskFeedRow';
import type {FeedItem} from './useFeedSections';
import {EventFeedRow} from '../calendar/EventFeedRow';
import {ImportFeedRow} from '../import/ImportFeedRow';

export interface FeedRowProps {
  /** The id of the record that the row shows. */
  refId: string;
}

const FEED_ROWS: Record<ActivityType, ComponentType<FeedRowProps>> = {
  interaction: InteractionFeedRow,
  ping: PingFeedRow,
  event: EventFeedRow,
  import: ImportFeedRow,
  task: TaskFeedRow,
};

export function renderFeedItem({type, refId}: FeedItem): ReactElement {
  const FeedRow = FEED_ROWS[type];
  return <FeedRow refId={refId} />;
}
