import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Contact} from '../../../../core/contacts/types';
import {SPACING} from '../../../../core/design/tokens';
import {CardList, getRecordKey} from '../../../components/CardList';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Column} from '../../../components/Layout';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useContact} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {AboutPanel} from './AboutPanel';
import {CadenceCard} from './CadenceCard';
import {ContactActions} from './ContactActions';
import {ContactHeading} from './ContactHeading';
import {ContactMenu} from './ContactMenu';
import {DeletedContactScreen} from './DeletedContactScreen';
import {EmptyPanel} from './EmptyPanel';
import {EnrichmentPanel} from './EnrichmentPanel';
import {renderTimelineRow} from './TimelineRow';
import {useOutreach} from './useOutreach';
import {useTimelineSections} from './useTimelineSections';

/** The scroll offset at which the name has left the screen. */
const HEADING_HEIGHT = 130;
const TABS = ['timeline', 'about', 'profile'] as const;
export type ContactTab = (typeof TABS)[number];

interface ContactDetailProps {
  contact: Contact;
  initialTab: ContactTab;
}

function ContactDetail({contact, initialTab}: ContactDetailProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState(initialTab);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  const sections = useTimelineSections(contact.id);
  const {startOutreach, pingOfferElement} = useOutreach(contact);

  const header = (
    <Column style={styles.header}>
      <ContactHeading contact={contact} />
      <ContactActions contact={contact} onOutreach={startOutreach} />
      <CadenceCard contact={contact} />
      <SegmentedControl
        options={TABS.map(value => ({value, label: t(`contacts.tabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
    </Column>
  );
  const footer = (
    <Column>
      {tab === 'timeline' && sections.every(({items}) => items.length === 0) && (
        <EmptyPanel
          icon="time"
          title={t('contacts.timeline.emptyTitle')}
          message={t('contacts.timeline.emptyMessage')}
        />
      )}
      {tab === 'about' && <AboutPanel contact={contact} onOutreach={startOutreach} />}
      {tab === 'profile' && <EnrichmentPanel contact={contact} />}
    </Column>
  );

  return (
    <Screen>
      <StackHeader title={isHeadingHidden ? contact.name : undefined}>
        <IconButton
          icon="create-outline"
          label={t('contacts.edit')}
          onPress={() => navigation.navigate('ContactEdit', {contactId: contact.id})}
        />
        <ContactMenu contact={contact} />
      </StackHeader>
      <CardList
        sections={tab === 'timeline' ? sections : []}
        getItemKey={getRecordKey}
        renderItem={renderTimelineRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onScroll={({nativeEvent}) =>
          setIsHeadingHidden(nativeEvent.contentOffset.y > HEADING_HEIGHT)
        }
      />
      {pingOfferElement}
    </Screen>
  );
}

export function ContactDetailScreen({route}: ScreenProps<'ContactDetail'>): ReactElement {
  const {contactId, tab = 'timeline'} = route.params;
  const contact = useContact(contactId);
  return contact ? (
    <ContactDetail key={contact.id} contact={contact} initialTab={tab} />
  ) : (
    <DeletedContactScreen contactId={contactId} />
  );
}

const styles = StyleSheet.create({header: {paddingBottom: SPACING.gap}});
