import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {filterTasks, isFilterActive, type TaskFilter} from '../../../core/tasks/taskGroups';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FloatingButton} from '../../components/FloatingButton';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen, ScreenSection} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CollectionSkeleton} from '../../components/CollectionSkeleton';
import {usePreference} from '../../hooks/usePreference';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsLoaded} from '../../redux/selectors/recordSelectors';
import {
  selectOpenTasks,
  selectOverdueTaskCount,
  selectSortedTasks,
} from '../../redux/selectors/taskSelectors';
import {exportTasks} from '../../redux/thunks/taskThunks';
import {joinLabels} from '../../utils/joinLabels';
import {TaskBoard} from './board/TaskBoard';
import {TaskCalendar} from './TaskCalendar';
import {TaskFilterBar} from './TaskFilterBar';
import {TaskList} from './TaskList';

const VIEWS = ['list', 'board', 'calendar'] as const;

export function TasksScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [view, setView] = usePreference<(typeof VIEWS)[number]>('taskView', 'list');
  const [filter, setFilter] = useState<TaskFilter>({});
  const [selectedDay, setSelectedDay] = useState(Date.now);
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'tasks'));
  const openCount = useAppSelector(selectOpenTasks).length;
  const overdueCount = useAppSelector(selectOverdueTaskCount);
  const allTasks = useAppSelector(selectSortedTasks);
  const tasks = useMemo(() => filterTasks(allTasks, filter), [allTasks, filter]);

  function openNewTask(): void {
    navigation.navigate('TaskEdit', {
      contactId: filter.contactId ?? undefined,
      dueDay: view === 'calendar' ? selectedDay : undefined,
    });
  }

  function renderEmptyState(): ReactElement {
    if (!isLoaded) {
      return (
        <ScreenSection>
          <CollectionSkeleton />
        </ScreenSection>
      );
    }
    return isFilterActive(filter) ? (
      <EmptyState
        icon="funnel"
        title={t('tasks.filters.emptyTitle')}
        message={t('tasks.filters.emptyMessage')}>
        <Button variant="tinted" label={t('tasks.filters.clear')} onPress={() => setFilter({})} />
      </EmptyState>
    ) : (
      <EmptyState icon="checkbox" title={t('tasks.emptyTitle')} message={t('tasks.emptyMessage')}>
        <Button icon="add" label={t('tasks.add')} onPress={openNewTask} />
      </EmptyState>
    );
  }

  function renderView(): ReactElement {
    if (view === 'calendar') {
      return (
        <TaskCalendar
          tasks={tasks}
          selectedDay={selectedDay}
          onSelectDay={setSelectedDay}
          onAddTask={openNewTask}
        />
      );
    }
    if (tasks.length === 0) {
      return renderEmptyState();
    }
    return view === 'list' ? (
      <TaskList key={JSON.stringify(filter)} tasks={tasks} />
    ) : (
      <TaskBoard tasks={tasks} />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('navigation.tabs.Tasks')}
        caption={joinLabels(
          t('tasks.openCount', {count: openCount}),
          overdueCount > 0 && t('tasks.overdueCount', {count: overdueCount}),
        )}>
        <IconButton
          icon="share-outline"
          label={t('tasks.export.action')}
          onPress={() => dispatch(exportTasks())}
        />
      </TabHeader>
      <ScreenSection>
        <SegmentedControl
          options={VIEWS.map(value => ({value, label: t(`tasks.views.${value}`)}))}
          value={view}
          onChange={setView}
        />
      </ScreenSection>
      {allTasks.length > 0 && <TaskFilterBar filter={filter} onChange={setFilter} />}
      {renderView()}
      <FloatingButton label={t('tasks.new')} onPress={openNewTask} />
    </Screen>
  );
}
