/** Changes which points describe a stroke, so that no rule depends on the pen's sampling rate. */
import {
  getCentroid,
  getDistance,
  getDistanceToSegment,
  getLastPoint,
  getStrokeLength,
  interpolatePoint,
} from './geometry';
import type { Point, Stroke } from './types';

const SMOOTHING_PAIR_COUNT = 2;
const SMOOTHING_RADIUS_FACTOR = 3;

/** Returns `pointCount` (at least 2) points evenly spaced along `stroke`, ends included. */
export function resampleStroke(stroke: Stroke, pointCount: number): Point[] {
  const spacing = getStrokeLength(stroke) / (pointCount - 1);
  const points = [stroke[0]];
  let segmentOffset = 0;
  for (let index = 1; index < stroke.length; index++) {
    const segmentLength = getDistance(stroke[index - 1], stroke[index]);
    const segmentEnd = segmentOffset + segmentLength;
    while (points.length < pointCount - 1 && points.length * spacing < segmentEnd) {
      const fraction = (points.length * spacing - segmentOffset) / segmentLength;
      points.push(interpolatePoint(stroke[index - 1], stroke[index], fraction));
    }
    segmentOffset = segmentEnd;
  }
  while (points.length < pointCount) {
    points.push(getLastPoint(stroke));
  }
  return points;
}

/** Averages each point with the pairs of neighbours that are both within `radius` of it. */
function smoothStroke(stroke: Stroke, radius: number): Point[] {
  return stroke.map((point, index) => {
    let reach = 0;
    while (
      reach < Math.min(SMOOTHING_PAIR_COUNT, index, stroke.length - 1 - index) &&
      getDistance(point, stroke[index - reach - 1]) <= radius &&
      getDistance(point, stroke[index + reach + 1]) <= radius
    ) {
      reach++;
    }
    return getCentroid(stroke.slice(index - reach, index + reach + 1));
  });
}

/** Removes sensor jitter: each run of points within `radius` of its mean becomes that mean. */
export function denoiseStroke(stroke: Stroke, radius: number): Point[] {
  const points = [stroke[0]];
  let mean = stroke[0];
  let runLength = 0;
  for (const point of smoothStroke(stroke, radius * SMOOTHING_RADIUS_FACTOR)) {
    if (getDistance(point, mean) > radius) {
      points.push(mean);
      runLength = 0;
    }
    runLength++;
    mean = interpolatePoint(mean, point, 1 / runLength);
  }
  points.push(getLastPoint(stroke));
  return points;
}

/** Ramer–Douglas–Peucker: drops the points whose `getError` stays within `tolerance`. */
export function simplifyStroke<T extends Point>(
  stroke: readonly T[],
  tolerance: number,
  getError: (point: T, from: T, to: T) => number = getDistanceToSegment,
): T[] {
  const points = [stroke[0]];
  const appendRange = (firstIndex: number, lastIndex: number): void => {
    let splitIndex = -1;
    let maxError = tolerance;
    for (let index = firstIndex + 1; index < lastIndex; index++) {
      const error = getError(stroke[index], stroke[firstIndex], stroke[lastIndex]);
      if (error > maxError) {
        maxError = error;
        splitIndex = index;
      }
    }
    if (splitIndex === -1) {
      points.push(stroke[lastIndex]);
    } else {
      appendRange(firstIndex, splitIndex);
      appendRange(splitIndex, lastIndex);
    }
  };
  appendRange(0, stroke.length - 1);
  return points;
}
