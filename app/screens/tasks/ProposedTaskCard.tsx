import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getFirstName} from '../../../core/contacts/names';
import {SPACING} from '../../../core/design/tokens';
import type {Task} from '../../../core/tasks/types';
import {formatOffset} from '../../../core/time/durations';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {Quote} from '../../components/Quote';
import {Touchable} from '../../components/Touchable';
import {useRecord} from '../../hooks/useRecord';
import {useTaskLabels} from '../../hooks/useTaskLabels';
import {useAppDispatch} from '../../redux/hooks';
import {acceptTasks, deleteTask, updateTask} from '../../redux/thunks/taskThunks';

export function ProposedTaskCard({
  task,
  onOpenAt,
}: {
  task: Task;
  onOpenAt: (startMs: number) => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {contact, deadlineLabel} = useTaskLabels(task);
  const hasAudio = useRecord('interactions', task.sourceInteractionId)?.kind !== 'note';
  const {sourceQuote, sourceStartMs} = task;
  const isOwnerAssigned = task.assignee === 'owner';
  const contactLabel = contact
    ? t('tasks.contactOwes', {name: getFirstName(contact)})
    : t('tasks.theyOwe');

  function toggleAssignee(): void {
    dispatch(updateTask(task, {assignee: isOwnerAssigned ? 'contact' : 'owner'}));
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('tasks.editTask', {title: task.title})}
        hitSlop={10}
        onPress={() => navigation.navigate('TaskEdit', {taskId: task.id})}
        style={styles.title}>
        <AppText variant="strong">{task.title}</AppText>
        <Icon name="create-outline" size={18} color="secondary" />
      </Touchable>
      {sourceQuote !== null && sourceStartMs !== null && (
        <Touchable hitSlop={6} onPress={() => onOpenAt(sourceStartMs)}>
          <Quote text={sourceQuote} source={hasAudio ? formatOffset(sourceStartMs) : undefined} />
        </Touchable>
      )}
      <Row gap={SPACING.small} isWrapping>
        <Badge tone="warning" label={deadlineLabel ?? t('tasks.noDeadline')} />
        <Touchable
          accessibilityHint={t('tasks.switchAssignee')}
          hitSlop={10}
          onPress={toggleAssignee}>
          <Badge
            icon="swap-horizontal"
            tone={isOwnerAssigned ? 'primary' : 'success'}
            label={isOwnerAssigned ? t('tasks.ownerOwes') : contactLabel}
          />
        </Touchable>
        <Row gap={0} style={styles.actions}>
          <Button
            isSmall
            variant="plain"
            label={t('tasks.reject')}
            onPress={() => dispatch(deleteTask(task))}
          />
          <Button isSmall label={t('tasks.accept')} onPress={() => dispatch(acceptTasks([task]))} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  title: {flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.gap},
  actions: {marginLeft: 'auto'},
});
