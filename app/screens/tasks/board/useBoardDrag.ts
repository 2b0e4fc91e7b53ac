import clamp from 'lodash/clamp';
import {
  type ComponentRef,
  type RefObject,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {type ScrollView, useWindowDimensions, type View} from 'react-native';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {SPACING} from '../../../../core/design/tokens';
import {type Task, TASK_STATUSES, type TaskStatus} from '../../../../core/tasks/types';
import {useDevice} from '../../../context/RuntimeContext';

/** Holding a card this close to a side of the screen scrolls to the next column. */
const SCROLL_EDGE_WIDTH = 32;
const SCROLL_INTERVAL_MS = 600;

interface Point {
  x: number;
  y: number;
}

/** What a card's gesture reports to the board. Positions are relative to the window. */
export interface DragHandlers {
  translation: SharedValue<Point>;
  onStart: (task: Task, cardOrigin: Point) => void;
  onMove: (pointerX: number) => void;
  onEnd: (task: Task, pointerX: number, isCancelled: boolean) => void;
}

interface BoardDrag {
  /** `origin` is relative to the board. */
  drag: {task: Task; origin: Point} | null;
  targetStatus: TaskStatus | null;
  handlers: DragHandlers;
  boardRef: RefObject<ComponentRef<typeof View> | null>;
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  onLayout: () => void;
  onScroll: (scrollX: number) => void;
}

export function useBoardDrag(
  columnStride: number,
  onDrop: (task: Task, status: TaskStatus) => void,
): BoardDrag {
  const device = useDevice();
  const windowWidth = useWindowDimensions().width;
  const boardRef: BoardDrag['boardRef'] = useRef(null);
  const scrollRef: BoardDrag['scrollRef'] = useRef(null);
  const geometry = useRef({boardY: 0, scrollX: 0, pointerX: 0});
  const translation = useSharedValue({x: 0, y: 0});
  const [drag, setDrag] = useState<BoardDrag['drag']>(null);
  const [hoveredStatus, setHoveredStatus] = useState<TaskStatus | null>(null);

  const getStatusAt = useCallback(
    (pointerX: number) => {
      const columnIndex = Math.floor(
        (geometry.current.scrollX + pointerX - SPACING.screen) / columnStride,
      );
      return TASK_STATUSES[clamp(columnIndex, 0, TASK_STATUSES.length - 1)];
    },
    [columnStride],
  );

  const handlers = useMemo<DragHandlers>(
    () => ({
      translation,
      onStart(task, {x, y}) {
        device.playHaptic('impact');
        setDrag({task, origin: {x, y: y - geometry.current.boardY}});
      },
      onMove(pointerX) {
        geometry.current.pointerX = pointerX;
        setHoveredStatus(getStatusAt(pointerX));
      },
      onEnd(task, pointerX, isCancelled) {
        setDrag(null);
        if (!isCancelled) {
          onDrop(task, getStatusAt(pointerX));
        }
      },
    }),
    [device, getStatusAt, onDrop, translation],
  );

  useEffect(() => {
    if (!drag) {
      return undefined;
    }
    const timer = setInterval(() => {
      const {pointerX, scrollX} = geometry.current;
      if (pointerX < SCROLL_EDGE_WIDTH) {
        scrollRef.current?.scrollTo({x: (Math.round(scrollX / columnStride) - 1) * columnStride});
      } else if (pointerX > windowWidth - SCROLL_EDGE_WIDTH) {
        scrollRef.current?.scrollTo({x: (Math.round(scrollX / columnStride) + 1) * columnStride});
      }
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [columnStride, drag, windowWidth]);

  return {
    drag,
    targetStatus: drag && hoveredStatus !== drag.task.status ? hoveredStatus : null,
    handlers,
    boardRef,
    scrollRef,
    onLayout() {
      boardRef.current?.measureInWindow((_x, y) => {
        geometry.current.boardY = y;
      });
    },
    onScroll(scrollX) {
      geometry.current.scrollX = scrollX;
      if (drag) {
        handlers.onMove(geometry.current.pointerX);
      }
    },
  };
}
