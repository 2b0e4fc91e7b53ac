import partition from 'lodash/partition';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getBriefingTime} from '../../../../core/calendar/events';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {getFirstName} from '../../../../core/contacts/names';
import {SPACING} from '../../../../core/design/tokens';
import {BriefingLines} from '../../../components/BriefingLines';
import {Button} from '../../../components/Button';
import {Card, RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {useBriefings} from '../../../hooks/useBriefing';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAttendees} from '../useAttendees';
import {useBriefingState} from '../useBriefingState';
import {ContactAttendeeRow, UnmatchedAttendeeRow} from './AttendeeRows';

const COLLAPSED_ATTENDEE_COUNT = 8;

function BriefingRequest({
  event,
  onRequest,
}: {
  event: CalendarEvent;
  onRequest: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  return (
    <RowGroup>
      <ListRow
        title={t('calendar.briefing.scheduled', {time: formatTime(getBriefingTime(event))})}
        subtitle={t('calendar.briefing.scheduledHint')}
        trailing={
          <Button
            isSmall
            variant="tinted"
            icon="sparkles"
            label={t('calendar.briefing.request')}
            onPress={onRequest}
          />
        }
      />
    </RowGroup>
  );
}

/** The briefing is built from the phone's records, so it is current and needs no network. */
export function AttendeeSections({event}: {event: CalendarEvent}): ReactElement {
  const {t} = useTranslation();
  const {contacts, unmatchedAttendees, avatars} = useAttendees(event.attendees);
  const briefingState = useBriefingState(event);
  const [isRequested, setIsRequested] = useState(false);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ATTENDEE_COUNT);
  const hasBriefing = briefingState === 'ready' || isRequested;

  const noContextLabel = t('contacts.briefing.noContext');
  const visibleContacts = useMemo(() => contacts.slice(0, visibleCount), [contacts, visibleCount]);
  const briefings = useBriefings(
    useMemo(() => (hasBriefing ? visibleContacts : []), [hasBriefing, visibleContacts]),
  );
  const [briefedRows, plainRows] = partition(
    visibleContacts.map((contact, index) => ({contact, briefing: briefings[index]})),
    ({briefing}) => hasBriefing && briefing.lines.length > 0,
  );
  const visibleAttendees = unmatchedAttendees.slice(0, visibleCount - visibleContacts.length);

  return (
    <>
      {briefingState === 'scheduled' && !isRequested && contacts.length > 0 && (
        <BriefingRequest event={event} onRequest={() => setIsRequested(true)} />
      )}
      {hasBriefing && contacts.length === 0 && avatars.length > 0 && (
        <RowGroup>
          <ListRow
            icon="sparkles"
            tone="accent"
            title={noContextLabel}
            subtitle={t('calendar.briefing.noContextHint')}
            subtitleLineCount={4}
          />
        </RowGroup>
      )}
      {briefedRows.map(({contact, briefing}) => (
        <Card key={contact.id} style={styles.briefingCard}>
          <ContactAttendeeRow
            contact={contact}
            subtitle={briefing.hasHistory ? undefined : noContextLabel}
          />
          <View style={styles.briefingLines}>
            <BriefingLines briefing={briefing} contactName={getFirstName(contact)} />
          </View>
        </Card>
      ))}
      {plainRows.length + visibleAttendees.length > 0 && (
        <>
          <SectionHeader
            title={t(
              briefedRows.length > 0
                ? 'calendar.detail.otherAttendees'
                : 'calendar.detail.attendees',
            )}
          />
          <RowGroup>
            {plainRows.map(({contact}) => (
              <ContactAttendeeRow
                key={contact.id}
                contact={contact}
                subtitle={hasBriefing ? noContextLabel : undefined}
              />
            ))}
            {visibleAttendees.map(attendee => (
              <UnmatchedAttendeeRow
                key={attendee.contactId ?? attendee.email}
                attendee={attendee}
              />
            ))}
          </RowGroup>
        </>
      )}
      {avatars.length > visibleCount && (
        <Button
          isSmall
          variant="tinted"
          label={t('calendar.detail.showAllAttendees', {count: avatars.length})}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  briefingCard: {padding: 0, paddingTop: SPACING.tiny, gap: 0},
  briefingLines: {paddingHorizontal: SPACING.card, paddingBottom: SPACING.card},
});
