/**
 * The drawing primitives. An outline is a quadratic spline, written as "x,y x,y! …": the curve
 * passes through a point marked "!" and is only pulled towards the others.
 */

export interface Point {
  x: number;
  y: number;
  isOnCurve: boolean;
}

export interface Shape {
  color: string;
  points: Point[];
  /** Set for an open line with round caps; absent for a closed, filled outline. */
  strokeWidth?: number;
}

type PointTransform = (x: number, y: number) => [x: number, y: number];

const OCTAGON_HALF_SIDE = Math.tan(Math.PI / 8);
const UNIT_CIRCLE_CONTROLS = [
  [1, OCTAGON_HALF_SIDE],
  [OCTAGON_HALF_SIDE, 1],
  [-OCTAGON_HALF_SIDE, 1],
  [-1, OCTAGON_HALF_SIDE],
  [-1, -OCTAGON_HALF_SIDE],
  [-OCTAGON_HALF_SIDE, -1],
  [OCTAGON_HALF_SIDE, -1],
  [1, -OCTAGON_HALF_SIDE],
];

function parsePoints(outline: string): Point[] {
  return outline.split(' ').map(token => {
    const [x, y] = token.split(',');
    return { x: parseFloat(x), y: parseFloat(y), isOnCurve: token.endsWith('!') };
  });
}

export function fillPath(color: string, outline: string): Shape {
  return { color, points: parsePoints(outline) };
}

/** Fills `rightHalf`, written from top to bottom, joined to its reflection across x = 0. */
export function fillSymmetric(color: string, rightHalf: string): Shape {
  const points = parsePoints(rightHalf);
  const leftHalf = points.map(point => ({ ...point, x: -point.x })).reverse();
  return { color, points: [...points, ...leftHalf] };
}

export function fillEllipse(
  color: string,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number = radiusX,
): Shape {
  const points = UNIT_CIRCLE_CONTROLS.map(([unitX, unitY]) => ({
    x: x + unitX * radiusX,
    y: y + unitY * radiusY,
    isOnCurve: false,
  }));
  return { color, points };
}

export function fillRect(
  color: string,
  x: number,
  y: number,
  width: number,
  height: number,
): Shape {
  return fillPath(
    color,
    `${x},${y}! ${x + width},${y}! ${x + width},${y + height}! ${x},${y + height}!`,
  );
}

export function strokePath(color: string, strokeWidth: number, outline: string): Shape {
  return { color, strokeWidth, points: parsePoints(outline) };
}

export function transformShapes(shapes: Shape[], transform: PointTransform): Shape[] {
  return shapes.map(({ color, strokeWidth, points }) => ({
    color,
    strokeWidth,
    points: points.map(point => {
      const position = transform(point.x, point.y);
      return { x: position[0], y: position[1], isOnCurve: point.isOnCurve };
    }),
  }));
}

export function translateShapes(shapes: Shape[], offsetX: number, offsetY: number): Shape[] {
  return transformShapes(shapes, (x, y) => [x + offsetX, y + offsetY]);
}

/** Positive `degrees` turn clockwise on screen. */
export function rotateShapes(
  shapes: Shape[],
  degrees: number,
  pivotX: number,
  pivotY: number,
): Shape[] {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return transformShapes(shapes, (x, y) => [
    pivotX + (x - pivotX) * cosine - (y - pivotY) * sine,
    pivotY + (x - pivotX) * sine + (y - pivotY) * cosine,
  ]);
}

export function mirrorShapes(shapes: Shape[]): Shape[] {
  return transformShapes(shapes, (x, y) => [-x, y]);
}

/** Returns `shapes` and their reflections across x = 0. */
export function drawPair(...shapes: Shape[]): Shape[] {
  return [...shapes, ...mirrorShapes(shapes)];
}

export function drawBlossom(color: string, x: number, y: number, radius: number): Shape[] {
  const petal = fillEllipse(color, x, y - radius * 0.6, radius * 0.36, radius * 0.42);
  return [0, 72, 144, 216, 288].flatMap(degrees => rotateShapes([petal], degrees, x, y));
}
