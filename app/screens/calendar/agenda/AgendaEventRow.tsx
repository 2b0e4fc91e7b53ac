import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getEventDays} from '../../../../core/calendar/agenda';
import {getBriefingTime} from '../../../../core/calendar/events';
import type {CalendarEvent} from '../../../../core/calendar/types';
import {SPACING} from '../../../../core/design/tokens';
import {AppText} from '../../../components/AppText';
import {AvatarStack} from '../../../components/AvatarStack';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Touchable} from '../../../components/Touchable';
import {useDevice} from '../../../context/RuntimeContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAttendees} from '../useAttendees';
import {useBriefingState} from '../useBriefingState';
import {useEventLabels} from '../useEventLabels';

interface AgendaEventRowProps {
  event: CalendarEvent;
  /** The local midnight that the row is listed under. */
  day: number;
}

function EventTimes({event, day}: AgendaEventRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {uses24HourClock} = useDevice().getRegionalSettings();
  const {firstDay, lastDay} = getEventDays(event);
  const hasStartTime = !event.allDay && day === firstDay;
  const hasEndTime = !event.allDay && day === lastDay && event.endAt > event.startAt;
  const fallbackLabel = t(hasEndTime ? 'calendar.until' : 'calendar.allDay');
  return (
    <Column gap={0} style={[styles.times, !uses24HourClock && styles.wideTimes]}>
      <AppText variant="label" isTabular style={styles.startTime}>
        {hasStartTime ? formatTime(event.startAt) : fallbackLabel}
      </AppText>
      {hasEndTime && (
        <AppText variant="caption" color="secondary" isTabular>
          {formatTime(event.endAt)}
        </AppText>
      )}
    </Column>
  );
}

function EventStatus({event}: {event: CalendarEvent}): ReactElement | null {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const briefingState = useBriefingState(event);
  if (event.status !== 'confirmed') {
    return (
      <Badge
        tone={event.status === 'cancelled' ? 'error' : 'secondary'}
        label={t(`calendar.statuses.${event.status}`)}
      />
    );
  }
  if (event.professional) {
    return <Badge tone="success" label={t('calendar.eventMode')} />;
  }
  if (briefingState === 'ready') {
    return <Badge tone="accent" label={t('calendar.briefing.ready')} />;
  }
  return briefingState === 'scheduled' ? (
    <AppText variant="caption" color="secondary">
      {t('calendar.briefing.scheduled', {time: formatTime(getBriefingTime(event))})}
    </AppText>
  ) : null;
}

export const AgendaEventRow = memo(({event, day}: AgendaEventRowProps): ReactElement => {
  const navigation = useNavigation();
  const {title, location} = useEventLabels(event);
  const {avatars} = useAttendees(event.attendees);
  const isConfirmed = event.status === 'confirmed';
  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        navigation.navigate(event.professional && isConfirmed ? 'EventMode' : 'EventDetail', {
          eventId: event.id,
        })
      }>
      <EventTimes event={event} day={day} />
      <Card style={styles.card}>
        <Column gap={0}>
          <AppText
            variant="strong"
            color={isConfirmed ? 'text' : 'secondary'}
            numberOfLines={2}
            style={!isConfirmed && styles.struckThrough}>
            {title}
          </AppText>
          {Boolean(location) && (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {location}
            </AppText>
          )}
        </Column>
        {(avatars.length > 0 || event.professional || !isConfirmed) && (
          <Row gap={SPACING.small} isWrapping style={styles.footer}>
            {avatars.length > 0 && <AvatarStack contacts={avatars} />}
            <EventStatus event={event} />
          </Row>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.small},
  times: {minWidth: 44, paddingTop: SPACING.card},
  wideTimes: {minWidth: 64},
  startTime: {lineHeight: 21},
  card: {flex: 1},
  struckThrough: {textDecorationLine: 'line-through'},
  footer: {justifyContent: 'space-between'},
});
