import {memo, type ReactElement, useState} from 'react';
import type {FeedFilter} from '../../../core/feed/types';
import {CardList, getRecordKey} from '../../components/CardList';
import {Column} from '../../components/Layout';
import {NextEventCard} from '../calendar/NextEventCard';
import {CadenceSuggestions} from '../contacts/CadenceSuggestions';
import {FeedFilterBar} from './FeedFilterBar';
import {FeedPlaceholder} from './FeedPlaceholder';
import {renderFeedItem} from './feedRows';
import {useFeedSections} from './useFeedSections';

export const FeedList = memo((): ReactElement => {
  const [filter, setFilter] = useState<FeedFilter>('all');
  const {sections, loadNextPage} = useFeedSections(filter);
  const hasFilterBar = filter !== 'all' || sections.some(({items}) => items.length > 0);
  return (
    <CardList
      sections={sections}
      getItemKey={getRecordKey}
      renderItem={renderFeedItem}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column>
          <NextEventCard />
          <CadenceSuggestions />
          {hasFilterBar && <FeedFilterBar value={filter} onChange={setFilter} />}
        </Column>
      }
      ListEmptyComponent={
        <FeedPlaceholder filter={filter} onClearFilter={() => setFilter('all')} />
      }
    />
  );
});
