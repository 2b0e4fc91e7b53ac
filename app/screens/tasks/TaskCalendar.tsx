import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING, type Tone} from '../../../core/design/tokens';
import {groupMonthTasksByDay} from '../../../core/tasks/taskGroups';
import {isTaskOpen, isTaskOverdue} from '../../../core/tasks/taskWrites';
import type {Task} from '../../../core/tasks/types';
import {RowGroup} from '../../components/Card';
import {CardList, getRecordKey} from '../../components/CardList';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {type DayMarker, MonthGrid} from '../../components/MonthGrid';
import {SectionHeader} from '../../components/SectionHeader';
import {TaskRow} from '../../components/TaskRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectNow} from '../../redux/slices/environmentSlice';

interface TaskCalendarProps {
  tasks: Task[];
  selectedDay: number;
  onSelectDay: (dayStart: number) => void;
  onAddTask: () => void;
}

function renderTask(task: Task): ReactElement {
  return <TaskRow task={task} />;
}

function getMarkerTone(dayTasks: Task[], now: number): Tone {
  if (dayTasks.some(task => isTaskOverdue(task, now))) {
    return 'error';
  }
  return dayTasks.some(isTaskOpen) ? 'primary' : 'success';
}

export function TaskCalendar({
  tasks,
  selectedDay,
  onSelectDay,
  onAddTask,
}: TaskCalendarProps): ReactElement {
  const {t} = useTranslation();
  const {formatDayHeading} = useFormatters();
  const now = useAppSelector(selectNow);
  const monthStart = startOfMonth(selectedDay).getTime();
  const tasksByDay = useMemo(() => groupMonthTasksByDay(tasks, monthStart), [monthStart, tasks]);
  const sections = useMemo(
    () => [{key: 'day', items: tasksByDay[startOfDay(selectedDay).getTime()] ?? []}],
    [selectedDay, tasksByDay],
  );

  function getDayMarker(dayStart: number): DayMarker | undefined {
    const dayTasks = tasksByDay[dayStart];
    return (
      dayTasks && {
        label: t('tasks.count', {count: dayTasks.length}),
        tone: getMarkerTone(dayTasks, now),
      }
    );
  }

  return (
    <CardList
      sections={sections}
      getItemKey={getRecordKey}
      renderItem={renderTask}
      ListHeaderComponent={
        <Column style={styles.header}>
          <MonthGrid
            selectedDay={selectedDay}
            onSelectDay={onSelectDay}
            getDayMarker={getDayMarker}
          />
          <SectionHeader title={formatDayHeading(selectedDay)} />
        </Column>
      }
      ListEmptyComponent={
        <RowGroup>
          <ListRow
            icon="add"
            title={t('tasks.calendar.emptyDay')}
            subtitle={t('tasks.calendar.addForDay')}
            trailing={null}
            onPress={onAddTask}
          />
        </RowGroup>
      }
    />
  );
}

const styles = StyleSheet.create({header: {paddingTop: SPACING.small, paddingBottom: SPACING.gap}});
