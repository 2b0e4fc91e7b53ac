import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, type Ref, useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../core/design/tokens';
import {useTheme} from '../context/ThemeContext';
import {Divider} from './Card';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingButton';
import {SectionHeader, type SectionHeaderProps} from './SectionHeader';

export interface ListSection<Item> {
  key: string;
  header?: SectionHeaderProps;
  items: Item[];
}

export type ListEntry<Item> =
  | {type: 'header'; sectionKey: string; header: SectionHeaderProps}
  | {type: 'item'; item: Item; isFirst: boolean; isLast: boolean};

interface CardListProps<Item> extends Omit<FlashListProps<ListEntry<Item>>, 'data' | 'renderItem'> {
  sections: ListSection<Item>[];
  /** Give both functions a stable identity, or every visible row renders again. */
  renderItem: (item: Item) => ReactElement | null;
  getItemKey: (item: Item) => string;
  listRef?: Ref<FlashListRef<ListEntry<Item>>>;
}

/** Returns the list's rows. A section without items is left out. */
function flattenSections<Item>(sections: ListSection<Item>[]): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const {key, header, items} of sections) {
    if (header && items.length > 0) {
      entries.push({type: 'header', sectionKey: key, header});
    }
    items.forEach((item, index) =>
      entries.push({type: 'item', item, isFirst: index === 0, isLast: index === items.length - 1}),
    );
  }
  return entries;
}

export function getRecordKey(record: {id: string}): string {
  return record.id;
}

/** A virtualized list that draws each section as one card. */
export function CardList<Item>({
  sections,
  renderItem,
  getItemKey,
  listRef,
  ...props
}: CardListProps<Item>): ReactElement {
  const {colors} = useTheme();
  const entries = useMemo(() => flattenSections(sections), [sections]);
  const getEntryKey = useCallback(
    (entry: ListEntry<Item>) =>
      entry.type === 'header' ? `header:${entry.sectionKey}` : getItemKey(entry.item),
    [getItemKey],
  );
  const renderEntry = useCallback(
    ({item: entry}: {item: ListEntry<Item>}) =>
      entry.type === 'header' ? (
        <View style={styles.header}>
          <SectionHeader {...entry.header} />
        </View>
      ) : (
        <View
          style={[
            {backgroundColor: colors.card},
            entry.isFirst && styles.first,
            entry.isLast && styles.last,
          ]}>
          {renderItem(entry.item)}
          {!entry.isLast && <Divider />}
        </View>
      ),
    [colors, renderItem],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={entry => entry.type}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.screen, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  header: {paddingTop: SPACING.gap, paddingBottom: SPACING.gap},
  first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
});
