import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../../core/design/tokens';
import type {Task} from '../../core/tasks/types';
import {useTaskLabels} from '../hooks/useTaskLabels';
import {useAppDispatch} from '../redux/hooks';
import {toggleTaskCompletion} from '../redux/thunks/taskThunks';
import {AppText} from './AppText';
import {Checkbox} from './Checkbox';
import {Column, Row} from './Layout';
import {PriorityBadge} from './PriorityBadge';
import {Touchable} from './Touchable';

export const TaskRow = memo(({task}: {task: Task}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {contactLabel, deadlineLabel, isOverdue} = useTaskLabels(task);
  const isDone = task.status === 'done';
  const isImportant = !isDone && (task.priority === 'high' || task.priority === 'urgent');
  return (
    <Row style={styles.row}>
      <Checkbox
        key={task.id}
        label={task.title}
        isChecked={isDone}
        onToggle={() => dispatch(toggleTaskCompletion(task))}
      />
      <Touchable
        onPress={() => navigation.navigate('TaskEdit', {taskId: task.id})}
        style={styles.body}>
        <Column gap={0} isFlexible>
          <AppText
            variant="strong"
            color={isDone ? 'secondary' : 'text'}
            numberOfLines={2}
            style={isDone && styles.completed}>
            {task.title}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {contactLabel && `${contactLabel} · `}
            <AppText variant="caption" color={isOverdue ? 'error' : 'secondary'}>
              {isDone ? t('tasks.statuses.done') : (deadlineLabel ?? t('tasks.noDeadline'))}
            </AppText>
          </AppText>
        </Column>
        {isImportant && <PriorityBadge priority={task.priority} />}
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {paddingLeft: SPACING.card},
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZES.tile + 2 * SPACING.gap,
    paddingVertical: SPACING.gap,
    paddingRight: SPACING.card,
  },
  completed: {textDecorationLine: 'line-through'},
});
