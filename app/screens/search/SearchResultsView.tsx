import {memo, type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import {removeQuotationMarks} from '../../../core/search/query';
import {SEARCH_GROUPS, type SearchGroup, type SearchHit} from '../../../core/search/types';
import {Button} from '../../components/Button';
import {CardList, type ListSection} from '../../components/CardList';
import {Chip, ChipBar} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {ScreenSection, ScrollContent} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {useAppSelector} from '../../redux/hooks';
import {selectSearchedRecords} from '../../redux/selectors/searchSelectors';
import {joinLabels} from '../../utils/joinLabels';
import {SearchHitRow} from './SearchHitRow';
import {usePagedResults} from './usePagedResults';
import type {SearchResponse} from './useSearch';

/** The number of hits that each group shows beside the other groups. */
const PREVIEW_HIT_COUNT = 3;

interface SearchResultsViewProps {
  response: SearchResponse;
  onOpenHit: (query: string) => void;
  onClear: () => void;
}

function getHitKey({group, collection, id}: SearchHit): string {
  return `${group}:${collection}:${id}`;
}

export function ResultsSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <ListSkeleton />
    </ScrollContent>
  );
}

function NextPageFooter({
  hasError,
  onRetry,
}: {
  hasError: boolean;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Column style={styles.footer}>
      {hasError ? (
        <>
          <Notice text={t('search.pageError')} />
          <Button variant="tinted" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </>
      ) : (
        <ListSkeleton rowCount={1} />
      )}
    </Column>
  );
}

export const SearchResultsView = memo(
  ({response, onOpenHit, onClear}: SearchResultsViewProps): ReactElement => {
    const {t} = useTranslation();
    const {query, source} = response;
    const records = useAppSelector(selectSearchedRecords);
    const [chosenGroup, setChosenGroup] = useState<SearchGroup | null>(null);

    function hasRecord({collection, id}: SearchHit): boolean {
      return id in records[collection];
    }

    const groups = SEARCH_GROUPS.filter(group => response.results[group]?.hits.some(hasRecord));
    const selectedGroup = groups.find(group => group === chosenGroup) ?? null;
    const expandedGroup = groups.length === 1 ? groups[0] : selectedGroup;
    const {results, hasPageError, loadNextPage} = usePagedResults(response, expandedGroup);
    const renderHit = useCallback(
      (hit: SearchHit) => <SearchHitRow hit={hit} query={query} onOpen={onOpenHit} />,
      [onOpenHit, query],
    );

    function listHits(group: SearchGroup): SearchHit[] {
      return results[group]?.hits.filter(hasRecord) ?? [];
    }

    function formatChipLabel(group: SearchGroup): string {
      const hitCount = listHits(group).length;
      return joinLabels(
        t(`search.groups.${group}`),
        results[group]?.nextCursor
          ? t('search.partialCount', {hitCount})
          : t('common.number', {value: hitCount}),
      );
    }

    function buildSection(group: SearchGroup): ListSection<SearchHit> {
      const hits = listHits(group);
      const items = expandedGroup ? hits : hits.slice(0, PREVIEW_HIT_COUNT);
      const action = {label: t('search.seeAll'), onPress: () => setChosenGroup(group)};
      const title = t(`search.groups.${group}`);
      return {key: group, items, header: items.length < hits.length ? {title, action} : {title}};
    }

    if (source === 'slow' && groups.length === 0) {
      return <ResultsSkeleton />;
    }
    return (
      <>
        {source !== 'server' && (
          <ScreenSection style={styles.notice}>
            <Notice
              tone="primary"
              icon={source === 'offline' ? 'phone-portrait-outline' : 'hourglass-outline'}
              text={t(`search.localNotices.${source}`)}
            />
          </ScreenSection>
        )}
        {groups.length === 0 ? (
          <EmptyState
            icon="search"
            title={t('search.noResults.title', {query: removeQuotationMarks(query)})}
            message={t('search.noResults.message')}>
            <Button variant="tinted" label={t('search.noResults.action')} onPress={onClear} />
          </EmptyState>
        ) : (
          <>
            <ChipBar>
              <Chip
                label={t('search.all')}
                isSelected={selectedGroup === null}
                onPress={() => setChosenGroup(null)}
              />
              {groups.map(group => (
                <Chip
                  key={group}
                  label={formatChipLabel(group)}
                  isSelected={group === selectedGroup}
                  onPress={() => setChosenGroup(group)}
                />
              ))}
            </ChipBar>
            <CardList
              // Another query or group starts at the top.
              key={`${expandedGroup}:${query}`}
              sections={(expandedGroup ? [expandedGroup] : groups).map(buildSection)}
              renderItem={renderHit}
              getItemKey={getHitKey}
              onEndReached={hasPageError ? undefined : loadNextPage}
              ListFooterComponent={
                expandedGroup && results[expandedGroup]?.nextCursor ? (
                  <NextPageFooter hasError={hasPageError} onRetry={loadNextPage} />
                ) : null
              }
            />
          </>
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  notice: {paddingTop: SPACING.tiny, paddingBottom: SPACING.small},
  footer: {paddingTop: SPACING.gap},
});
