/** Finds the scale and shift that lay writing from memory over the model. */
import {
  ORIGIN,
  clampValue,
  getCentroid,
  getDistance,
  getLastPoint,
  getVector,
  interpolatePoint,
} from './geometry';
import { END_TOLERANCE } from './mark';
import type { Shape } from './shape';
import type { Point, Transform } from './types';

const MIN_SCALE = 0.5;
const MAX_SCALE = 6;
/** How far the scale of one axis may differ from the overall scale, as a factor. */
const MAX_STRETCH = 1.25;
/** Share of the total variance added to each axis, so that the height of 一 is not stretched. */
const VARIANCE_PRIOR = 0.05;
/** Upper bound on `findEndShift`, in box units. */
const MAX_END_SHIFT = 5;
const END_SHIFT_STEP = 0.25;
const END_SHIFT_STEP_COUNT = 40;

function getMoments(shapes: readonly Shape[]): { mean: Point; variance: Point } {
  const mean = getCentroid(shapes.map(shape => shape.center));
  const sum = { x: Number.EPSILON, y: Number.EPSILON };
  for (const shape of shapes) {
    for (const { x, y } of shape.samples) {
      sum.x += (x - mean.x) * (x - mean.x);
      sum.y += (y - mean.y) * (y - mean.y);
    }
  }
  const prior = VARIANCE_PRIOR * (sum.x + sum.y);
  const count = shapes.length * shapes[0].samples.length;
  return { mean, variance: { x: (sum.x + prior) / count, y: (sum.y + prior) / count } };
}

/** Matches the mean and variance of the ink, which no fault of order or direction changes. */
export function fitTransform(shapes: readonly Shape[], models: readonly Shape[]): Transform {
  const from = getMoments(shapes);
  const to = getMoments(models);
  const varianceRatio = (to.variance.x + to.variance.y) / (from.variance.x + from.variance.y);
  const scale = clampValue(Math.sqrt(varianceRatio), MIN_SCALE, MAX_SCALE);
  const getAxisScale = (axis: 'x' | 'y'): number =>
    clampValue(
      Math.sqrt(to.variance[axis] / from.variance[axis]),
      scale / MAX_STRETCH,
      scale * MAX_STRETCH,
    );
  const scaleX = getAxisScale('x');
  const scaleY = getAxisScale('y');
  return {
    scaleX,
    scaleY,
    offsetX: to.mean.x - from.mean.x * scaleX,
    offsetY: to.mean.y - from.mean.y * scaleY,
  };
}

/**
 * Returns a small shift of `shapes` that brings every end within the tolerance, found by stepping
 * towards the worst end. Without one the shift is zero, so that only misplaced strokes fail.
 */
export function findEndShift(shapes: readonly Shape[], models: readonly Shape[]): Point {
  const residuals = shapes.flatMap(({ outline }, index) => [
    getVector(outline[0], models[index].outline[0]),
    getVector(getLastPoint(outline), getLastPoint(models[index].outline)),
  ]);
  let shift = ORIGIN;
  for (let step = 0; step < END_SHIFT_STEP_COUNT; step++) {
    const distances = residuals.map(residual => getDistance(residual, shift));
    const maxDistance = Math.max(...distances);
    if (maxDistance < END_TOLERANCE) {
      return getDistance(shift, ORIGIN) <= MAX_END_SHIFT ? shift : ORIGIN;
    }
    const worstResidual = residuals[distances.indexOf(maxDistance)];
    shift = interpolatePoint(shift, worstResidual, END_SHIFT_STEP / maxDistance);
  }
  return ORIGIN;
}
