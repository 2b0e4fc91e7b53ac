import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type AgendaEntry, listAgendaEntries} from '../../../../core/calendar/agenda';
import {SPACING} from '../../../../core/design/tokens';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {ScreenSection} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {CollectionSkeleton} from '../../../components/CollectionSkeleton';
import {useCapability} from '../../../hooks/useCapability';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSheet} from '../../../hooks/useSheet';
import {useAppSelector} from '../../../redux/hooks';
import {
  selectCalendarAccounts,
  selectSortedEvents,
} from '../../../redux/selectors/calendarSelectors';
import {selectIsLoaded} from '../../../redux/selectors/recordSelectors';
import {ReconnectBanner} from '../accounts/ReconnectBanner';
import {needsReconnection} from '../accounts/sources';
import {SourceSheet} from '../accounts/SourceSheet';
import {useCalendarConnection} from '../accounts/useCalendarConnection';
import {AgendaEventRow} from './AgendaEventRow';

const PAGE_SIZE = 50;

function DayHeading({day}: {day: number}): ReactElement {
  return <SectionHeader title={useFormatters().formatDayHeading(day)} />;
}

function AddEventButton({day, isSmall}: {day: number; isSmall?: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      isSmall={isSmall}
      label={t('calendar.addEvent')}
      onPress={() => navigation.navigate('EventEdit', {day})}
    />
  );
}

function EmptyDay({day}: {day: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={t('calendar.nothingPlanned')}
        titleColor="secondary"
        control={<AddEventButton day={day} isSmall />}
      />
    </RowGroup>
  );
}

function EmptyCalendar({day}: {day: number}): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet();
  const canSync = useCapability('calendarSync');
  const {connectSource, isConnecting} = useCalendarConnection();
  return (
    <EmptyState icon="calendar" {...t('calendar.empty', {returnObjects: true})}>
      {canSync && (
        <Button
          label={t('calendar.accounts.connect')}
          isLoading={isConnecting}
          onPress={sheet.open}
        />
      )}
      <AddEventButton day={day} />
      <SourceSheet sheet={sheet} onSelect={connectSource} />
    </EmptyState>
  );
}

function renderEntry({item: entry}: {item: AgendaEntry}): ReactElement {
  return (
    <View style={styles.entry}>
      {entry.type === 'heading' && <DayHeading day={entry.day} />}
      {entry.type === 'emptyDay' && <EmptyDay day={entry.day} />}
      {entry.type === 'event' && <AgendaEventRow event={entry.event} day={entry.day} />}
    </View>
  );
}

/** The events from `firstDay` on. `header` scrolls with them. */
export function AgendaList({
  firstDay,
  header,
}: {
  firstDay: number;
  header: ReactElement | false;
}): ReactElement {
  const events = useAppSelector(selectSortedEvents);
  const accounts = useAppSelector(selectCalendarAccounts);
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'events'));
  const listRef = useRef<FlashListRef<AgendaEntry>>(null);
  const [eventCount, setEventCount] = useState(PAGE_SIZE);
  const entries = useMemo(
    () => listAgendaEntries(events, firstDay, eventCount),
    [events, firstDay, eventCount],
  );
  const hasHeader = header !== false;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [firstDay, hasHeader]);

  if (events.length === 0 && !isLoaded) {
    return (
      <ScreenSection>
        <CollectionSkeleton rowCount={4} />
      </ScreenSection>
    );
  }
  if (events.length === 0 && accounts.length === 0 && !hasHeader) {
    return <EmptyCalendar day={firstDay} />;
  }
  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={({key}) => key}
      getItemType={({type}) => type}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      onEndReached={() => setEventCount(Math.min(eventCount, events.length) + PAGE_SIZE)}
      ListHeaderComponent={
        <>
          {header && <View style={styles.entry}>{header}</View>}
          {accounts.filter(needsReconnection).map(account => (
            <View key={account.id} style={styles.entry}>
              <ReconnectBanner account={account} />
            </View>
          ))}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap},
  entry: {paddingBottom: SPACING.gap},
});
