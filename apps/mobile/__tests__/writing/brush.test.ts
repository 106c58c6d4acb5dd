import fc from 'fast-check';
import { resampleStroke } from '../../src/game/strokes';
import { getLastPoint } from '../../src/game/strokes/geometry';
import { findWritingBrush, liftBrush, lowerBrush, moveBrush } from '../../src/game/writing/brush';
import { BRUSH_WIDTH, paintStroke } from './fixtures';

const START = { x: 10, y: 50 };
const LINE = resampleStroke([START, { x: 100, y: 50 }], 31);
const coordinate = fc.double({ min: -20, max: 130, noNaN: true });
const strokeArbitrary = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });

test('ink starts at touch-down and ends where the finger lifts', () => {
  fc.assert(
    fc.property(strokeArbitrary, stroke => {
      const ink = paintStroke(stroke);
      expect([ink[0], getLastPoint(ink)]).toMatchObject([stroke[0], getLastPoint(stroke)]);
    }),
    { seed: 1 },
  );
});

test('widths stay in range when all events have the same timestamp', () => {
  fc.assert(
    fc.property(strokeArbitrary, stroke =>
      paintStroke(stroke, { speed: Infinity, restMs: 0 }).every(
        ({ width }) => width > 0 && width < 1.5 * BRUSH_WIDTH,
      ),
    ),
    { seed: 1 },
  );
});

test('slow ink is thicker than fast ink', () => {
  const [slow, fast] = [0.03, 0.5].map(speed => paintStroke(LINE, { speed })[15].width);
  expect(slow).toBeGreaterThan(1.5 * fast);
});

test('a flick ends in a fine tip', () => {
  const ink = paintStroke(LINE, { speed: 0.5, restMs: 0 });
  expect(ink[ink.length - 1].width).toBeLessThan(0.15 * BRUSH_WIDTH);
});

test('a fast stroke that rests before it lifts does not taper', () => {
  const ink = paintStroke(LINE, { speed: 0.5, restMs: 200 });
  expect(ink[ink.length - 1].width).toBeGreaterThan(0.5 * BRUSH_WIDTH);
});

test('a hook tapers only after its corner', () => {
  const stem = LINE.reduce(
    (brush, point, index) => moveBrush(brush, point, index * 50),
    lowerBrush(0, START, BRUSH_WIDTH, 0),
  );
  const liftedAt = stem.movedAt + 20;
  const ink = liftBrush(moveBrush(stem, { x: 95, y: 57 }, liftedAt), liftedAt);
  const [corner, tip] = ink.slice(-2);
  expect(corner.width).toBeGreaterThan(BRUSH_WIDTH);
  expect(tip.width).toBeLessThan(0.2 * BRUSH_WIDTH);
});

test('the jitter of a slow finger is smoothed', () => {
  const jittery = LINE.map(({ x, y }, index) => ({ x, y: y + (index % 2 ? 0.5 : -0.5) }));
  const offsets = paintStroke(jittery).map(({ y }) => Math.abs(y - START.y));
  expect(Math.max(...offsets.slice(1, -1))).toBeLessThan(0.2);
});

test('an endless scribble stops adding points', () => {
  const createScribble = (lineCount: number) => Array(lineCount).fill(LINE).flat();
  expect(paintStroke(createScribble(100))).toHaveLength(paintStroke(createScribble(50)).length);
});

test('the finger that moves writes, even if a resting one came first and wobbles', () => {
  const resting = moveBrush(lowerBrush(0, START, BRUSH_WIDTH, 0), LINE[1], 100);
  const writing = moveBrush(lowerBrush(1, START, BRUSH_WIDTH, 50), LINE[5], 100);
  expect(findWritingBrush([resting, writing])).toBe(writing);
});
