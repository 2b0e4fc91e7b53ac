import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {ActionSheet} from '../../../components/ActionSheet';
import {Button} from '../../../components/Button';
import {BottomBar} from '../../../components/Screen';
import {useSheet} from '../../../hooks/useSheet';
import {useAppSelector} from '../../../redux/hooks';
import {selectNow} from '../../../redux/slices/environmentSlice';
import {useAttendees} from '../useAttendees';

/** Offers recording until the event ends, and the follow-up sheet after that. */
export function EventActionBar({
  event,
  isFollowUp,
}: {
  event: CalendarEvent;
  isFollowUp: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet(isFollowUp ? 'open' : 'closed');
  const hasEnded = useAppSelector(state => event.endAt <= selectNow(state));
  const contactIds = useAttendees(event.attendees).contacts.map(({id}) => id);
  const recordParams = {contactIds, eventId: event.id, title: event.title || undefined};
  return (
    <BottomBar>
      {event.professional && (
        <Button
          variant="tinted"
          icon="compass"
          label={t('eventMode.open')}
          onPress={() => navigation.navigate('EventMode', {eventId: event.id}, {pop: true})}
        />
      )}
      {hasEnded || event.status === 'cancelled' ? (
        <Button icon="arrow-redo" label={t('calendar.followUp.action')} onPress={sheet.open} />
      ) : (
        <Button
          icon="mic"
          label={t('calendar.detail.record')}
          onPress={() => navigation.navigate('Record', recordParams)}
        />
      )}
      <ActionSheet
        sheet={sheet}
        title={t('calendar.followUp.title')}
        actions={[
          {
            icon: 'mic',
            title: t('calendar.followUp.voiceNote'),
            subtitle: t('calendar.followUp.voiceNoteHint'),
            onPress: () => navigation.navigate('Record', {...recordParams, kind: 'voice_note'}),
          },
          {
            icon: 'hand-left',
            tone: 'success',
            title: t('calendar.followUp.ping'),
            subtitle: t('calendar.followUp.pingHint'),
            onPress: () => navigation.navigate('Ping', {contactIds}),
          },
          {
            icon: 'checkbox',
            tone: 'warning',
            title: t('calendar.followUp.task'),
            subtitle: t('calendar.followUp.taskHint'),
            onPress: () =>
              navigation.navigate('TaskEdit', {
                contactId: contactIds.length === 1 ? contactIds[0] : undefined,
              }),
          },
        ]}
      />
    </BottomBar>
  );
}
