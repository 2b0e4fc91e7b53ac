import type {FeedRowProps} from '../feed/feedRows';

export function ImportFeedRow(_props: FeedRowProps): null {
  return null;
}
