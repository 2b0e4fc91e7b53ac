import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getEventPosition} from '../../../core/calendar/events';
import {SIZES, SPACING, type Tone} from '../../../core/design/tokens';
import {type EventPhase, getEventPhase} from '../../../core/eventMode/eventPhase';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {RowGroup} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../redux/hooks';
import {selectPeopleMet} from '../../redux/selectors/eventModeSelectors';
import {selectNow} from '../../redux/slices/environmentSlice';
import {joinLabels} from '../../utils/joinLabels';
import {useEventLabels} from '../calendar/useEventLabels';
import {FollowUpCard} from './followUp/FollowUpCard';
import {useCopyAddress} from './map/useCopyAddress';
import type {EventProps} from './withEvent';

const PHASE_TONES: Record<EventPhase, Tone> = {
  upcoming: 'primary',
  live: 'success',
  over: 'secondary',
};

interface DetailLineProps {
  icon: IconName;
  text: string;
  lineCount?: number;
  /** Draws `text` as an invitation to fill in what is missing. */
  isPrompt?: boolean;
  actionIcon: IconName;
  actionLabel?: string;
  onPress: () => void;
}

function DetailLine({
  icon,
  text,
  lineCount,
  isPrompt,
  actionIcon,
  actionLabel,
  onPress,
}: DetailLineProps): ReactElement {
  return (
    <Touchable aria-label={joinLabels(actionLabel, text)} onPress={onPress}>
      <Row gap={10} style={styles.line}>
        <Icon name={icon} size={17} color={isPrompt ? 'primary' : 'secondary'} />
        <Column isFlexible>
          <AppText
            variant={isPrompt ? 'label' : 'caption'}
            color={isPrompt ? 'primary' : 'text'}
            numberOfLines={lineCount}>
            {text}
          </AppText>
        </Column>
        <Icon name={actionIcon} size={17} />
      </Row>
    </Touchable>
  );
}

export function EventOverview({event}: EventProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const copyAddress = useCopyAddress();
  const {title, period} = useEventLabels(event);
  const phase = useAppSelector(state => getEventPhase(event, selectNow(state)));
  const people = useAppSelector(state => selectPeopleMet(state, event.id));
  const {id: eventId, goals, location, status} = event;

  return (
    <>
      <Column gap={6}>
        <AppText role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <Row gap={SPACING.small} isWrapping>
          {status === 'cancelled' ? (
            <Badge tone="error" label={t('calendar.statuses.cancelled')} />
          ) : (
            <Badge tone={PHASE_TONES[phase]} label={t(`eventMode.phases.${phase}`)} />
          )}
          <AppText variant="caption" color="secondary">
            {period}
          </AppText>
        </Row>
      </Column>
      {phase === 'over' && <FollowUpCard eventId={eventId} people={people} />}
      <RowGroup>
        {location ? (
          <DetailLine
            icon="location"
            text={location}
            actionIcon="copy-outline"
            actionLabel={t('eventMode.map.copyAddress')}
            onPress={() => copyAddress(location)}
          />
        ) : null}
        {!getEventPosition(event) && (
          <DetailLine
            isPrompt
            icon="map"
            text={t('eventMode.map.setPosition')}
            actionIcon="chevron-forward"
            onPress={() => navigation.navigate('EventMap', {eventId})}
          />
        )}
        <DetailLine
          isPrompt={goals === ''}
          icon="flag"
          text={goals || t('eventMode.goals.add')}
          lineCount={2}
          actionIcon={goals ? 'create-outline' : 'chevron-forward'}
          actionLabel={goals && t('eventMode.goals.edit')}
          onPress={() => navigation.navigate('EventGoals', {eventId})}
        />
        {phase !== 'over' && people.length > 0 && (
          <DetailLine
            icon="people"
            text={t('eventMode.metCount', {count: people.length})}
            actionIcon="chevron-forward"
            onPress={() => navigation.navigate('PeopleMet', {eventId})}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
  },
});
