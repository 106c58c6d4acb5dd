/** Measurements of points and polylines. */
import { clampValue } from '../../lib/math';
import type { Point, Stroke } from './types';

export const ORIGIN: Point = { x: 0, y: 0 };

export function getLastPoint(stroke: Stroke): Point {
  return stroke[stroke.length - 1];
}

export function getVector(from: Point, to: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

export function getSquaredDistance(a: Point, b: Point): number {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return dx * dx + dy * dy;
}

export function getDistance(a: Point, b: Point): number {
  return Math.sqrt(getSquaredDistance(a, b));
}

/** Clockwise angle from vector `a` to vector `b`, from -180 to 180 degrees. */
export function getSignedAngle(a: Point, b: Point): number {
  return (Math.atan2(a.x * b.y - a.y * b.x, a.x * b.x + a.y * b.y) * 180) / Math.PI;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getDistanceToSegment(point: Point, from: Point, to: Point): number {
  const projection = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const fraction = clampValue(projection / (getSquaredDistance(from, to) || 1), 0, 1);
  return getDistance(point, interpolatePoint(from, to, fraction));
}

export function getDistanceToStroke(point: Point, stroke: Stroke): number {
  let distance = getDistance(point, stroke[0]);
  for (let index = 1; index < stroke.length; index++) {
    distance = Math.min(distance, getDistanceToSegment(point, stroke[index - 1], stroke[index]));
  }
  return distance;
}

/** Greatest distance of `stroke` from its chord, the straight line between its ends. */
export function getBulge(stroke: Stroke): number {
  const end = getLastPoint(stroke);
  return Math.max(...stroke.map(point => getDistanceToSegment(point, stroke[0], end)));
}

export function getCentroid(points: Stroke): Point {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point.x;
    y += point.y;
  }
  return { x: x / points.length, y: y / points.length };
}

export function getStrokeLength(stroke: Stroke): number {
  let length = 0;
  for (let index = 1; index < stroke.length; index++) {
    length += getDistance(stroke[index - 1], stroke[index]);
  }
  return length;
}

/** The longer side of the bounding box of `strokes`. */
export function getExtent(strokes: readonly Stroke[]): number {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const stroke of strokes) {
    for (const { x, y } of stroke) {
      min.x = Math.min(min.x, x);
      min.y = Math.min(min.y, y);
      max.x = Math.max(max.x, x);
      max.y = Math.max(max.y, y);
    }
  }
  return Math.max(0, max.x - min.x, max.y - min.y);
}
