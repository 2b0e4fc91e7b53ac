import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../core/design/tokens';
import {buildOutcomeWrites, type PersonMet} from '../../../../core/eventMode/encounters';
import {getEventPhase} from '../../../../core/eventMode/eventPhase';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/CardList';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {EmptyState} from '../../../components/EmptyState';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {BottomBar, Screen, ScreenSection} from '../../../components/Screen';
import {CollectionSkeleton} from '../../../components/CollectionSkeleton';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectIsLoaded} from '../../../redux/selectors/recordSelectors';
import {selectNow} from '../../../redux/slices/environmentSlice';
import {saveWrites} from '../../../redux/thunks/writeThunks';
import {joinLabels} from '../../../utils/joinLabels';
import {useEventLabels} from '../../calendar/useEventLabels';
import type {EventProps} from '../withEvent';
import {OUTCOME_TONES} from './outcomeTones';

interface PeopleMetListProps extends EventProps {
  people: PersonMet[];
  onStart: (personIndex: number) => void;
}

function getPersonKey({contact}: PersonMet): string {
  return contact.id;
}

export function PeopleMetList({event, people, onStart}: PeopleMetListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {title} = useEventLabels(event);
  const isOver = useAppSelector(state => getEventPhase(event, selectNow(state)) === 'over');
  const isLoaded = useAppSelector(
    state => selectIsLoaded(state, 'encounters') && selectIsLoaded(state, 'contacts'),
  );
  const doneCount = people.filter(({outcome}) => outcome !== null).length;
  const progressText = t('eventMode.followUp.progress', {doneCount, totalCount: people.length});
  const unfinishedAction = doneCount === 0 ? 'start' : 'resume';
  const addProps = {
    icon: 'person-add',
    label: t('eventMode.encounter.title'),
    onPress: () => navigation.navigate('Encounter', {eventId: event.id}),
  } as const;

  function openPerson(person: PersonMet): void {
    if (!isOver || person.outcome === 'ping' || person.outcome === 'task') {
      navigation.navigate('ContactDetail', {contactId: person.contact.id});
      return;
    }
    if (person.outcome === 'skipped') {
      dispatch(saveWrites(buildOutcomeWrites(event.id, person, null)));
    }
    onStart(people.indexOf(person));
  }

  function renderPerson(person: PersonMet): ReactElement {
    const {contact, notes, outcome} = person;
    return (
      <ListRow
        title={contact.name}
        subtitle={joinLabels(contact.company, notes[0])}
        leading={<ContactAvatar contact={contact} />}
        trailing={
          outcome ? (
            <Badge
              tone={OUTCOME_TONES[outcome]}
              label={t(`eventMode.followUp.outcomes.${outcome}`)}
            />
          ) : undefined
        }
        onPress={() => openPerson(person)}
      />
    );
  }

  if (people.length === 0) {
    return (
      <Screen>
        <StackHeader title={t('eventMode.followUp.listTitle')} />
        {isLoaded ? (
          <EmptyState
            icon="people"
            title={t('eventMode.followUp.emptyTitle')}
            message={t('eventMode.followUp.emptyMessage', {event: title})}>
            <Button {...addProps} />
          </EmptyState>
        ) : (
          <ScreenSection>
            <CollectionSkeleton />
          </ScreenSection>
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title={t('eventMode.followUp.listTitle')}>
        <IconButton {...addProps} />
      </StackHeader>
      <CardList
        sections={[{key: 'people', items: people}]}
        renderItem={renderPerson}
        getItemKey={getPersonKey}
        ListHeaderComponent={
          <Column gap={SPACING.small} style={styles.heading}>
            <AppText variant="title" numberOfLines={3} maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
            <AppText color="secondary">
              {isOver ? progressText : t('eventMode.followUp.notOver')}
            </AppText>
            {isOver && (
              <ProgressBar
                tone="success"
                label={progressText}
                fraction={doneCount / people.length}
              />
            )}
          </Column>
        }
      />
      {isOver && (
        <BottomBar>
          <Button
            label={t(
              `eventMode.followUp.${doneCount < people.length ? unfinishedAction : 'showSummary'}`,
            )}
            onPress={() => onStart(0)}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({heading: {paddingBottom: SPACING.screen}});
