import type {FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useCallback, useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ContactSortOrder} from '../../../../core/contacts/contactFilters';
import type {ContactEntry} from '../../../../core/contacts/contactSearch';
import {SPACING} from '../../../../core/design/tokens';
import {CardList, getRecordKey, type ListEntry} from '../../../components/CardList';
import {Column, Row} from '../../../components/Layout';
import {ScreenSection} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {usePreference} from '../../../hooks/usePreference';
import {useAppSelector} from '../../../redux/hooks';
import {selectFilteredEntries} from '../../../redux/selectors/contactSelectors';
import {AlphabetIndex} from './AlphabetIndex';
import {ContactRow} from './ContactRow';
import {FilterBar, type FilterProps} from './FilterBar';
import {ListMenu} from './ListMenu';
import {NoResults} from './NoResults';
import {SelectionHeader, SelectionToolbar} from './SelectionBars';
import {useSelection} from './useSelection';

const MIN_INDEXED_CONTACT_COUNT = 15;

interface ContactListViewProps extends FilterProps {
  /** Shown unless the owner is selecting contacts or typing. */
  header: ReactElement;
}

export function ContactListView({header, filter, onChange}: ContactListViewProps): ReactElement {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<ListEntry<ContactEntry>>>(null);
  const [sortOrder, setSortOrder] = usePreference<ContactSortOrder>('contactSortOrder', 'name');
  const {selectedIds, setSelectedIds, toggleId} = useSelection();
  const isKeyboardVisible = useIsKeyboardVisible();
  const entries = useAppSelector(state => selectFilteredEntries(state, sortOrder, filter));
  const sections = useMemo(() => [{key: 'contacts', items: entries}], [entries]);
  const renderRow = useCallback(
    ({id}: ContactEntry) => (
      <ContactRow contactId={id} isSelected={selectedIds?.has(id)} onToggle={toggleId} />
    ),
    [selectedIds, toggleId],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter, sortOrder]);

  return (
    <>
      {selectedIds ? (
        <SelectionHeader entries={entries} selectedIds={selectedIds} onChange={setSelectedIds} />
      ) : (
        !isKeyboardVisible && header
      )}
      <ScreenSection>
        <Row gap={SPACING.small}>
          <Column isFlexible>
            <SearchField
              placeholder={t('contacts.list.search')}
              value={filter.query}
              onChangeText={query => onChange({...filter, query})}
            />
          </Column>
          <ListMenu
            sortOrder={sortOrder}
            onSort={setSortOrder}
            onStartSelection={() => setSelectedIds(selectedIds ?? new Set())}
          />
        </Row>
      </ScreenSection>
      <FilterBar filter={filter} onChange={onChange} />
      {entries.length > 0 ? (
        <Column isFlexible>
          <CardList
            listRef={listRef}
            sections={sections}
            getItemKey={getRecordKey}
            renderItem={renderRow}
            showsVerticalScrollIndicator={sortOrder !== 'name'}
          />
          {sortOrder === 'name' && entries.length >= MIN_INDEXED_CONTACT_COUNT && (
            <AlphabetIndex
              entries={entries}
              onSelect={index => listRef.current?.scrollToIndex({index, animated: false})}
            />
          )}
        </Column>
      ) : (
        <NoResults filter={filter} onChange={onChange} />
      )}
      {selectedIds && <SelectionToolbar selectedIds={selectedIds} onChange={setSelectedIds} />}
    </>
  );
}
