import {useNavigation} from '@react-navigation/native';
import noop from 'lodash/noop';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {SIZES, SPACING} from '../../../../core/design/tokens';
import type {Task} from '../../../../core/tasks/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ContactAvatar} from '../../../components/ContactAvatar';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {PriorityBadge} from '../../../components/PriorityBadge';
import {Touchable} from '../../../components/Touchable';
import {useTaskLabels} from '../../../hooks/useTaskLabels';
import type {DragHandlers} from './useBoardDrag';

const DRAG_DELAY_MS = 250;

export function TaskCard({task}: {task: Task}): ReactElement {
  const {contact, contactLabel, deadlineLabel, isOverdue} = useTaskLabels(task);
  return (
    <Card style={styles.card}>
      <Row>
        <PriorityBadge priority={task.priority} />
      </Row>
      <AppText
        variant="strong"
        color={task.status === 'done' ? 'secondary' : 'text'}
        numberOfLines={3}>
        {task.title}
      </AppText>
      {Boolean(contactLabel ?? deadlineLabel) && (
        <Row gap={SPACING.small}>
          {contact && <ContactAvatar contact={contact} size={24} />}
          <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.contact}>
            {contactLabel}
          </AppText>
          <AppText variant="caption" color={isOverdue ? 'error' : 'secondary'}>
            {deadlineLabel}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

interface DraggableTaskCardProps {
  task: Task;
  isDragged: boolean;
  handlers: DragHandlers;
  onOpenMenu: (task: Task) => void;
}

export const DraggableTaskCard = memo(
  ({task, isDragged, handlers, onOpenMenu}: DraggableTaskCardProps): ReactElement => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {translation, onStart, onMove, onEnd} = handlers;
    const panGesture = usePanGesture({
      activateAfterLongPress: DRAG_DELAY_MS,
      onActivate: event => {
        'worklet';
        translation.set({x: 0, y: 0});
        scheduleOnRN(onMove, event.absoluteX);
        scheduleOnRN(onStart, task, {x: event.absoluteX - event.x, y: event.absoluteY - event.y});
      },
      onUpdate: event => {
        'worklet';
        translation.set({x: event.translationX, y: event.translationY});
        scheduleOnRN(onMove, event.absoluteX);
      },
      onDeactivate: event => {
        'worklet';
        scheduleOnRN(onEnd, task, event.absoluteX, event.canceled);
      },
    });

    // With `onLongPress` set, the release that ends a drag is not also a press.
    return (
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} style={[styles.container, isDragged && styles.dragged]}>
          <Touchable
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={noop}
            onPress={() => navigation.navigate('TaskEdit', {taskId: task.id})}>
            <TaskCard task={task} />
          </Touchable>
          <Touchable
            aria-label={t('tasks.board.move', {title: task.title})}
            onPress={() => onOpenMenu(task)}
            style={styles.menuButton}>
            <Icon name="ellipsis-horizontal" size={18} color="secondary" />
          </Touchable>
        </View>
      </GestureDetector>
    );
  },
);

const styles = StyleSheet.create({
  card: {gap: SPACING.small, paddingVertical: 14},
  contact: {flex: 1},
  container: {paddingBottom: 10},
  dragged: {opacity: 0.35},
  menuButton: {
    position: 'absolute',
    top: SPACING.tiny,
    right: SPACING.tiny,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
