/** Marks one stroke against one model stroke: direction, the 15 % rule, then form. */
import { GLYPH_SIZE } from '../../data/glyphs';
import { findFormFault } from './form';
import {
  getDistance,
  getDistanceToStroke,
  getLastPoint,
  getStrokeLength,
  getVector,
} from './geometry';
import type { ModelStroke } from './model';
import type { Shape } from './shape';
import type { OffsetDirection, Point, Stroke, StrokeFault, StrokeMark } from './types';

/** How far each end of a stroke may be from the model's: 15 % of the glyph size. */
export const END_TOLERANCE = 0.15 * GLYPH_SIZE;
/** An end this close to the other stroke's line is misplaced along that line, not beside it. */
const ON_PATH_TOLERANCE = 10;

export function createFailedMark(fault: StrokeFault): StrokeMark {
  return { pass: false, clean: false, fault };
}

export function markStroke(shape: Shape, model: ModelStroke): StrokeMark {
  if (isBackwards(shape, model)) {
    return createFailedMark({ kind: 'backwards' });
  }
  const endFault = findEndFault(shape.outline, model.outline);
  if (endFault) {
    return createFailedMark(endFault);
  }
  const formFault = findFormFault(shape, model);
  return { pass: true, clean: formFault === null, fault: formFault };
}

export function getOffsetDirection(actual: Point, expected: Point): OffsetDirection {
  const { x, y } = getVector(expected, actual);
  if (Math.abs(y) >= Math.abs(x)) {
    return y < 0 ? 'high' : 'low';
  }
  return x < 0 ? 'left' : 'right';
}

/** A stroke that is nowhere near the model is reported as misplaced, whichever way it runs. */
function isBackwards(shape: Shape, model: ModelStroke): boolean {
  const chord = getVector(shape.outline[0], getLastPoint(shape.outline));
  return (
    !model.isRing &&
    getDistance(shape.center, model.center) <= 2 * END_TOLERANCE &&
    chord.x * model.form.bodyChord.x + chord.y * model.form.bodyChord.y < 0
  );
}

function isOnPath(point: Point, path: Stroke): boolean {
  return getDistanceToStroke(point, path) <= ON_PATH_TOLERANCE;
}

function findEndFault(drawn: Stroke, expected: Stroke): StrokeFault | null {
  if (getDistance(drawn[0], expected[0]) > END_TOLERANCE) {
    return { kind: 'start-offset', direction: getOffsetDirection(drawn[0], expected[0]) };
  }
  const drawnEnd = getLastPoint(drawn);
  const expectedEnd = getLastPoint(expected);
  if (getDistance(drawnEnd, expectedEnd) <= END_TOLERANCE) {
    return null;
  }
  const excessLength = getStrokeLength(drawn) - getStrokeLength(expected);
  if (excessLength < 0 && isOnPath(drawnEnd, expected)) {
    return { kind: 'too-short' };
  }
  if (excessLength > 0 && isOnPath(expectedEnd, drawn)) {
    return { kind: 'too-long' };
  }
  return { kind: 'end-offset', direction: getOffsetDirection(drawnEnd, expectedEnd) };
}
