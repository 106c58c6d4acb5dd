/** The merging of shapes into SVG paths. */
import { mergeShapes } from '../../src/components/people/drawing/paths';
import { fillRect, type Shape } from '../../src/components/people/drawing/shapes';

const VIEWPORT = { left: 0, top: 0, right: 100, bottom: 100 };

function drawSquare(color: string, x: number) {
  return fillRect(color, x, 0, 10, 10);
}

function listFills(shapes: Shape[]) {
  return mergeShapes(shapes, VIEWPORT).map(path => path.fill);
}

test('shapes of one colour merge across a shape that does not overlap them', () => {
  expect(listFills([drawSquare('red', 0), drawSquare('blue', 20), drawSquare('red', 40)])).toEqual([
    'red',
    'blue',
  ]);
});

test('a shape stays above an overlapping shape of another colour', () => {
  expect(listFills([drawSquare('red', 0), drawSquare('blue', 5), drawSquare('red', 10)])).toEqual([
    'red',
    'blue',
    'red',
  ]);
});

test('a shape outside the viewport is omitted', () => {
  expect(listFills([drawSquare('red', 0), drawSquare('blue', 200)])).toEqual(['red']);
});

test('outlines of opposite winding produce the same path', () => {
  const square = drawSquare('red', 0);
  const reversedSquare = { ...square, points: [...square.points].reverse() };
  expect(mergeShapes([reversedSquare], VIEWPORT)).toEqual(mergeShapes([square], VIEWPORT));
});
