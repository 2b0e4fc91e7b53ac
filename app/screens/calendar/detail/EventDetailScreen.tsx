import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Column} from '../../../components/Layout';
import {MissingRecordScreen} from '../../../components/MissingRecordScreen';
import {Notice} from '../../../components/Notice';
import {Screen, ScrollContent} from '../../../components/Screen';
import {useRecord} from '../../../hooks/useRecord';
import type {ScreenProps} from '../../../navigation/types';
import {joinLabels} from '../../../utils/joinLabels';
import {getAccountName} from '../accounts/sources';
import {useEventLabels} from '../useEventLabels';
import {AttendeeSections} from './AttendeeSections';
import {EventActionBar} from './EventActionBar';
import {DetailsSection, InteractionsSection, NotesSection} from './EventSections';

function EventDetail({
  event,
  isFollowUp,
}: {
  event: CalendarEvent;
  isFollowUp: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useRecord('calendarAccounts', event.calendarAccountId);
  const {title, period} = useEventLabels(event);
  const {id: eventId, status} = event;
  const isLocal = event.calendarAccountId === null;
  return (
    <Screen>
      <StackHeader>
        <IconButton
          icon="document-text-outline"
          label={t('calendar.detail.editNotes')}
          onPress={() => navigation.navigate('EventNotes', {eventId})}
        />
        {isLocal && (
          <IconButton
            icon="create-outline"
            label={t('calendar.editEvent')}
            onPress={() => navigation.navigate('EventEdit', {eventId})}
          />
        )}
      </StackHeader>
      <ScrollContent>
        <Column gap={SPACING.tiny}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinLabels(
              period,
              account && getAccountName(account, t),
              !isLocal && t('calendar.detail.readOnly'),
            )}
          </AppText>
        </Column>
        {status !== 'confirmed' && (
          <Notice icon="close-circle" tone="warning" text={t(`calendar.detail.${status}Notice`)} />
        )}
        <AttendeeSections event={event} />
        <InteractionsSection event={event} />
        <NotesSection event={event} />
        <DetailsSection event={event} />
      </ScrollContent>
      <EventActionBar event={event} isFollowUp={isFollowUp} />
    </Screen>
  );
}

export function EventDetailScreen({route}: ScreenProps<'EventDetail' | 'FollowUp'>): ReactElement {
  const event = useRecord('events', route.params.eventId);
  return event ? (
    <EventDetail key={event.id} event={event} isFollowUp={route.name === 'FollowUp'} />
  ) : (
    <MissingRecordScreen collection="events" />
  );
}
