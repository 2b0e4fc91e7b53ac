import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../core/design/tokens';
import type {Task} from '../../core/tasks/types';
import {useFormatters} from '../hooks/useFormatters';
import {useContact} from '../hooks/useRecord';
import {useAppDispatch} from '../redux/hooks';
import {toggleTaskCompletion} from '../redux/thunks/taskThunks';
import {joinLabels} from '../utils/joinLabels';
import {Badge} from './Badge';
import {Checkbox} from './Checkbox';
import {Column, Row} from './Layout';
import {ListRow} from './ListRow';

export const TaskRow = memo(({task}: {task: Task}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {formatDay} = useFormatters();
  const contact = useContact(task.contactId);
  const isDone = task.status === 'done';
  const isImportant = !isDone && (task.priority === 'high' || task.priority === 'urgent');
  return (
    <Row gap={0} style={styles.row}>
      <Checkbox
        label={task.title}
        isChecked={isDone}
        onToggle={() => dispatch(toggleTaskCompletion(task))}
      />
      <Column isFlexible style={styles.body}>
        <ListRow
          title={task.title}
          titleColor={isDone ? 'secondary' : 'text'}
          subtitle={joinLabels(
            contact?.name,
            task.dueAt === null ? t('tasks.noDeadline') : formatDay(task.dueAt),
          )}
          trailing={
            isImportant && (
              <Badge
                label={t(`tasks.priorities.${task.priority}`)}
                tone={task.priority === 'urgent' ? 'error' : 'warning'}
              />
            )
          }
          onPress={() => navigation.navigate('TaskEdit', {taskId: task.id})}
        />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {paddingLeft: SPACING.card},
  body: {marginLeft: SPACING.gap - SPACING.card},
});
