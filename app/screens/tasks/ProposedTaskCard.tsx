import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../core/design/tokens';
import {buildUpdateWrite} from '../../../core/records/writes';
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
import {useFormatters} from '../../hooks/useFormatters';
import {useContact, useRecord} from '../../hooks/useRecord';
import {useAppDispatch} from '../../redux/hooks';
import {acceptTasks, rejectTask} from '../../redux/thunks/taskThunks';
import {saveWrites} from '../../redux/thunks/writeThunks';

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
  const {formatDay, formatDayAndTime} = useFormatters();
  const contact = useContact(task.contactId);
  const hasAudio = useRecord('interactions', task.sourceInteractionId)?.kind !== 'note';
  const {dueAt, sourceQuote, sourceStartMs} = task;
  const isOwnerAssigned = task.assignee === 'owner';
  const contactLabel = contact
    ? t('tasks.contactOwes', {name: contact.name.split(' ')[0]})
    : t('tasks.theyOwe');
  const formatDeadline = task.hasDueTime ? formatDayAndTime : formatDay;

  function toggleAssignee(): void {
    dispatch(
      saveWrites([
        buildUpdateWrite('tasks', task.id, {assignee: isOwnerAssigned ? 'contact' : 'owner'}),
      ]),
    );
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
        <Badge
          tone="warning"
          label={dueAt === null ? t('tasks.noDeadline') : formatDeadline(dueAt)}
        />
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
            onPress={() => dispatch(rejectTask(task))}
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
