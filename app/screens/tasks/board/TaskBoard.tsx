import groupBy from 'lodash/groupBy';
import {type ReactElement, useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {applyOpacity, RADII, SPACING} from '../../../../core/design/tokens';
import {type Task, TASK_STATUSES, type TaskStatus} from '../../../../core/tasks/types';
import {ActionSheet} from '../../../components/ActionSheet';
import {useTheme} from '../../../context/ThemeContext';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch} from '../../../redux/hooks';
import {updateTask} from '../../../redux/thunks/taskThunks';
import {BoardColumn} from './BoardColumn';
import {DraggableTaskCard, TaskCard} from './TaskCard';
import {useBoardDrag} from './useBoardDrag';

/** Leaves a part of the next column visible. */
const COLUMN_WIDTH_FRACTION = 0.72;
const NO_TASKS: Task[] = [];
const STATUS_TILES = {
  todo: {icon: 'ellipse-outline', tone: 'secondary'},
  doing: {icon: 'contrast', tone: 'primary'},
  done: {icon: 'checkmark-circle', tone: 'success'},
} as const;

/** The tap alternative to a drag. It opens when it mounts. */
function MoveSheet({
  task,
  onMove,
}: {
  task: Task;
  onMove: (task: Task, status: TaskStatus) => void;
}): ReactElement {
  const {t} = useTranslation();
  const sheet = useSheet('open');
  return (
    <ActionSheet
      sheet={sheet}
      title={t('tasks.board.moveTo')}
      actions={TASK_STATUSES.map(status => ({
        ...STATUS_TILES[status],
        title: t(`tasks.statuses.${status}`),
        isSelected: status === task.status,
        onPress: () => onMove(task, status),
      }))}
    />
  );
}

export function TaskBoard({tasks}: {tasks: Task[]}): ReactElement {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const columnWidth = Math.round(useWindowDimensions().width * COLUMN_WIDTH_FRACTION);
  const columnStride = columnWidth + SPACING.gap;
  const tasksByStatus = useMemo(
    () =>
      groupBy(
        tasks.filter(task => !task.proposed),
        'status',
      ),
    [tasks],
  );
  // The last column starts off screen, so it is drawn after the others.
  const columnCount = useDeferredValue<number>(TASK_STATUSES.length, TASK_STATUSES.length - 1);
  const [menu, setMenu] = useState<{task: Task; openedAt: number} | null>(null);
  const openMenu = useCallback((task: Task) => setMenu({task, openedAt: Date.now()}), []);
  const moveTask = useCallback(
    (task: Task, status: TaskStatus) =>
      status !== task.status && dispatch(updateTask(task, {status})),
    [dispatch],
  );

  const {drag, targetStatus, handlers, boardRef, scrollRef, onLayout, onScroll} = useBoardDrag(
    columnStride,
    moveTask,
  );
  const {translation} = handlers;
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: translation.get().x},
      {translateY: translation.get().y},
      {rotate: '2deg'},
    ],
  }));
  const renderCard = useCallback(
    ({item}: {item: Task}) => (
      <DraggableTaskCard
        task={item}
        isDragged={item.id === drag?.task.id}
        handlers={handlers}
        onOpenMenu={openMenu}
      />
    ),
    [drag, handlers, openMenu],
  );

  return (
    <View ref={boardRef} onLayout={onLayout} style={styles.board}>
      <ScrollView
        ref={scrollRef}
        horizontal
        snapToInterval={columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => onScroll(event.nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.columns}>
        {TASK_STATUSES.slice(0, columnCount).map(status => (
          <BoardColumn
            key={status}
            status={status}
            tasks={tasksByStatus[status] ?? NO_TASKS}
            width={columnWidth}
            isDropTarget={status === targetStatus}
            renderCard={renderCard}
          />
        ))}
      </ScrollView>
      {drag && (
        <Animated.View
          testID="dragged-card"
          style={[
            styles.draggedCard,
            {
              left: drag.origin.x,
              top: drag.origin.y,
              width: columnWidth,
              boxShadow: `0 8px 24px ${applyOpacity(colors.fill, 0.45)}`,
            },
            dragStyle,
          ]}>
          <TaskCard task={drag.task} />
        </Animated.View>
      )}
      {menu && <MoveSheet key={menu.openedAt} task={menu.task} onMove={moveTask} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {flex: 1, overflow: 'hidden'},
  columns: {
    height: '100%',
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.gap,
    gap: SPACING.gap,
  },
  draggedCard: {position: 'absolute', borderRadius: RADII.card, pointerEvents: 'none'},
});
