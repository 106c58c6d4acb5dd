/** Follows fingers on the UI thread. React hears of a stroke only when it is finished. */
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GLYPH_SIZE } from '../../data/glyphs';
import type { Point } from '../../game/strokes';
import {
  findWritingBrush,
  liftBrush,
  lowerBrush,
  moveBrush,
  type Brush,
} from '../../game/writing/brush';
import { buildOutline, type InkStroke } from '../../game/writing/outline';

interface Touch extends Point {
  id: number;
}

export interface BrushGestureOptions {
  /** Side of the canvas, in points. */
  size: number;
  brushWidth: number;
  /** One for each finger that is down. */
  brushes: SharedValue<Brush[]>;
  /** Receives the outline of a finished stroke. */
  liftedOutline: SharedValue<string>;
  onStroke(stroke: InkStroke): void;
}

function convertToBoxUnits(touch: Touch, size: number): Point {
  'worklet';
  return { x: (touch.x * GLYPH_SIZE) / size, y: (touch.y * GLYPH_SIZE) / size };
}

function moveBrushes(brushes: Brush[], touches: Touch[], size: number): Brush[] {
  'worklet';
  return brushes.map(brush => {
    const touch = touches.find(({ id }) => id === brush.pointerId);
    return touch ? moveBrush(brush, convertToBoxUnits(touch, size), Date.now()) : brush;
  });
}

function removeBrushes(brushes: Brush[], touches: Touch[]): Brush[] {
  'worklet';
  return brushes.filter(brush => touches.every(({ id }) => id !== brush.pointerId));
}

export function useBrushGesture({
  size,
  brushWidth,
  brushes,
  liftedOutline,
  onStroke,
}: BrushGestureOptions): PanGesture {
  // Touch callbacks report each finger from touch-down; a pan's own position averages them.
  return usePanGesture({
    testID: 'brush',
    minDistance: 0,
    onTouchesDown: ({ changedTouches }) => {
      'worklet';
      const lowered = changedTouches.map(touch =>
        lowerBrush(touch.id, convertToBoxUnits(touch, size), brushWidth, Date.now()),
      );
      brushes.set(removeBrushes(brushes.get(), changedTouches).concat(lowered));
    },
    onTouchesMove: ({ changedTouches }) => {
      'worklet';
      brushes.set(moveBrushes(brushes.get(), changedTouches, size));
    },
    onTouchesUp: ({ changedTouches }) => {
      'worklet';
      const moved = moveBrushes(brushes.get(), changedTouches, size);
      const remaining = removeBrushes(moved, changedTouches);
      const brush = findWritingBrush(moved);
      if (!brush || brush.length === 0 || remaining.includes(brush)) {
        brushes.set(remaining);
        return;
      }
      const stroke = liftBrush(brush, Date.now());
      liftedOutline.set(buildOutline(stroke));
      // Any finger that is still down was resting, and is ignored from here on.
      brushes.set([]);
      scheduleOnRN(onStroke, stroke);
    },
    onTouchesCancel: ({ changedTouches }) => {
      'worklet';
      brushes.set(removeBrushes(brushes.get(), changedTouches));
    },
  });
}
