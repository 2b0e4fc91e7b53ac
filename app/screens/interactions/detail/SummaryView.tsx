import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Interaction} from '../../../../core/interactions/types';
import {AppText} from '../../../components/AppText';
import {Card, RowGroup} from '../../../components/Card';
import {ItemTransition} from '../../../components/ItemTransition';
import {SectionHeader} from '../../../components/SectionHeader';
import {TaskRow} from '../../../components/TaskRow';
import {Touchable} from '../../../components/Touchable';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectInteractionTasks} from '../../../redux/selectors/taskSelectors';
import {acceptTasks} from '../../../redux/thunks/taskThunks';
import {ProposedTaskCard} from '../../tasks/ProposedTaskCard';
import {SummaryCard} from './SummaryCard';
import {TaskLanguageNotice} from './TaskLanguageNotice';

interface SummaryViewProps {
  interaction: Interaction;
  onOpenAt: (startMs: number) => void;
}

export const SummaryView = memo(({interaction, onOpenAt}: SummaryViewProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {id: interactionId, notes} = interaction;
  const tasks = useAppSelector(state => selectInteractionTasks(state, interactionId));
  const [proposedTasks, acceptedTasks] = partition(
    sortBy(tasks, 'sourceStartMs', 'title'),
    'proposed',
  );
  const acceptAllAction = {
    label: t('interactions.acceptAll'),
    onPress: () => dispatch(acceptTasks(proposedTasks)),
  };

  return (
    <>
      {interaction.summary !== null && (
        <SummaryCard interaction={interaction} onOpenAt={onOpenAt} />
      )}
      {interaction.status === 'ready' && <TaskLanguageNotice language={interaction.language} />}
      {proposedTasks.length > 0 && (
        <SectionHeader
          title={t('interactions.suggestedTasks')}
          action={proposedTasks.length > 1 ? acceptAllAction : undefined}
        />
      )}
      {proposedTasks.map(task => (
        <ItemTransition key={task.id}>
          <ProposedTaskCard task={task} onOpenAt={onOpenAt} />
        </ItemTransition>
      ))}
      {acceptedTasks.length > 0 && (
        <>
          <SectionHeader title={t('interactions.acceptedTasks')} />
          <RowGroup>
            {acceptedTasks.map(task => (
              <ItemTransition key={task.id}>
                <TaskRow task={task} />
              </ItemTransition>
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={t('common.notes')} />
      <Touchable onPress={() => navigation.navigate('InteractionEdit', {interactionId})}>
        <Card>
          <AppText color={notes ? 'text' : 'secondary'}>{notes || t('common.addNote')}</AppText>
        </Card>
      </Touchable>
    </>
  );
});
