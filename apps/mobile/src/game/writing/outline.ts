/**
 * The filled outline of a brush stroke, for live ink, saved ink and the model alike.
 * Worklets are not hoisted, so each function comes after the ones that it calls.
 */
import type { InkPoint, Point } from '../strokes';

export type InkStroke = readonly InkPoint[];

/** A turn of more than about 45 degrees is a corner, and gets a round joint. */
const CORNER_COSINE = 0.7;
/** In box units. Keeps a long straight segment from bowing towards the curve beside it. */
const MAX_HANDLE_LENGTH = 6;
/** Handle length, as a share of the diameter, of the cubic curve that draws a semicircle. */
const CAP_HANDLE_RATIO = 2 / 3;

export function measureSegment(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** The distance along `stroke` of each of its points. */
export function listDistances(stroke: readonly Point[]): number[] {
  'worklet';
  const distances = [0];
  for (let index = 1; index < stroke.length; index++) {
    distances.push(distances[index - 1] + measureSegment(stroke[index - 1], stroke[index]));
  }
  return distances;
}

/** A unit vector. Points right when `from` and `to` coincide. */
export function getDirection(from: Point, to: Point): Point {
  'worklet';
  const length = measureSegment(from, to);
  return length === 0
    ? { x: 1, y: 0 }
    : { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function movePoint(point: Point, direction: Point, distance: number): Point {
  'worklet';
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** `vector` turned a quarter anticlockwise, as seen on screen. */
export function getNormal(vector: Point): Point {
  'worklet';
  return { x: vector.y, y: -vector.x };
}

export function formatPoint(point: Point): string {
  'worklet';
  return `${Math.round(point.x * 100) / 100} ${Math.round(point.y * 100) / 100}`;
}

function listTangents(points: readonly Point[]): Point[] {
  'worklet';
  return points.map((point, index) =>
    getDirection(points[index - 1] ?? point, points[index + 1] ?? point),
  );
}

/** A smooth curve through `edge`, then a round cap from its last point to `capEnd`. */
function buildSide(edge: readonly Point[], capEnd: Point): string {
  'worklet';
  const tangents = listTangents(edge);
  const formatCurve = (first: Point, second: Point, end: Point): string =>
    `C${formatPoint(first)} ${formatPoint(second)} ${formatPoint(end)}`;
  let path = '';
  for (let index = 1; index < edge.length; index++) {
    const from = edge[index - 1];
    const to = edge[index];
    const handleLength = Math.min(measureSegment(from, to) / 3, MAX_HANDLE_LENGTH);
    path += formatCurve(
      movePoint(from, tangents[index - 1], handleLength),
      movePoint(to, tangents[index], -handleLength),
      to,
    );
  }
  const capStart = edge[edge.length - 1];
  const outward = getNormal({ x: capEnd.x - capStart.x, y: capEnd.y - capStart.y });
  const cap = formatCurve(
    movePoint(capStart, outward, CAP_HANDLE_RATIO),
    movePoint(capEnd, outward, CAP_HANDLE_RATIO),
    capEnd,
  );
  return path + cap;
}

function buildContour(points: InkStroke): string {
  'worklet';
  const normals = listTangents(points).map(getNormal);
  const left = points.map((point, index) => movePoint(point, normals[index], point.width / 2));
  const right = points.map((point, index) => movePoint(point, normals[index], -point.width / 2));
  right.reverse();
  return `M${formatPoint(left[0])}${buildSide(left, right[0])}${buildSide(right, left[0])}Z`;
}

/** SVG path data. Every contour runs clockwise, so outlines can be joined into one filled path. */
export function buildOutline(stroke: InkStroke): string {
  'worklet';
  if (stroke.length === 0) {
    return '';
  }
  let path = '';
  let startIndex = 0;
  for (let index = 1; index < stroke.length - 1; index++) {
    const before = getDirection(stroke[index - 1], stroke[index]);
    const after = getDirection(stroke[index], stroke[index + 1]);
    if (before.x * after.x + before.y * after.y < CORNER_COSINE) {
      path += buildContour(stroke.slice(startIndex, index + 1));
      startIndex = index;
    }
  }
  return path + buildContour(stroke.slice(startIndex));
}

/** The first `fraction` (0 to 1) of the length of `stroke`. */
export function sliceStroke(stroke: InkStroke, fraction: number): InkStroke {
  'worklet';
  if (fraction <= 0) {
    return [];
  }
  const distances = listDistances(stroke);
  const length = distances[distances.length - 1] * fraction;
  const endIndex = distances.findIndex(distance => distance > length);
  if (endIndex === -1) {
    return stroke;
  }
  const from = stroke[endIndex - 1];
  const to = stroke[endIndex];
  const remainder = length - distances[endIndex - 1];
  const { x, y } = movePoint(from, getDirection(from, to), remainder);
  const width = from.width + ((to.width - from.width) * remainder) / measureSegment(from, to);
  return stroke.slice(0, endIndex).concat({ x, y, width });
}
