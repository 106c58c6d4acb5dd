/** Lays a whole writing over a model, and works out which model stroke each drawn stroke is. */
import { getMean } from '../../lib/math';
import { solveAssignment } from './assignment';
import { fitTransform, listEnds, refineTransform } from './fit';
import { findFormFault } from './form';
import { getExtent } from './geometry';
import type { ModelStroke } from './model';
import { createShape, getUndirectedError, transformShape } from './shape';
import type { Shape } from './shape';
import { IDENTITY_TRANSFORM } from './transform';
import type { Stroke, Transform } from './types';

export interface Alignment {
  model: readonly ModelStroke[];
  /** The drawn strokes after `transform`. */
  shapes: Shape[];
  /** For each drawn stroke, its index in `model`, or null for an extra stroke. */
  modelIndices: (number | null)[];
  transform: Transform;
}

/** With a guide on screen the model stays fixed, and order was already checked at each pen-up. */
export function alignGuided(strokes: readonly Stroke[], model: readonly ModelStroke[]): Alignment {
  return {
    model,
    shapes: strokes.map(stroke => createShape(stroke)),
    modelIndices: strokes.map((_, index) => (index < model.length ? index : null)),
    transform: IDENTITY_TRANSFORM,
  };
}

export function alignFromMemory(
  strokes: readonly Stroke[],
  model: readonly ModelStroke[],
): Alignment {
  if (strokes.length === 0) {
    return alignGuided(strokes, model);
  }
  const writingScale = getExtent(strokes) / getExtent(model.map(stroke => stroke.outline));
  const drawn = strokes.map(stroke => createShape(stroke, writingScale));
  const fit =
    strokes.length === model.length ? fitTransform(drawn, model) : fitWithGap(drawn, model);
  const fitted = drawn.map(shape => transformShape(shape, fit));
  const modelIndices = matchStrokes(fitted, model);
  const transform = selectTransform(
    fit,
    drawn.filter((_, index) => modelIndices[index] !== null),
    modelIndices.filter(index => index !== null).map(index => model[index]),
  );
  const shapes = drawn.map(shape => transformShape(shape, transform));
  return { model, shapes, modelIndices, transform };
}

/** Keeps `fit` unless another transform passes every end, so that only misplaced strokes fail. */
function selectTransform(fit: Transform, shapes: Shape[], models: ModelStroke[]): Transform {
  const refined = refineTransform(fit, shapes, models);
  if (refined) {
    return refined;
  }
  // The ink of a scribble or a straightened curve skews the fit, though its ends may be right.
  const hasMisleadingInk = shapes.some((shape, index) => {
    const fault = findFormFault(transformShape(shape, fit), models[index]);
    return fault?.kind === 'scribble' || fault?.kind === 'should-curve';
  });
  if (!hasMisleadingInk) {
    return fit;
  }
  return refineTransform(fitTransform(shapes, models, listEnds), shapes, models) ?? fit;
}

/** For unequal stroke counts: omits each run of surplus strokes in turn, and keeps the best fit. */
function fitWithGap(drawn: readonly Shape[], model: readonly Shape[]): Transform {
  const pairCount = Math.min(drawn.length, model.length);
  let best = { transform: IDENTITY_TRANSFORM, error: Infinity };
  for (let gapIndex = 0; gapIndex <= pairCount; gapIndex++) {
    const [shapes, models] = [drawn, model].map(list => [
      ...list.slice(0, gapIndex),
      ...list.slice(gapIndex + list.length - pairCount),
    ]);
    const transform = fitTransform(shapes, models);
    const error = getMean(
      shapes.map((shape, index) =>
        getUndirectedError(transformShape(shape, transform), models[index]),
      ),
    );
    if (error < best.error) {
      best = { transform, error };
    }
  }
  return best.transform;
}

function matchStrokes(shapes: readonly Shape[], model: readonly Shape[]): (number | null)[] {
  // Zero-cost padding makes the matrix square, and absorbs missing and extra strokes.
  const longerList = shapes.length > model.length ? shapes : model;
  const costs = longerList.map((_row, row) =>
    longerList.map((_column, column) =>
      row < shapes.length && column < model.length
        ? getUndirectedError(shapes[row], model[column])
        : 0,
    ),
  );
  return solveAssignment(costs)
    .slice(0, shapes.length)
    .map(column => (column < model.length ? column : null));
}
