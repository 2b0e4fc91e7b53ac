import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type ContactFilter, EMPTY_CONTACT_FILTER} from '../../../core/contacts/contactFilters';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen, ScreenSection} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CollectionSkeleton} from '../../components/CollectionSkeleton';
import {useAppSelector} from '../../redux/hooks';
import {selectContactEntries, selectDeletedContacts} from '../../redux/selectors/contactSelectors';
import {selectIsLoaded} from '../../redux/selectors/recordSelectors';
import {CirclesView} from './circles/CirclesView';
import {ContactListView} from './list/ContactListView';

const VIEWS = ['list', 'circles'] as const;

/** `afterword://contacts?filter=overdue` opens the overdue list. */
type ContactsTabParamList = {Contacts: {filter?: 'overdue'} | undefined};

function EmptyContacts(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'contacts'));
  const hasDeletedContacts = useAppSelector(state => selectDeletedContacts(state).length > 0);
  return isLoaded ? (
    <EmptyState icon="people" title={t('contacts.emptyTitle')} message={t('contacts.emptyMessage')}>
      <Button
        icon="download"
        label={t('contacts.emptyImport')}
        onPress={() => navigate('Import')}
      />
      <Button
        variant="tinted"
        label={t('contacts.emptyAdd')}
        onPress={() => navigate('ContactEdit')}
      />
      {hasDeletedContacts && (
        <Button
          variant="plain"
          label={t('contacts.deleted.title')}
          onPress={() => navigate('RecentlyDeleted')}
        />
      )}
    </EmptyState>
  ) : (
    <ScreenSection>
      <CollectionSkeleton />
    </ScreenSection>
  );
}

export function ContactsScreen(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {setParams} = useNavigation<NavigationProp<ContactsTabParamList>>();
  const count = useAppSelector(state => selectContactEntries(state).length);
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [filter, setFilter] = useState(EMPTY_CONTACT_FILTER);
  const linkedFilter = useRoute<RouteProp<ContactsTabParamList>>().params?.filter;

  function openList(listFilter: Partial<ContactFilter>): void {
    setFilter({...EMPTY_CONTACT_FILTER, ...listFilter});
    setView('list');
  }

  useEffect(() => {
    if (linkedFilter === 'overdue') {
      openList({isOverdue: true});
      setParams({filter: undefined});
    }
  }, [linkedFilter, setParams]);

  const header = (
    <>
      <TabHeader
        title={t('navigation.tabs.Contacts')}
        caption={count > 0 ? t('contacts.count', {count}) : undefined}>
        <IconButton
          icon="download-outline"
          label={t('contacts.import')}
          onPress={() => navigate('Import')}
        />
        <IconButton
          icon="person-add-outline"
          label={t('contacts.add')}
          onPress={() => navigate('ContactEdit')}
        />
      </TabHeader>
      {count > 0 && (
        <ScreenSection>
          <SegmentedControl
            options={VIEWS.map(value => ({value, label: t(`contacts.views.${value}`)}))}
            value={view}
            onChange={setView}
          />
        </ScreenSection>
      )}
    </>
  );

  return (
    <Screen>
      {count > 0 && view === 'list' ? (
        <ContactListView header={header} filter={filter} onChange={setFilter} />
      ) : (
        <>
          {header}
          {count > 0 ? <CirclesView onOpenList={openList} /> : <EmptyContacts />}
        </>
      )}
    </Screen>
  );
}
