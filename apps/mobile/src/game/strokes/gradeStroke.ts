/** Grades one stroke at pen-up, against a model that stays where it is drawn. */
import { listLookAlikes } from '../../data/lookAlikes';
import { getExtent } from './geometry';
import { END_TOLERANCE, createFailedMark, markStroke } from './mark';
import { getModel } from './model';
import type { ModelStroke } from './model';
import { createShape, getDirectedError, getUndirectedError } from './shape';
import type { Shape } from './shape';
import type { Stroke, StrokeMark } from './types';

/** Ink that fits a square of this side, in box units, is a tap. */
const MAX_TAP_EXTENT = 2;
/** A stroke is clearly another one at under half the distance, so a quarter of the squared error. */
const CLEAR_MATCH_ERROR_RATIO = 0.25;

/** A tap is not an attempt: the caller drops it ungraded. */
export function isTap(stroke: Stroke): boolean {
  return getExtent([stroke]) < MAX_TAP_EXTENT;
}

/** Grades the one stroke that a character on screen lacks. */
export function gradeMissingStroke(
  character: string,
  strokeIndex: number,
  stroke: Stroke,
): StrokeMark {
  const model = getModel(character);
  if (!model[strokeIndex]) {
    throw new RangeError(`strokeIndex ${strokeIndex} is out of range for "${character}"`);
  }
  const shape = createShape(stroke);
  const actualIndex = identifyStroke(shape, model, strokeIndex);
  return actualIndex === strokeIndex
    ? markStroke(shape, model[strokeIndex])
    : createFailedMark({ kind: 'out-of-order', actualIndex, expectedIndex: strokeIndex });
}

/** Like `gradeMissingStroke`, and a faulty stroke that belongs to a look-alike names it. */
export function gradeGuidedStroke(
  character: string,
  strokeIndex: number,
  stroke: Stroke,
): StrokeMark {
  const mark = gradeMissingStroke(character, strokeIndex, stroke);
  if (mark.clean || mark.fault?.kind === 'out-of-order') {
    return mark;
  }
  const lookAlike = findStrokeLookAlike(character, strokeIndex, createShape(stroke));
  return lookAlike ? { ...mark, fault: { kind: 'look-alike', character: lookAlike } } : mark;
}

/** Returns `expectedIndex` unless `shape` is clearly another stroke of `model`. */
function identifyStroke(
  shape: Shape,
  model: readonly ModelStroke[],
  expectedIndex: number,
): number {
  const errors = model.map(modelStroke => getUndirectedError(shape, modelStroke));
  const minError = Math.min(...errors);
  const isClearMatch =
    minError < errors[expectedIndex] * CLEAR_MATCH_ERROR_RATIO &&
    Math.sqrt(minError) <= END_TOLERANCE;
  return isClearMatch ? errors.indexOf(minError) : expectedIndex;
}

function findStrokeLookAlike(
  character: string,
  strokeIndex: number,
  shape: Shape,
): string | undefined {
  const model = getModel(character);
  const maxError = getUndirectedError(shape, model[strokeIndex]) * CLEAR_MATCH_ERROR_RATIO;
  return listLookAlikes(character).find(lookAlike => {
    const otherModel = getModel(lookAlike);
    return (
      otherModel.length === model.length &&
      getDirectedError(shape, otherModel[strokeIndex]) < maxError &&
      markStroke(shape, otherModel[strokeIndex]).clean
    );
  });
}
