import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Task} from '../../../core/tasks/types';
import {CardList, getRecordKey} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {FloatingButton} from '../../components/FloatingButton';
import {TabHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {TaskRow} from '../../components/TaskRow';
import {useAppSelector} from '../../redux/hooks';
import {selectOpenTasks} from '../../redux/selectors/taskSelectors';

function renderTask(task: Task): ReactElement {
  return <TaskRow task={task} />;
}

export function TasksScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tasks = useAppSelector(selectOpenTasks);
  const sections = useMemo(() => [{key: 'open', items: tasks}], [tasks]);
  return (
    <Screen>
      <TabHeader
        title={t('navigation.tabs.Tasks')}
        caption={t('tasks.openCount', {count: tasks.length})}
      />
      {tasks.length > 0 ? (
        <CardList sections={sections} getItemKey={getRecordKey} renderItem={renderTask} />
      ) : (
        <EmptyState
          icon="checkbox"
          title={t('tasks.emptyTitle')}
          message={t('tasks.emptyMessage')}
        />
      )}
      <FloatingButton label={t('tasks.new')} onPress={() => navigation.navigate('TaskEdit')} />
    </Screen>
  );
}
