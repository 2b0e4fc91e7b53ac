import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../core/design/tokens';
import {isRecommended} from '../../../../core/eventMode/agenda';
import {getEventPhase} from '../../../../core/eventMode/eventPhase';
import type {AgendaItem} from '../../../../core/eventMode/types';
import {buildUpdateWrite} from '../../../../core/records/writes';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Checkbox} from '../../../components/Checkbox';
import {Column, Row} from '../../../components/Layout';
import {Touchable} from '../../../components/Touchable';
import {useDevice} from '../../../context/RuntimeContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectNow} from '../../../redux/slices/environmentSlice';
import {saveWrites} from '../../../redux/thunks/writeThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {ReasonLine} from './ReasonLine';

interface AgendaItemCardProps {
  item: AgendaItem;
  /** The title of a selected item that takes place at the same time. */
  overlappingTitle: string | undefined;
}

export const AgendaItemCard = memo(
  ({item, overlappingTitle}: AgendaItemCardProps): ReactElement => {
    const {t} = useTranslation();
    const {formatTime} = useFormatters();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const device = useDevice();
    const {id, eventId, title, startAt, endAt, location, selected, reason} = item;
    const isLive = useAppSelector(state => getEventPhase(item, selectNow(state)) === 'live');
    const period = t('calendar.range', {start: formatTime(startAt), end: formatTime(endAt)});

    function toggleSelection(): void {
      device.playHaptic('selection');
      dispatch(saveWrites([buildUpdateWrite('agendaItems', id, {selected: !selected})]));
    }

    return (
      <Card style={styles.card}>
        <Touchable
          style={styles.content}
          onPress={() =>
            navigation.navigate('EventItemEdit', {eventId, list: 'agendaItems', itemId: id})
          }>
          <Column gap={0}>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {joinLabels(period, location)}
            </AppText>
            <AppText variant="strong" numberOfLines={3}>
              {title}
            </AppText>
          </Column>
          {(isLive || isRecommended(item)) && (
            <Row gap={6} isWrapping>
              {isLive && <Badge tone="success" label={t('eventMode.phases.live')} />}
              {isRecommended(item) && (
                <Badge tone="accent" label={t('eventMode.agenda.recommended')} />
              )}
            </Row>
          )}
          {isRecommended(item) && <ReasonLine text={reason} />}
          {overlappingTitle !== undefined && (
            <ReasonLine isWarning text={t('eventMode.agenda.overlap', {title: overlappingTitle})} />
          )}
        </Touchable>
        <Checkbox
          key={id}
          label={t('eventMode.agenda.select', {title})}
          isChecked={selected}
          onToggle={toggleSelection}
        />
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingRight: SPACING.small,
    paddingVertical: 14,
  },
  content: {flex: 1, gap: SPACING.small, justifyContent: 'center'},
});
