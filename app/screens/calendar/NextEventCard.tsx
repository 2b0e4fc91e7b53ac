import {useNavigation} from '@react-navigation/native';
import {isToday} from 'date-fns/isToday';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getCurrentBriefing} from '../../../core/calendar/events';
import type {CalendarEvent} from '../../../core/calendar/types';
import {MINUTE_MS} from '../../../core/time/durations';
import {AppText} from '../../components/AppText';
import {AvatarStack} from '../../components/AvatarStack';
import {Button} from '../../components/Button';
import {HighlightCard} from '../../components/Gradient';
import {Column, Row, Spacer} from '../../components/Layout';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectNextMeeting} from '../../redux/selectors/calendarSelectors';
import {selectNow} from '../../redux/slices/environmentSlice';
import {joinLabels} from '../../utils/joinLabels';
import {useAttendees} from './useAttendees';
import {useBriefingState} from './useBriefingState';
import {useEventLabels} from './useEventLabels';

function useTimingLabel({startAt, endAt, allDay}: CalendarEvent, period: string): string {
  const {t} = useTranslation();
  const {formatDuration, formatTime} = useFormatters();
  const minuteCount = Math.ceil((startAt - useAppSelector(selectNow)) / MINUTE_MS);
  if (minuteCount <= 0) {
    const endsToday = !allDay && isToday(endAt);
    return joinLabels(
      t('calendar.next.now'),
      endsToday && t('calendar.next.until', {time: formatTime(endAt)}),
    );
  }
  return joinLabels(
    t('calendar.next.upNext'),
    minuteCount <= 60
      ? t('calendar.next.startsIn', {duration: formatDuration(minuteCount * 60)})
      : period,
  );
}

function MeetingHighlight({event}: {event: CalendarEvent}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {title, period, location} = useEventLabels(event);
  const timingLabel = useTimingLabel(event, period);
  const {avatars} = useAttendees(event.attendees);
  const hasBriefing = useBriefingState(event) === 'ready' && avatars.length > 0;
  const summary = (hasBriefing && getCurrentBriefing(event)?.split('\n')[0]) || location;
  return (
    <HighlightCard>
      <Column gap={2}>
        <AppText variant="caption" color="onFill">
          {timingLabel}
        </AppText>
        <AppText variant="heading" color="onFill" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(summary) && (
          <AppText color="onFill" numberOfLines={2}>
            {summary}
          </AppText>
        )}
      </Column>
      <Row isWrapping>
        <AvatarStack contacts={avatars} />
        <Spacer />
        <Button
          isSmall
          variant="inverse"
          icon={hasBriefing ? 'sparkles' : undefined}
          label={t(hasBriefing ? 'calendar.next.readBriefing' : 'calendar.next.open')}
          onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
        />
      </Row>
    </HighlightCard>
  );
}

/** The Feed's highlight card. It renders nothing when `selectNextMeeting` finds no meeting. */
export function NextEventCard(): ReactElement | null {
  const event = useAppSelector(selectNextMeeting);
  return event ? <MeetingHighlight event={event} /> : null;
}
