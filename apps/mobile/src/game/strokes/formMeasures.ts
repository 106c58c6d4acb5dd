/** Describes how a stroke bends, wherever it is in the box. */
import {
  getAngle,
  getDistance,
  getDistanceToSegment,
  getLastPoint,
  getStrokeLength,
  getVector,
} from './geometry';
import { simplifyStroke } from './sampling';
import type { Stroke } from './types';

/** Bends shallower than this, in box units, are the wobble of a hand. */
const CORNER_TOLERANCE = 1.5;
const MIN_HOOK_DEGREES = 50;
const MAX_HOOK_LENGTH = 18;
const MAX_HOOK_LENGTH_RATIO = 0.4;

export interface FormMeasures {
  length: number;
  /** Sum of the unsigned turns at the stroke's corners, in degrees. */
  turning: number;
  hasHook: boolean;
  /** Greatest distance from the straight line between the ends. */
  bulge: number;
  /** `bulge` of the stroke without its hook. */
  bodyBulge: number;
  /** Distance between the ends of the stroke without its hook. */
  bodyChord: number;
}

export function measureForm(outline: Stroke): FormMeasures {
  const corners = simplifyStroke(outline, CORNER_TOLERANCE);
  const length = getStrokeLength(corners);
  const body = removeHook(corners, Math.min(MAX_HOOK_LENGTH, length * MAX_HOOK_LENGTH_RATIO));
  return {
    length,
    turning: getTurning(corners),
    hasHook: body.length < corners.length,
    bulge: getBulge(corners),
    bodyBulge: getBulge(body),
    bodyChord: getDistance(body[0], getLastPoint(body)),
  };
}

function getBulge(stroke: Stroke): number {
  const end = getLastPoint(stroke);
  return Math.max(...stroke.map(point => getDistanceToSegment(point, stroke[0], end)));
}

function getTurning(corners: Stroke): number {
  let turning = 0;
  for (let index = 1; index < corners.length - 1; index++) {
    const incoming = getVector(corners[index - 1], corners[index]);
    turning += getAngle(incoming, getVector(corners[index], corners[index + 1]));
  }
  return turning;
}

/** A hook is a sharp turn within `maxHookLength` of the end. */
function removeHook(corners: Stroke, maxHookLength: number): Stroke {
  let hookLength = 0;
  for (let index = corners.length - 2; index > 0; index--) {
    hookLength += getDistance(corners[index], corners[index + 1]);
    const incoming = getVector(corners[index - 1], corners[index]);
    const turn = getAngle(incoming, getVector(corners[index], getLastPoint(corners)));
    if (hookLength <= maxHookLength && turn >= MIN_HOOK_DEGREES) {
      return corners.slice(0, index + 1);
    }
  }
  return corners;
}
