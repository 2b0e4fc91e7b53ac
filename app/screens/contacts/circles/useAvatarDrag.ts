import type {View} from 'react-native';
import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {
  type AnimatedRef,
  measure,
  type SharedValue,
  useAnimatedRef,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Circle} from '../../../../core/contacts/types';
import {useDevice} from '../../../context/RuntimeContext';
import {findCircleAt, type Point} from './circleLayout';

/** What an avatar needs to find the ring under it. */
export interface DropTarget {
  boardRef: AnimatedRef<View>;
  /** In points. */
  ringWidth: number;
  hoveredCircle: SharedValue<Circle | null>;
}

interface AvatarDrag {
  gesture: PanGesture;
  avatarRef: AnimatedRef<View>;
  /** The finger's offset in points, or null while the avatar is not touched. */
  translation: SharedValue<Point | null>;
  /** Whether the latest touch became a drag, so that its release is no tap. */
  hasMoved: SharedValue<boolean>;
}

/** Tracks the drag on the UI thread. Only haptics and `onDrop` run on the JavaScript thread. */
export function useAvatarDrag(
  {boardRef, ringWidth, hoveredCircle}: DropTarget,
  onDrop: (circle: Circle) => void,
): AvatarDrag {
  const device = useDevice();
  const avatarRef = useAnimatedRef<View>();
  const translation = useSharedValue<Point | null>(null);
  const hasMoved = useSharedValue(false);
  // The avatar's centre at the start of the touch, relative to the board's centre.
  const origin = useSharedValue<Point>({x: Infinity, y: Infinity});
  // The gesture's own translation leaves out the distance that activated it.
  const touchStart = useSharedValue<Point>({x: 0, y: 0});

  const playHoverHaptic = (): void => device.playHaptic('selection');

  const finishDrag = (circle: Circle | null): void => {
    if (circle !== null) {
      onDrop(circle);
    }
    translation.set(null);
  };

  const gesture = usePanGesture({
    minDistance: 4,
    onBegin({absoluteX, absoluteY}) {
      'worklet';
      const avatar = measure(avatarRef);
      const board = measure(boardRef);
      hasMoved.set(false);
      touchStart.set({x: absoluteX, y: absoluteY});
      translation.set({x: 0, y: 0});
      if (avatar && board) {
        origin.set({
          x: avatar.pageX + avatar.width / 2 - (board.pageX + board.width / 2),
          y: avatar.pageY + avatar.height / 2 - (board.pageY + board.height / 2),
        });
      }
    },
    onUpdate({absoluteX, absoluteY}) {
      'worklet';
      const offset = {x: absoluteX - touchStart.get().x, y: absoluteY - touchStart.get().y};
      hasMoved.set(true);
      translation.set(offset);
      const circle = findCircleAt({
        x: (origin.get().x + offset.x) / ringWidth,
        y: (origin.get().y + offset.y) / ringWidth,
      });
      if (circle !== hoveredCircle.get()) {
        hoveredCircle.set(circle);
        scheduleOnRN(playHoverHaptic);
      }
    },
    onFinalize({canceled}) {
      'worklet';
      scheduleOnRN(finishDrag, canceled ? null : hoveredCircle.get());
      hoveredCircle.set(null);
    },
  });
  return {gesture, avatarRef, translation, hasMoved};
}
