/** Finds the scale and shift that lay writing from memory over the model. */
import { clampValue } from '../../lib/math';
import { getCentroid, getDistance, getLastPoint, getVector, interpolatePoint } from './geometry';
import { END_TOLERANCE } from './mark';
import type { Shape } from './shape';
import { transformPoint } from './transform';
import type { Point, Stroke, Transform } from './types';

const MIN_SCALE = 0.5;
const MAX_SCALE = 6;
/** Upper bound on the ratio of the two scales. */
const MAX_STRETCH = 1.5;
/** Share of the total variance added to each axis, so that the height of 一 is not stretched. */
const VARIANCE_PRIOR = 0.05;
/** How far `refineTransform` may move any stroke end, in box units. */
const MAX_REFINEMENT = 6;
const REFINEMENT_STEP = 0.2;
const REFINEMENT_STEP_COUNT = 60;
/** At this distance from the centre, a refinement step scales as much as it shifts. */
const REFINEMENT_RADIUS = 35;

function getMoments(pointLists: readonly Stroke[]): { mean: Point; variance: Point } {
  const mean = getCentroid(pointLists.map(getCentroid));
  const sum = { x: Number.EPSILON, y: Number.EPSILON };
  for (const points of pointLists) {
    for (const { x, y } of points) {
      sum.x += (x - mean.x) * (x - mean.x);
      sum.y += (y - mean.y) * (y - mean.y);
    }
  }
  const prior = VARIANCE_PRIOR * (sum.x + sum.y);
  const count = pointLists.length * pointLists[0].length;
  return { mean, variance: { x: (sum.x + prior) / count, y: (sum.y + prior) / count } };
}

/** Matches the points' mean and variance, which no fault of order or direction changes. */
export function fitTransform(
  shapes: readonly Shape[],
  models: readonly Shape[],
  listPoints = (shape: Shape): Stroke => shape.samples,
): Transform {
  const from = getMoments(shapes.map(listPoints));
  const to = getMoments(models.map(listPoints));
  const idealStretch = Math.sqrt(
    (to.variance.x * from.variance.y) / (to.variance.y * from.variance.x),
  );
  const stretch = clampValue(idealStretch, 1 / MAX_STRETCH, MAX_STRETCH);
  const stretchedVariance = from.variance.x * stretch ** 2 + from.variance.y;
  const idealScale = Math.sqrt((to.variance.x + to.variance.y) / stretchedVariance);
  const scaleY = clampValue(idealScale, MIN_SCALE, MAX_SCALE);
  const scaleX = scaleY * stretch;
  return {
    scaleX,
    scaleY,
    offsetX: to.mean.x - from.mean.x * scaleX,
    offsetY: to.mean.y - from.mean.y * scaleY,
  };
}

/**
 * Looks near `fit` for a transform that brings every end within the tolerance, by stepping towards
 * the worst end. Returns null when there is none.
 */
export function refineTransform(
  fit: Transform,
  shapes: readonly Shape[],
  models: readonly Shape[],
): Transform | null {
  const ends = shapes.flatMap(listEnds);
  const targets = models.flatMap(listEnds);
  const pivot = getCentroid(targets);
  let transform = fit;
  for (let step = 0; step < REFINEMENT_STEP_COUNT; step++) {
    const positions = ends.map(end => transformPoint(end, transform));
    const distances = positions.map((position, index) => getDistance(position, targets[index]));
    const worstIndex = distances.indexOf(Math.max(...distances));
    if (distances[worstIndex] <= END_TOLERANCE) {
      const isNearFit = ends.every(
        (end, index) => getDistance(transformPoint(end, fit), positions[index]) <= MAX_REFINEMENT,
      );
      return isNearFit ? transform : null;
    }
    transform = stepTransform(transform, positions[worstIndex], targets[worstIndex], pivot);
  }
  return null;
}

export function listEnds({ outline }: Shape): Point[] {
  return [outline[0], getLastPoint(outline)];
}

/** One gradient step: shifts, and scales about `pivot`, to move `position` towards `target`. */
function stepTransform(
  transform: Transform,
  position: Point,
  target: Point,
  pivot: Point,
): Transform {
  const fraction = REFINEMENT_STEP / getDistance(position, target);
  const shift = getVector(position, interpolatePoint(position, target, fraction));
  const factorX = 1 + (shift.x * (position.x - pivot.x)) / REFINEMENT_RADIUS ** 2;
  const factorY = 1 + (shift.y * (position.y - pivot.y)) / REFINEMENT_RADIUS ** 2;
  return {
    scaleX: transform.scaleX * factorX,
    scaleY: transform.scaleY * factorY,
    offsetX: pivot.x + (transform.offsetX - pivot.x) * factorX + shift.x,
    offsetY: pivot.y + (transform.offsetY - pivot.y) * factorY + shift.y,
  };
}
