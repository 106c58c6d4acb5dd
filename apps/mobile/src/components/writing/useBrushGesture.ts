/** Follows fingers on the UI thread. React hears of a stroke only when it is finished. */
import { useEffect, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GLYPH_SIZE } from '../../data/glyphs';
import { isTap, type Point } from '../../game/strokes';
import {
  findWritingBrush,
  getBrushInk,
  liftBrush,
  lowerBrush,
  moveBrush,
  type Brush,
} from '../../game/writing/brush';
import { buildOutline, type InkStroke } from '../../game/writing/outline';

interface Touch extends Point {
  id: number;
}

interface BrushGestureOptions {
  /** Side of the canvas, in points. */
  size: number;
  brushWidth: number;
  onStroke(stroke: InkStroke): void;
}

interface BrushGesture {
  gesture: PanGesture;
  liveOutline: DerivedValue<string>;
  isTouched: DerivedValue<boolean>;
  deliveredCount: number;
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

export function useBrushGesture({ size, brushWidth, onStroke }: BrushGestureOptions): BrushGesture {
  const brushes = useSharedValue<Brush[]>([]);
  // A lifted stroke stays in the live layer until React has rendered it, so that it never blinks.
  const liftedOutline = useSharedValue('');
  const [deliveredCount, setDeliveredCount] = useState(0);
  useEffect(() => liftedOutline.set(''), [deliveredCount, liftedOutline]);

  const deliverStroke = (stroke: InkStroke): void => {
    setDeliveredCount(count => count + 1);
    if (!isTap(stroke)) {
      onStroke(stroke);
    }
  };

  // Touch callbacks report each finger from touch-down; a pan's own position averages them.
  const gesture = usePanGesture({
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
      scheduleOnRN(deliverStroke, stroke);
    },
    onTouchesCancel: ({ changedTouches }) => {
      'worklet';
      brushes.set(removeBrushes(brushes.get(), changedTouches));
    },
  });

  const liveOutline = useDerivedValue(() => {
    const brush = findWritingBrush(brushes.get());
    return liftedOutline.get() + (brush ? buildOutline(getBrushInk(brush)) : '');
  });
  const isTouched = useDerivedValue(() => brushes.get().length > 0);

  return { gesture, liveOutline, isTouched, deliveredCount };
}
