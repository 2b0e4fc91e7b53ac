import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventList} from '../../../../core/eventMode/types';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {TextLink} from '../../../components/TextLink';
import {useAppSelector} from '../../../redux/hooks';
import {
  selectAgendaItems,
  selectExhibitors,
  selectMatches,
} from '../../../redux/selectors/eventModeSelectors';
import {selectNow} from '../../../redux/slices/environmentSlice';
import type {RootState} from '../../../redux/store';
import {PermissionPrompt} from '../../notifications/PermissionPrompt';
import type {RankingState} from '../useRanking';
import type {EventProps} from '../withEvent';

interface ListNoticesProps extends EventProps {
  list: EventList;
  ranking: RankingState;
}

function selectHasResults(state: RootState, eventId: string, list: EventList): boolean {
  if (list === 'participants') {
    return selectMatches(state, eventId).length > 0;
  }
  const items = (list === 'exhibitors' ? selectExhibitors : selectAgendaItems)(state, eventId);
  return items.some(({score}) => score !== null);
}

function GoalsPrompt({
  event: {id: eventId, goals},
  list,
}: EventProps & {list: EventList}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="sparkles"
        tone="accent"
        title={t(goals ? 'eventMode.ranking.noResults' : 'eventMode.ranking.noGoals')}
        subtitle={t(
          goals ? 'eventMode.ranking.noResultsHint' : `eventMode.lists.${list}.goalsHint`,
        )}
        subtitleLineCount={4}
        onPress={() => navigation.navigate('EventGoals', {eventId})}
      />
    </RowGroup>
  );
}

/** Says why a list has no scores, or why its scores or its reminders may be missing. */
export function ListNotices({
  event,
  list,
  ranking: {status, retry},
}: ListNoticesProps): ReactElement {
  const {t} = useTranslation();
  const hasResults = useAppSelector(state => selectHasResults(state, event.id, list));
  const needsReminders = useAppSelector(
    state => list === 'agendaItems' && event.endAt > selectNow(state),
  );

  return (
    <>
      {(status === 'offline' || status === 'failed') && (
        <Row role="status">
          <AppText variant="caption" color="secondary">
            {t(`eventMode.ranking.${status}`)}
          </AppText>
          {status === 'failed' && <TextLink label={t('common.retry')} onPress={retry} />}
        </Row>
      )}
      {!hasResults && (status === 'current' || event.goals === '') && (
        <GoalsPrompt event={event} list={list} />
      )}
      {needsReminders && <PermissionPrompt />}
    </>
  );
}
