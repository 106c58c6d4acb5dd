/**
 * Turns a moving finger into ink: thick when slow, thin when fast, tapered after a flick.
 * Distances are in box units and speeds in box units a millisecond. Runs in worklets.
 */
import type { InkPoint, Point } from '../strokes';
import { listDistances, measureSegment, type InkStroke } from './outline';

const MIN_POINT_SPACING = 2;
/** Points closer than this come from a slow finger, whose jitter is smoothed away. */
const MAX_SMOOTHED_SPACING = 5;
/** Bounds the cost of a frame during an endless scribble. */
const MAX_POINT_COUNT = 400;

const ENTRY_WIDTH_RATIO = 1.15;
const SLOW_WIDTH_RATIO = 1.25;
const FAST_WIDTH_RATIO = 0.62;
const FAST_SPEED = 0.42;
/** The distance over which width and speed settle on a new value. */
const WIDTH_RESPONSE_DISTANCE = 12;
const SPEED_RESPONSE_DISTANCE = 3;

const MIN_FLICK_SPEED = 0.1;
const FULL_FLICK_SPEED = 0.26;
/** A finger that rests this long before it lifts has stopped, however fast it arrived. */
const STOP_DURATION_MS = 90;
const MAX_TAPER_LENGTH = 28;
const MAX_TAPER_SHARE = 0.6;
const TIP_WIDTH_RATIO = 0.12;

export interface Brush {
  pointerId: number;
  baseWidth: number;
  points: InkStroke;
  /** Where the finger is, which may be just ahead of the last point. */
  position: Point;
  length: number;
  speed: number;
  /** Distance since the finger was last slow. A hook tapers from its corner only. */
  flickLength: number;
  /** When the last point was added, in milliseconds. */
  movedAt: number;
}

/** Where `value` lies between `min` and `max`, from 0 to 1. */
function normalizeValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(1, Math.max(0, (value - min) / (max - min)));
}

function approachValue(value: number, target: number, responseCount: number): number {
  'worklet';
  return target + (value - target) * Math.exp(-responseCount);
}

function appendSmoothed(points: InkStroke, next: InkPoint): InkStroke {
  'worklet';
  const last = points[points.length - 1];
  const previous = points[points.length - 2];
  if (!previous || measureSegment(last, next) > MAX_SMOOTHED_SPACING) {
    return points.concat(next);
  }
  const x = (previous.x + 2 * last.x + next.x) / 4;
  const y = (previous.y + 2 * last.y + next.y) / 4;
  return points.slice(0, -1).concat({ x, y, width: last.width }, next);
}

/** Narrows the last `taperLength` of `stroke`. At `strength` 1 it ends in a fine tip. */
export function taperStroke(stroke: InkStroke, taperLength: number, strength: number): InkStroke {
  'worklet';
  const distances = listDistances(stroke);
  const length = distances[distances.length - 1];
  const taperStart = length - Math.min(taperLength, length * MAX_TAPER_SHARE);
  return stroke.map((point, index) => {
    const progress =
      taperStart === length ? 0 : normalizeValue(distances[index], taperStart, length);
    const ratio = 1 - strength * (1 - TIP_WIDTH_RATIO) * progress * Math.sqrt(progress);
    return { x: point.x, y: point.y, width: point.width * ratio };
  });
}

export function lowerBrush(
  pointerId: number,
  position: Point,
  baseWidth: number,
  now: number,
): Brush {
  'worklet';
  const points = [{ x: position.x, y: position.y, width: baseWidth * ENTRY_WIDTH_RATIO }];
  return {
    pointerId,
    baseWidth,
    points,
    position,
    length: 0,
    speed: 0,
    flickLength: 0,
    movedAt: now,
  };
}

export function moveBrush(brush: Brush, position: Point, now: number): Brush {
  'worklet';
  const last = brush.points[brush.points.length - 1];
  const distance = measureSegment(last, position);
  if (brush.points.length >= MAX_POINT_COUNT) {
    return brush;
  }
  if (distance < MIN_POINT_SPACING) {
    return { ...brush, position };
  }
  const latestSpeed = distance / Math.max(1, now - brush.movedAt);
  const speed = approachValue(brush.speed, latestSpeed, distance / SPEED_RESPONSE_DISTANCE);
  const widthRatio =
    SLOW_WIDTH_RATIO + (FAST_WIDTH_RATIO - SLOW_WIDTH_RATIO) * normalizeValue(speed, 0, FAST_SPEED);
  const targetWidth = brush.baseWidth * widthRatio;
  const width = approachValue(last.width, targetWidth, distance / WIDTH_RESPONSE_DISTANCE);
  const points = appendSmoothed(brush.points, { x: position.x, y: position.y, width });
  const length = brush.length + distance;
  const flickLength = distance + (latestSpeed < MIN_FLICK_SPEED ? 0 : brush.flickLength);
  return { ...brush, points, position, length, speed, flickLength, movedAt: now };
}

/** The ink so far. It starts exactly at touch-down and ends exactly under the finger. */
export function getBrushInk(brush: Brush): InkStroke {
  'worklet';
  const { points, position } = brush;
  const tip = { x: position.x, y: position.y, width: points[points.length - 1].width };
  return points.slice(0, Math.max(1, points.length - 1)).concat(tip);
}

export function liftBrush(brush: Brush, now: number): InkStroke {
  'worklet';
  const speed = now - brush.movedAt < STOP_DURATION_MS ? brush.speed : 0;
  const strength = normalizeValue(speed, MIN_FLICK_SPEED, FULL_FLICK_SPEED);
  return taperStroke(getBrushInk(brush), Math.min(brush.flickLength, MAX_TAPER_LENGTH), strength);
}

/** Of several fingers on the canvas, the one that has moved furthest writes. The others rest. */
export function findWritingBrush(brushes: readonly Brush[]): Brush | undefined {
  'worklet';
  return brushes.find(brush => brushes.every(other => other.length <= brush.length));
}
