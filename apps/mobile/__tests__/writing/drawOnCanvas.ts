/** Writes on the canvas in a screen test. Points are in box units. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GLYPH_SIZE } from '../../src/data/glyphs';
import { getReferencePoints, type Point, type Stroke } from '../../src/game/strokes';

type TouchCallback = (event: { changedTouches: (Point & { id: number })[] }) => void;
type TouchCallbacks = Record<'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp', TouchCallback>;

/** Jest lays nothing out. At this width one point is one box unit. */
export function layOutPaper() {
  fireEvent(screen.getByTestId('paper-area'), 'layout', {
    nativeEvent: { layout: { width: GLYPH_SIZE, height: 500 } },
  });
}

/** Calls the gesture's touch callbacks, because `fireGestureHandler` sends no touch events. */
export async function drawStroke(stroke: Stroke) {
  layOutPaper();
  const callbacks = getByGestureTestId('brush').config as TouchCallbacks;
  const events = stroke.map(({ x, y }) => ({ changedTouches: [{ id: 0, x, y }] }));
  await act(async () => {
    callbacks.onTouchesDown(events[0]);
    events.forEach(event => callbacks.onTouchesMove(event));
    callbacks.onTouchesUp(events[events.length - 1]);
  });
}

export async function writeGlyph(glyph: string) {
  for (const stroke of getReferencePoints(glyph)) {
    await drawStroke(stroke);
  }
}
