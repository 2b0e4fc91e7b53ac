import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getEventPosition} from '../../../core/calendar/events';
import {SIZES} from '../../../core/design/tokens';
import {EVENT_LISTS, type EventList} from '../../../core/eventMode/types';
import {ScreenSection} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks';
import {selectEventListRows} from '../../redux/selectors/eventListRows';
import {selectListItemCount} from '../../redux/selectors/eventModeSelectors';
import {EventBottomBar} from './EventBottomBar';
import {EventOverview} from './EventOverview';
import {EventTopBar} from './EventTopBar';
import {EmptyList} from './lists/EmptyList';
import {ListNotices} from './lists/ListNotices';
import {ListToolbar} from './lists/ListToolbar';
import {renderListRow} from './lists/renderListRow';
import {MapPreview} from './map/EventMap';
import {useRanking} from './useRanking';
import type {EventProps} from './withEvent';

const MAP_HEIGHT = 190;
const MIN_SEARCHABLE_COUNT = 10;

export function EventModeScreen({
  event,
  list: linkedList,
}: EventProps & {list?: EventList}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [list, setList] = useState(EVENT_LISTS.find(name => name === linkedList) ?? 'exhibitors');
  const [isMarkedOnly, setIsMarkedOnly] = useState(false);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const ranking = useRanking(event);
  const rows = useAppSelector(state =>
    selectEventListRows(state, {eventId: event.id, list}, query ?? '', isMarkedOnly),
  );
  const itemCount = useAppSelector(state => selectListItemCount(state, event.id, list));
  const position = getEventPosition(event);
  const hasMap = position !== null && query === null;

  function selectList(nextList: EventList): void {
    setList(nextList);
    setIsMarkedOnly(false);
  }

  const listHeader = (
    <>
      {hasMap && (
        <MapPreview eventId={event.id} position={position} height={MAP_HEIGHT + insets.top} />
      )}
      <ScreenSection>
        {query === null && <EventOverview event={event} />}
        <SegmentedControl
          options={EVENT_LISTS.map(value => ({value, label: t(`eventMode.lists.${value}.tab`)}))}
          value={list}
          onChange={selectList}
        />
        {(itemCount > 0 || rows.length > 0) && (
          <>
            <ListToolbar
              eventId={event.id}
              list={list}
              isRanking={ranking.status === 'updating'}
              isMarkedOnly={isMarkedOnly}
              onFilterChange={setIsMarkedOnly}
            />
            <ListNotices event={event} list={list} ranking={ranking} />
          </>
        )}
      </ScreenSection>
    </>
  );

  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <EventTopBar
        event={event}
        isOverMap={hasMap}
        isScrolled={isScrolled}
        isSearchable={itemCount >= MIN_SEARCHABLE_COUNT}
        query={query}
        onQueryChange={setQuery}
      />
      <FlashList
        key={query === null ? 'overview' : 'search'}
        data={rows}
        renderItem={renderListRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onLoad={() => setIsScrolled(false)}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > (hasMap ? MAP_HEIGHT / 2 : SIZES.tile))
        }
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyList eventId={event.id} list={list} itemCount={itemCount} query={query ?? ''} />
        }
      />
      {query === null && <EventBottomBar event={event} />}
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
