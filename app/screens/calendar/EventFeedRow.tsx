import type {FeedRowProps} from '../feed/feedRows';

export function EventFeedRow(_props: FeedRowProps): null {
  return null;
}
