/** Pans a viewport over larger content, with momentum, on the UI thread. Lengths are points. */
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { ScenePoint } from '../../data/sceneTypes';
import type { Size } from '../../hooks/useLayoutSize';

const PAN_DURATION_MS = 500;
const MIN_DRAG_DISTANCE = 8;
const DRAG_RELEASE_WINDOW_MS = 80;

export interface Camera {
  gesture: PanGesture;
  /** The position of the viewport's top left corner in the content. */
  left: SharedValue<number>;
  top: SharedValue<number>;
  /** The first value of `left`. A shared value must not be read during a render. */
  initialLeft: number;
  centerOnPoint(point: ScenePoint): void;
  /** Like `centerOnPoint`, but only when `point` is outside the viewport. */
  revealPoint(point: ScenePoint): void;
  /** Content moves with the pointer, so a drag ends on the button where it began. */
  isDragRelease(): boolean;
}

export function useCamera(viewport: Size, content: Size, initialCenter: ScenePoint): Camera {
  const maxLeft = Math.max(0, content.width - viewport.width);
  const maxTop = Math.max(0, content.height - viewport.height);
  const getLeft = (center: ScenePoint): number => clamp(center.x - viewport.width / 2, 0, maxLeft);
  const getTop = (center: ScenePoint): number => clamp(center.y - viewport.height / 2, 0, maxTop);
  const initialLeft = getLeft(initialCenter);
  const left = useSharedValue(initialLeft);
  const top = useSharedValue(getTop(initialCenter));
  const dragEndTime = useSharedValue(0);

  const gesture = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    onBegin: () => {
      'worklet';
      cancelAnimation(left);
      cancelAnimation(top);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      left.set(clamp(left.get() - changeX, 0, maxLeft));
      top.set(clamp(top.get() - changeY, 0, maxTop));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      dragEndTime.set(Date.now());
      left.set(withDecay({ velocity: -velocityX, clamp: [0, maxLeft] }));
      top.set(withDecay({ velocity: -velocityY, clamp: [0, maxTop] }));
    },
  });

  function centerOnPoint(point: ScenePoint): void {
    left.set(withTiming(getLeft(point), { duration: PAN_DURATION_MS }));
    top.set(withTiming(getTop(point), { duration: PAN_DURATION_MS }));
  }

  function revealPoint(point: ScenePoint): void {
    const [x, y] = [point.x - left.get(), point.y - top.get()];
    if (x < 0 || x > viewport.width || y < 0 || y > viewport.height) {
      centerOnPoint(point);
    }
  }

  function isDragRelease(): boolean {
    return Math.abs(Date.now() - dragEndTime.get()) < DRAG_RELEASE_WINDOW_MS;
  }

  return { gesture, left, top, initialLeft, centerOnPoint, revealPoint, isDragRelease };
}
