import {useNavigation} from '@react-navigation/native';
import xor from 'lodash/xor';
import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {groupTasks, TASK_GROUP_NAMES, type TaskGroupName} from '../../../core/tasks/taskGroups';
import type {Task} from '../../../core/tasks/types';
import {CardList, getRecordKey, type ListSection} from '../../components/CardList';
import {TaskRow} from '../../components/TaskRow';
import {useAppSelector} from '../../redux/hooks';
import {selectNow} from '../../redux/slices/environmentSlice';
import {ProposedTaskCard} from './ProposedTaskCard';

const COLLAPSED_TASK_COUNTS: Partial<Record<TaskGroupName, number>> = {proposed: 1, done: 3};

export function TaskList({tasks}: {tasks: Task[]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useAppSelector(selectNow);
  const [expandedGroups, setExpandedGroups] = useState<TaskGroupName[]>([]);

  const sections = useMemo(() => {
    const groups = groupTasks(tasks, now);
    return TASK_GROUP_NAMES.map((name): ListSection<Task> => {
      const count = groups[name].length;
      const collapsedCount = COLLAPSED_TASK_COUNTS[name] ?? count;
      const isExpanded = expandedGroups.includes(name);
      const toggleAction = {
        label: t(isExpanded ? 'tasks.showFewer' : 'tasks.showAll'),
        onPress: () => setExpandedGroups(xor(expandedGroups, [name])),
      };
      return {
        key: name,
        header: {
          title: t(`tasks.groups.${name}`),
          count,
          action: count > collapsedCount ? toggleAction : undefined,
        },
        items: isExpanded ? groups[name] : groups[name].slice(0, collapsedCount),
      };
    });
  }, [expandedGroups, now, t, tasks]);

  const renderTask = useCallback(
    (task: Task) => {
      const interactionId = task.sourceInteractionId;
      return task.proposed ? (
        <ProposedTaskCard
          task={task}
          onOpenAt={startMs =>
            interactionId && navigation.navigate('InteractionDetail', {interactionId, startMs})
          }
        />
      ) : (
        <TaskRow task={task} />
      );
    },
    [navigation],
  );

  return <CardList sections={sections} getItemKey={getRecordKey} renderItem={renderTask} />;
}
