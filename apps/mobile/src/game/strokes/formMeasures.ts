/** Describes how a stroke bends, wherever it is in the box. */
import {
  getBulge,
  getDistance,
  getLastPoint,
  getSignedAngle,
  getStrokeLength,
  getVector,
} from './geometry';
import { simplifyStroke } from './sampling';
import type { Shape } from './shape';
import type { Point, Stroke } from './types';

// Lengths are in box units.
const CORNER_TOLERANCE = 1.5;
/** Waves lower than this are the tremor of a hand, and add no turning. */
const TREMOR_TOLERANCE = 3;
/** A turn this close to an end is the finger landing or lifting, and adds no turning. */
const FLICK_LENGTH = 5;
const MIN_HOOK_DEGREES = 50;
const MAX_HOOK_LENGTH = 20;
const MAX_HOOK_LENGTH_RATIO = 0.4;

export interface FormMeasures {
  length: number;
  /** Sum of all turns, in degrees. */
  turning: number;
  /** The lesser of the clockwise and anticlockwise turning: 0 for an arc, high for a zig-zag. */
  counterTurning: number;
  /** Greatest distance from the chord, the straight line between the ends. */
  bulge: number;
  /** Distance of the centre from the chord, signed by the side that it is on. */
  sideOffset: number;
  /** Direction of the last straight segment. */
  exitVector: Point;
  hasHook: boolean;
  /** The bulge and the chord of the stroke without its hook. */
  bodyBulge: number;
  bodyChord: Point;
}

/** With `detectsHook` false, a final flick is measured as part of the body. */
export function measureForm({ outline, center }: Shape, detectsHook = true): FormMeasures {
  const corners = simplifyStroke(outline, CORNER_TOLERANCE);
  const length = getStrokeLength(corners);
  const maxHookLength = Math.min(MAX_HOOK_LENGTH, length * MAX_HOOK_LENGTH_RATIO);
  const body = detectsHook ? removeHook(corners, maxHookLength) : corners;
  const { clockwise, anticlockwise } = sumTurns(simplifyStroke(corners, TREMOR_TOLERANCE));
  return {
    length,
    turning: clockwise + anticlockwise,
    counterTurning: Math.min(clockwise, anticlockwise),
    bulge: getBulge(corners),
    sideOffset: getSideOffset(center, outline[0], getLastPoint(outline)),
    exitVector: getVector(corners[corners.length - 2], getLastPoint(corners)),
    hasHook: body.length < corners.length,
    bodyBulge: getBulge(body),
    bodyChord: getVector(body[0], getLastPoint(body)),
  };
}

function getSideOffset(point: Point, from: Point, to: Point): number {
  const crossProduct = (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
  return crossProduct / (getDistance(from, to) || 1);
}

function sumTurns(corners: Stroke): { clockwise: number; anticlockwise: number } {
  const sums = { clockwise: 0, anticlockwise: 0 };
  const length = getStrokeLength(corners);
  let offset = 0;
  for (let index = 1; index < corners.length - 1; index++) {
    offset += getDistance(corners[index - 1], corners[index]);
    if (Math.min(offset, length - offset) > FLICK_LENGTH) {
      const incoming = getVector(corners[index - 1], corners[index]);
      const turn = getSignedAngle(incoming, getVector(corners[index], corners[index + 1]));
      sums[turn > 0 ? 'clockwise' : 'anticlockwise'] += Math.abs(turn);
    }
  }
  return sums;
}

/** A hook is a sharp turn within `maxHookLength` of the end. */
function removeHook(corners: Stroke, maxHookLength: number): Stroke {
  let hookLength = 0;
  for (let index = corners.length - 2; index > 0; index--) {
    hookLength += getDistance(corners[index], corners[index + 1]);
    const incoming = getVector(corners[index - 1], corners[index]);
    const turn = getSignedAngle(incoming, getVector(corners[index], getLastPoint(corners)));
    if (hookLength <= maxHookLength && Math.abs(turn) >= MIN_HOOK_DEGREES) {
      return corners.slice(0, index + 1);
    }
  }
  return corners;
}
